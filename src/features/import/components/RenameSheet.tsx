import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { treeNameSchema } from '@/features/trees';
import { Button, FormTextField, Sheet } from '@/shared/components';
import { MAX_NAME_LENGTH } from '@/shared/constants/limits';
import { commonStrings } from '@/shared/constants/strings/common';
import { importStrings } from '@/shared/constants/strings/import';

const { review: strings } = importStrings;
const renameSchema = z.object({ name: treeNameSchema });

interface RenameSheetProps {
  isOpen: boolean;
  name: string;
  onRename: (name: string) => void;
  onClose: () => void;
}

export function RenameSheet({ isOpen, name, onRename, onClose }: RenameSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { name },
  });

  function applyName(values: { name: string }): void {
    onRename(values.name);
    onClose();
  }

  const submit = handleSubmit(applyName);
  // Dismissing the sheet keeps a valid name too, so that nothing typed is lost.
  const dismiss = handleSubmit(applyName, onClose);

  return (
    <Sheet isOpen={isOpen} title={strings.unnamed} onClose={() => void dismiss()}>
      <FormTextField
        control={control}
        name="name"
        label={strings.nameLabel}
        maxCodePoints={MAX_NAME_LENGTH}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <Button label={commonStrings.done} onPress={() => void submit()} />
    </Sheet>
  );
}
