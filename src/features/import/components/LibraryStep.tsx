import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import { usePermission, usePlatform } from '@/lib/platform/hooks';
import { Button, Screen, ScreenHeader, showErrorToast, StateView } from '@/shared/components';
import { MAX_IMPORT_PHOTOS } from '@/shared/constants/limits';
import { commonStrings } from '@/shared/constants/strings/common';
import { importStrings } from '@/shared/constants/strings/import';

import type { ExistingTree, ImportSource } from '../types';
import type { Selection } from '../utils/togglePhotos';
import { LibraryBrowser } from './LibraryBrowser';

const { library: strings } = importStrings;

interface LibraryStepProps {
  targetTree: ExistingTree | null;
  selection: Selection;
  onSelectionChange: (selection: Selection) => void;
  onContinue: (sources: ImportSource[]) => void;
}

export function LibraryStep({
  targetTree,
  selection,
  onSelectionChange,
  onContinue,
}: LibraryStepProps): ReactElement {
  const { photoLibrary } = usePlatform();
  const { status, request, openSettings } = usePermission('photoLibrary');
  const hasAccess = status === 'granted' || status === 'limited';
  const getButtonLabel = targetTree === null ? strings.continueWith : importStrings.addPhotos;

  function openSystemPicker(): void {
    photoLibrary.pickPhotos(MAX_IMPORT_PHOTOS).then((photos) => {
      if (photos.length > 0) {
        onContinue(
          photos.map(({ uri, ...photo }) => ({
            ...photo,
            id: uri,
            previewUri: uri,
            origin: 'picker',
          })),
        );
      }
    }, showErrorToast);
  }

  const pickerAction = { label: strings.useSystemPicker, onPress: openSystemPicker };

  return (
    <Screen
      layout="fixed"
      header={<ScreenHeader leading="close" title={targetTree?.name ?? importStrings.title} />}
      footer={
        selection.size > 0 && (
          <Button
            label={getButtonLabel(selection.size)}
            onPress={() => onContinue([...selection.values()])}
          />
        )
      }
    >
      {hasAccess && (
        <LibraryBrowser
          isLimited={status === 'limited'}
          selection={selection}
          onSelectionChange={onSelectionChange}
          onOpenSystemPicker={openSystemPicker}
        />
      )}
      {status === 'requestable' && (
        <StateView
          icon={Images}
          title={strings.requestTitle}
          message={strings.requestMessage}
          action={{ label: strings.allowAccess, onPress: () => request().catch(showErrorToast) }}
          secondaryAction={pickerAction}
        />
      )}
      {status === 'denied' && (
        <StateView
          icon={ImageOff}
          title={strings.deniedTitle}
          message={strings.deniedMessage}
          action={pickerAction}
          secondaryAction={{ label: commonStrings.openSettings, onPress: openSettings }}
        />
      )}
    </Screen>
  );
}
