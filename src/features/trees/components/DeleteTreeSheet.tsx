import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { countVisitsByOtherAuthors } from '@/features/visits';
import { useDiaryMutation, useDiaryQuery } from '@/lib/diary/hooks';
import { Banner, ConfirmSheet, FormTextField, showToast } from '@/shared/components';
import { treeStrings } from '@/shared/constants/strings/trees';
import { useGoBack } from '@/shared/hooks/useGoBack';

import { deleteTree } from '../services/treeMutations';
import type { TreeSummary } from '../services/treeSummaries';
import { isSameTreeName } from '../utils/isSameTreeName';

const strings = treeStrings.delete;

export interface DeleteTreeSheetProps {
  summary: TreeSummary;
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function DeleteTreeSheet({
  summary: { tree, visitCount },
  isOpen,
  onClose,
  children,
}: DeleteTreeSheetProps): ReactElement {
  const goBack = useGoBack('/trees');
  const { control, reset } = useForm({ defaultValues: { name: '' } });
  const typedName = useWatch({ control, name: 'name' });
  const { data: otherVisitCount = 0 } = useDiaryQuery(['otherAuthorVisitCount', tree.id], (diary) =>
    countVisitsByOtherAuthors(diary, tree.id),
  );
  const deletion = useDiaryMutation(async (diary) => {
    await deleteTree(diary, tree.id);
    onClose();
    goBack();
    showToast(strings.done);
  });

  function cancelDeletion(): void {
    reset();
    onClose();
  }

  return (
    <ConfirmSheet
      title={strings.title}
      message={strings.message(visitCount)}
      confirmLabel={treeStrings.page.delete}
      isDestructive
      isOpen={isOpen}
      isConfirmDisabled={!isSameTreeName(typedName, tree.name)}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onClose={cancelDeletion}
    >
      {otherVisitCount > 0 && (
        <Banner tone="accent" message={strings.otherAuthors(otherVisitCount)} />
      )}
      {children}
      <FormTextField
        control={control}
        name="name"
        label={strings.nameLabel}
        hint={tree.name}
        autoCorrect={false}
        returnKeyType="done"
      />
    </ConfirmSheet>
  );
}
