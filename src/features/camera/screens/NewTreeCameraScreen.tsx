import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import Images from 'lucide-react-native/icons/images';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { usePermission } from '@/lib/platform/hooks';
import { Banner, IconButton, Screen, ScreenHeader } from '@/shared/components';
import { cameraStrings } from '@/shared/constants/strings/camera';

import { FrameGuides } from '../components/FrameGuides';
import { HintPill } from '../components/HintPill';
import type { FrameState } from '../components/LiveCamera';
import { Viewfinder } from '../components/Viewfinder';
import { useCapture } from '../hooks/useCapture';

const strings = cameraStrings.location;

function openImport(): void {
  router.replace('/import');
}

export function NewTreeCameraScreen(): ReactElement {
  const capture = useCapture(null, (draftId) => router.replace(`/add/details?draftId=${draftId}`));
  const { status, request, openSettings } = usePermission('location');
  const isLocationOff = status === 'requestable' || status === 'denied';

  function renderOverlay({ frameSize, aim, position }: FrameState): ReactElement {
    const caption = position === null ? strings.searching : strings.found;
    return (
      <FrameGuides frameSize={frameSize} aim={aim} caption={isLocationOff ? undefined : caption}>
        <HintPill icon={Footprints} label={cameraStrings.newTreeTip} />
      </FrameGuides>
    );
  }

  return (
    <Screen
      layout="fixed"
      header={<ScreenHeader title={cameraStrings.newTreeTitle} leading="close" />}
    >
      <Viewfinder
        capture={capture}
        onImport={openImport}
        renderOverlay={renderOverlay}
        toolbar={
          isLocationOff && (
            <Banner
              icon={MapPinOff}
              message={strings.off}
              action={{
                label: strings.allow,
                onPress: status === 'denied' ? openSettings : request,
              }}
            />
          )
        }
        leadingControl={
          <IconButton
            icon={Images}
            label={cameraStrings.importPhotos}
            variant="muted"
            onPress={openImport}
          />
        }
      />
    </Screen>
  );
}
