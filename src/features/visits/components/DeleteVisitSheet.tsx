import type { ReactElement } from 'react';

import { useDiary, useDiaryMutation } from '@/lib/diary/hooks';
import { Banner, ConfirmSheet, showToast } from '@/shared/components';
import { visitStrings } from '@/shared/constants/strings/visits';

import type { TimelineVisit } from '../services/timeline';
import { deleteVisit } from '../services/visitMutations';

const strings = visitStrings.deleteVisit;

export interface DeleteVisitSheetProps {
  entry: TimelineVisit;
  isOpen: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteVisitSheet({
  entry: { visit, photos, author },
  isOpen,
  onClose,
  onDeleted,
}: DeleteVisitSheetProps): ReactElement {
  const { userId } = useDiary();
  const deletion = useDiaryMutation(async (diary) => {
    await deleteVisit(diary, visit.id);
    onClose();
    onDeleted?.();
    showToast(strings.done);
  });

  return (
    <ConfirmSheet
      title={strings.title}
      message={strings.message(photos.length)}
      confirmLabel={visitStrings.menu.deleteVisit}
      isDestructive
      isOpen={isOpen}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onClose={onClose}
    >
      {visit.authorId !== userId && (
        <Banner
          tone="accent"
          message={strings.otherAuthor(author?.displayName ?? visitStrings.unknownAuthor)}
        />
      )}
    </ConfirmSheet>
  );
}
