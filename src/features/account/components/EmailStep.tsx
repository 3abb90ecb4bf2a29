import { zodResolver } from '@hookform/resolvers/zod';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useDiaryMutation } from '@/lib/diary/hooks';
import { useIsOffline } from '@/lib/platform/hooks';
import { Banner, Button, FormTextField } from '@/shared/components';
import { accountStrings } from '@/shared/constants/strings/account';

import { emailFormSchema } from '../schema';
import { requestSignInCode } from '../services/signIn';
import { SignInStep } from './SignInStep';

const strings = accountStrings.signIn.email;

export interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const isOffline = useIsOffline();
  const request = useDiaryMutation(requestSignInCode);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const submit = handleSubmit(({ email }) =>
    request.mutate(email, { onSuccess: () => onCodeSent(email) }),
  );

  return (
    <SignInStep
      icon={CloudUpload}
      title={strings.title}
      message={strings.message}
      error={isOffline ? null : request.error}
      footer={<Button label={strings.submit} isLoading={request.isPending} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="email"
        label={strings.label}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      {isOffline && <Banner icon={WifiOff} message={strings.offline} />}
    </SignInStep>
  );
}
