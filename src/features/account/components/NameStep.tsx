import { zodResolver } from '@hookform/resolvers/zod';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useDiaryMutation } from '@/lib/diary/hooks';
import { Button, FormTextField } from '@/shared/components';
import { MAX_NAME_LENGTH } from '@/shared/constants/limits';
import { accountStrings } from '@/shared/constants/strings/account';

import { nameFormSchema } from '../schema';
import { type GrantedSession, setInitialName } from '../services/signIn';
import { SignInStep } from './SignInStep';

const strings = accountStrings.signIn.name;

export interface NameStepProps {
  token: string;
  onNamed: (session: GrantedSession) => void;
}

export function NameStep({ token, onNamed }: NameStepProps): ReactElement {
  const save = useDiaryMutation(setInitialName);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { displayName: '' },
  });
  const submit = handleSubmit(({ displayName }) =>
    save.mutate({ token, displayName }, { onSuccess: onNamed }),
  );

  return (
    <SignInStep
      icon={UserRound}
      title={strings.title}
      message={strings.message}
      error={save.error}
      footer={<Button label={strings.submit} isLoading={save.isPending} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={strings.label}
        maxCodePoints={MAX_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
    </SignInStep>
  );
}
