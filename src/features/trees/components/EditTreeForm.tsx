import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';

import type { Tree } from '@/lib/db';
import { useDiaryMutation } from '@/lib/diary/hooks';
import { FormExitGuard, ScreenHeader } from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';
import { treeFormStrings } from '@/shared/constants/strings/treeForm';

import { useTreeForm } from '../hooks/useTreeForm';
import { updateTree } from '../services/treeMutations';
import { getTreeFormValues } from '../utils/treeFormValues';
import { TreeForm } from './TreeForm';

export interface EditTreeFormProps {
  tree: Tree;
}

export function EditTreeForm({ tree }: EditTreeFormProps): ReactElement {
  const [initialValues] = useState(() => getTreeFormValues(tree));
  const form = useTreeForm(initialValues);
  const { isDirty } = useFormState({ control: form.control });
  const save = useDiaryMutation(updateTree);
  const treeHref = `/tree/${tree.id}` as const;

  return (
    <TreeForm
      form={form}
      header={
        <ScreenHeader title={treeFormStrings.editTitle} leading="close" fallbackHref={treeHref} />
      }
      saveLabel={commonStrings.save}
      isSaving={save.isPending}
      saveError={save.error}
      onSave={(values) => save.mutate({ treeId: tree.id, initialValues, values })}
    >
      <FormExitGuard isDirty={isDirty} isSaved={save.isSuccess} fallbackHref={treeHref} />
    </TreeForm>
  );
}
