import type { ReactElement } from 'react';

import { useDiaryMutation } from '@/lib/diary/hooks';
import { ConfirmSheet, showToast } from '@/shared/components';
import { visitStrings } from '@/shared/constants/strings/visits';

import { deleteVisitPhoto } from '../services/visitMutations';

const strings = visitStrings.deletePhoto;

export interface DeletePhotoSheetProps {
  visitId: string;
  photoId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function DeletePhotoSheet({
  visitId,
  photoId,
  isOpen,
  onClose,
}: DeletePhotoSheetProps): ReactElement {
  const deletion = useDiaryMutation(async (diary) => {
    await deleteVisitPhoto(diary, { visitId, photoId });
    onClose();
    showToast(strings.done);
  });

  return (
    <ConfirmSheet
      title={strings.title}
      message={strings.message}
      confirmLabel={strings.confirm}
      isDestructive
      isOpen={isOpen}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onClose={onClose}
    />
  );
}
