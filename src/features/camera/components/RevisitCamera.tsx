import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoImage } from '@/features/photos';
import { IconButton, Screen, ScreenHeader, showToast, Slider } from '@/shared/components';
import { cameraStrings } from '@/shared/constants/strings/camera';
import { radii } from '@/shared/constants/theme';

import { useCapture } from '../hooks/useCapture';
import type { Revisit } from '../services/getRevisit';
import { NoteSheet } from './NoteSheet';
import { ReferenceOverlay } from './ReferenceOverlay';
import { ReferencePicker } from './ReferencePicker';
import { Viewfinder } from './Viewfinder';

const DEFAULT_OPACITY_PERCENT = 30;
const MAX_OPACITY_PERCENT = 60;

const strings = cameraStrings.reference;

export interface RevisitCameraProps {
  revisit: Revisit;
  /** Resolves once `revisit` holds the new draft. */
  onDraftCreated: () => Promise<unknown>;
}

export function RevisitCamera({
  revisit: { tree, references, draft },
  onDraftCreated,
}: RevisitCameraProps): ReactElement {
  const capture = useCapture(tree.id, onDraftCreated);
  const [recoveredDraftId] = useState(draft?.id);
  const [opacityPercent, setOpacityPercent] = useState(DEFAULT_OPACITY_PERCENT);
  const [referenceVisitId, setReferenceVisitId] = useState<string | null>(null);
  const reference = references.find(({ visit }) => visit.id === referenceVisitId) ?? references[0];

  function openImport(): void {
    router.replace(`/import?treeId=${tree.id}`);
  }

  function handleSaved(): void {
    const compareAction = reference && {
      label: cameraStrings.note.compare,
      onPress: () => router.push(`/tree/${tree.id}/compare?then=${reference.visit.id}`),
    };
    showToast(cameraStrings.note.saved, compareAction);
    router.dismissTo(`/tree/${tree.id}`);
  }

  const header = (
    <ScreenHeader
      title={tree.name}
      leading="close"
      fallbackHref={`/tree/${tree.id}`}
      trailing={
        <IconButton icon={Images} label={cameraStrings.importPhotos} onPress={openImport} />
      }
    />
  );

  if (draft !== null) {
    const photo = draft.photos[0]?.file ?? null;
    return (
      <Screen layout="fixed" header={header}>
        <PhotoImage
          photo={photo}
          variant="full"
          accessibilityLabel={cameraStrings.note.photo}
          style={[styles.draftPhoto, photo && { aspectRatio: photo.width / photo.height }]}
        />
        <NoteSheet
          key={draft.id}
          treeId={tree.id}
          draft={draft}
          isRecovered={draft.id === recoveredDraftId}
          onSaved={handleSaved}
        />
      </Screen>
    );
  }

  return (
    <Screen layout="fixed" header={header}>
      <Viewfinder
        capture={capture}
        onImport={openImport}
        renderOverlay={(frame) =>
          reference && (
            <ReferenceOverlay {...frame} reference={reference} opacity={opacityPercent / 100} />
          )
        }
        toolbar={
          reference && (
            <Slider
              label={reference === references[0] ? strings.lastPhoto : strings.earlierPhoto}
              valueLabel={`${opacityPercent}%`}
              value={opacityPercent}
              min={0}
              max={MAX_OPACITY_PERCENT}
              step={1}
              onChange={setOpacityPercent}
            />
          )
        }
        leadingControl={
          reference && (
            <ReferencePicker
              references={references}
              selected={reference}
              onSelect={setReferenceVisitId}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The note sheet covers the lower half of the screen.
  draftPhoto: { height: '52%', maxWidth: '100%', alignSelf: 'center', borderRadius: radii.card },
});
