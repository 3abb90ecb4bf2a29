import { useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactElement, useState } from 'react';

import { useDiaryQuery } from '@/lib/diary/hooks';
import { QueryBoundary, Screen, ScreenHeader } from '@/shared/components';

import { MissingVisitView } from '../components/MissingVisitView';
import { PhotoViewer } from '../components/PhotoViewer';
import { useVisitDetails } from '../hooks/useVisitDetails';
import type { GetVisitMenuActions } from '../hooks/useVisitMenu';
import { listTreePhotos, type TreePhoto } from '../services/treePhotos';

export interface PhotoViewerScreenProps {
  getVisitMenuActions?: GetVisitMenuActions;
  /** Mounted for the photo that is showing. */
  PhotoTask: ComponentType<{ photo: TreePhoto }>;
}

/** Opens on the route's photo, or its visit's cover, and pages through the whole tree. */
export function PhotoViewerScreen({
  getVisitMenuActions,
  PhotoTask,
}: PhotoViewerScreenProps): ReactElement {
  const parameters = useLocalSearchParams<{ visitId: string; photoId?: string }>();
  const [selection, setSelection] = useState(parameters);
  const details = useVisitDetails(selection.visitId);
  const treeId = details.data?.tree.id;
  const photos = useDiaryQuery(['treePhotos', treeId], async (diary) =>
    treeId === undefined ? [] : listTreePhotos(diary, treeId),
  );
  const photo =
    photos.data?.find(({ id }) => id === selection.photoId) ??
    photos.data?.find(({ visitId }) => visitId === selection.visitId);

  if (details.data && photos.data && photo) {
    return (
      <>
        <PhotoTask photo={photo} />
        <PhotoViewer
          details={details.data}
          photos={photos.data}
          photo={photo}
          onPhotoChange={({ id, visitId }) => setSelection({ visitId, photoId: id })}
          getExtraActions={getVisitMenuActions}
        />
      </>
    );
  }

  return (
    <Screen layout="fixed" header={<ScreenHeader leading="close" fallbackHref="/trees" />}>
      <QueryBoundary<unknown> query={details.data ? photos : details} skeleton={<></>}>
        {() => <MissingVisitView />}
      </QueryBoundary>
    </Screen>
  );
}
