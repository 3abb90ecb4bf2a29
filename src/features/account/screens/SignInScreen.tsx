import { type ReactElement, useState } from 'react';

import { useSession } from '@/features/session';
import { useDiaryMutation } from '@/lib/diary/hooks';
import { showErrorToast } from '@/shared/components';
import { useGoBack } from '@/shared/hooks/useGoBack';

import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { MergeStep } from '../components/MergeStep';
import { NameStep } from '../components/NameStep';
import { completeSignIn, type VerifiedSession } from '../services/signIn';

type Step =
  | { name: 'email' | 'code'; email: string }
  | { name: 'displayName' | 'merge'; session: VerifiedSession };

/** Returns to the screen that opened it, which then shows its signed-in state. */
export function SignInScreen(): ReactElement {
  const goBack = useGoBack();
  const { account } = useSession();
  const [step, setStep] = useState<Step>({ name: 'email', email: account?.email ?? '' });
  const completion = useDiaryMutation(completeSignIn);

  function submitSession(session: VerifiedSession, shouldMerge: boolean): void {
    completion.mutate({ session, shouldMerge }, { onSuccess: goBack, onError: showErrorToast });
  }

  function continueWithSession(session: VerifiedSession): void {
    if (session.user.displayName === null) {
      setStep({ name: 'displayName', session });
    } else if (session.offeredTreeCount > 0) {
      setStep({ name: 'merge', session });
    } else {
      // A guest without trees may still have an unsaved photo, which comes along.
      submitSession(session, account === null);
    }
  }

  switch (step.name) {
    case 'email':
      return (
        <EmailStep
          initialEmail={step.email}
          onCodeSent={(email) => setStep({ name: 'code', email })}
        />
      );
    case 'code':
      return (
        <CodeStep
          email={step.email}
          onBack={() => setStep({ ...step, name: 'email' })}
          onVerified={continueWithSession}
        />
      );
    case 'displayName':
      return (
        <NameStep
          token={step.session.token}
          onNamed={({ user }) => continueWithSession({ ...step.session, user })}
        />
      );
    case 'merge':
      return (
        <MergeStep
          email={step.session.user.email}
          treeCount={step.session.offeredTreeCount}
          onAnswer={(shouldMerge) => submitSession(step.session, shouldMerge)}
        />
      );
  }
}
