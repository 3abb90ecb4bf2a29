import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useDiaryMutation } from '@/lib/diary/hooks';
import { Button, FormTextField, showToast } from '@/shared/components';
import { accountStrings } from '@/shared/constants/strings/account';
import { getErrorMessage } from '@/shared/utils/errors';

import { useCountdown } from '../hooks/useCountdown';
import { codeFormSchema } from '../schema';
import { type VerifiedSession, requestSignInCode, verifySignInCode } from '../services/signIn';
import { SignInStep } from './SignInStep';

const strings = accountStrings.signIn.code;
const RESEND_DELAY_SECONDS = 30;

export interface CodeStepProps {
  email: string;
  onBack: () => void;
  onVerified: (session: VerifiedSession) => void;
}

export function CodeStep({ email, onBack, onVerified }: CodeStepProps): ReactElement {
  const verify = useDiaryMutation(verifySignInCode);
  const resend = useDiaryMutation(requestSignInCode);
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
  });

  const submit = handleSubmit(({ code }) => {
    verify.mutate(
      { email, code },
      {
        onSuccess: onVerified,
        onError: (error) => setError('code', { message: getErrorMessage(error) }),
      },
    );
  });

  const completeCode = codeFormSchema.safeParse({ code: useWatch({ control, name: 'code' }) }).data
    ?.code;
  const submitCompleteCode = useEffectEvent(() => submit());
  useEffect(() => {
    if (completeCode !== undefined) {
      void submitCompleteCode();
    }
  }, [completeCode]);

  function resendCode(): void {
    resend.mutate(email, {
      onSuccess: () => {
        reset();
        restart();
        showToast(strings.resent);
      },
    });
  }

  return (
    <SignInStep
      icon={Mail}
      title={strings.title}
      message={strings.message(email)}
      error={resend.error}
      onBack={onBack}
      footer={<Button label={strings.submit} isLoading={verify.isPending} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="code"
        label={strings.label}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <Button
        label={remainingSeconds > 0 ? strings.resendIn(remainingSeconds) : strings.resend}
        variant="ghost"
        isDisabled={remainingSeconds > 0}
        isLoading={resend.isPending}
        onPress={resendCode}
      />
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 26, letterSpacing: 6, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
