import type { ReactElement } from 'react';

import { useGoBack } from '@/shared/hooks/useGoBack';

import { type GetVisitMenuActions, useVisitMenu } from '../hooks/useVisitMenu';
import type { VisitDetails } from '../services/timeline';
import type { TreePhoto } from '../services/treePhotos';
import { PhotoLightbox } from './PhotoLightbox';

export interface PhotoViewerProps {
  /** The visit of `photo`. */
  details: VisitDetails;
  photos: TreePhoto[];
  photo: TreePhoto;
  onPhotoChange: (photo: TreePhoto) => void;
  getExtraActions: GetVisitMenuActions | undefined;
}

export function PhotoViewer({
  details,
  photos,
  photo,
  onPhotoChange,
  getExtraActions,
}: PhotoViewerProps): ReactElement {
  const { tree } = details;
  const goBack = useGoBack(`/tree/${tree.id}`);
  const menu = useVisitMenu({ tree, getExtraActions, onVisitDeleted: goBack });

  return (
    <>
      <PhotoLightbox
        treeName={tree.name}
        photos={photos}
        index={photos.indexOf(photo)}
        entry={details}
        onIndexChange={(index) => onPhotoChange(photos[index] ?? photo)}
        onOpenMenu={menu.getOpenHandler({ entry: details, photoId: photo.id })}
        onClose={goBack}
      />
      {menu.sheets}
    </>
  );
}
