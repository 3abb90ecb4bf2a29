import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useDiaryMutation } from '@/lib/diary/hooks';
import { ConfirmSheet, type SheetProps, showToast } from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';

import { remoteQueryKeys } from '../hooks/remoteQuery';
import { blockPerson } from '../services/moderation';
import type { Person } from '../types';
import { getPersonName } from '../utils/personName';

const strings = storyStrings.moderation;

export interface BlockSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  person: Person;
}

export function BlockSheet({ person, isOpen, onClose }: BlockSheetProps): ReactElement {
  const queryClient = useQueryClient();
  const block = useDiaryMutation(blockPerson);

  function confirmBlock(): void {
    onClose();
    showToast(strings.blocked(getPersonName(person)));
    void queryClient.invalidateQueries({ queryKey: remoteQueryKeys.all });
  }

  return (
    <ConfirmSheet
      title={strings.blockTitle(getPersonName(person))}
      message={strings.blockMessage}
      confirmLabel={strings.blockConfirm}
      isDestructive
      isLoading={block.isPending}
      error={block.error}
      isOpen={isOpen}
      onConfirm={() => block.mutate(person.id, { onSuccess: confirmBlock })}
      onClose={onClose}
    />
  );
}
