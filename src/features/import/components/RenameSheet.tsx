import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, ButtonRow, FormTextField, Sheet } from '@/shared/components';
import { MAX_NAME_LENGTH } from '@/shared/constants/limits';
import { commonStrings } from '@/shared/constants/strings/common';
import { importStrings } from '@/shared/constants/strings/import';
import { createTextSchema } from '@/shared/utils/textSchema';

import type { ImportGroup } from '../types';
import { getGroupName } from '../utils/describeGroup';
import { GroupPreviews } from './GroupPreviews';

const { review: strings } = importStrings;
/** An empty name stands for the default one. */
const renameSchema = z.object({ name: createTextSchema(MAX_NAME_LENGTH) });

interface RenameSheetProps {
  isOpen: boolean;
  group: ImportGroup;
  onRename: (name: string) => void;
  /** Changes `group` to the next one without a name. Absent if there is none. */
  onNext?: () => void;
  onClose: () => void;
}

export function RenameSheet({
  isOpen,
  group,
  onRename,
  onNext,
  onClose,
}: RenameSheetProps): ReactElement {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { name: group.name },
  });

  useEffect(() => reset({ name: group.name }), [group, reset]);

  function submitName(onSubmitted: () => void, onInvalid?: () => void): void {
    void handleSubmit(({ name }) => {
      if (name !== group.name) {
        onRename(name);
      }
      onSubmitted();
    }, onInvalid)();
  }

  return (
    // Dismissing the sheet keeps a valid name too, so that nothing typed is lost.
    <Sheet isOpen={isOpen} title={strings.unnamed} onClose={() => submitName(onClose, onClose)}>
      <GroupPreviews group={group} />
      <FormTextField
        control={control}
        name="name"
        label={strings.nameLabel}
        placeholder={getGroupName({ ...group, name: '' })}
        maxCodePoints={MAX_NAME_LENGTH}
        autoFocus
        returnKeyType={onNext ? 'next' : 'done'}
        submitBehavior="submit"
        onSubmitEditing={() => submitName(onNext ?? onClose)}
      />
      <ButtonRow>
        <Button
          label={commonStrings.done}
          variant={onNext ? 'secondary' : 'primary'}
          onPress={() => submitName(onClose)}
        />
        {onNext && <Button label={strings.nextTree} onPress={() => submitName(onNext)} />}
      </ButtonRow>
    </Sheet>
  );
}
