import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useDiaryMutation } from '@/lib/diary/hooks';
import { Button, FormTextField } from '@/shared/components';
import { MAX_NAME_LENGTH } from '@/shared/constants/limits';
import { accountStrings } from '@/shared/constants/strings/account';
import { commonStrings } from '@/shared/constants/strings/common';
import { getErrorMessage } from '@/shared/utils/errors';

import { nameFormSchema } from '../schema';
import { renameAccount } from '../services/profile';

export interface RenameFormProps {
  initialName: string;
  onSaved: () => void;
}

export function RenameForm({ initialName, onSaved }: RenameFormProps): ReactElement {
  const rename = useDiaryMutation(renameAccount);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { displayName: initialName },
  });
  const submit = handleSubmit(({ displayName }) =>
    rename.mutate(displayName, {
      onSuccess: onSaved,
      onError: (error) => setError('displayName', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={accountStrings.signIn.name.label}
        hint={accountStrings.signIn.name.message}
        maxCodePoints={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
      <Button label={commonStrings.save} isLoading={rename.isPending} onPress={submit} />
    </>
  );
}
