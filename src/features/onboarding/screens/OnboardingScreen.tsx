import { usePathname } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { useUpdatePreferences } from '@/lib/preferences/hooks';
import { onboardingStrings } from '@/shared/constants/strings/onboarding';

import { PermissionStep } from '../components/PermissionStep';
import { WelcomeStep } from '../components/WelcomeStep';

const PERMISSION_KINDS = ['camera', 'location', 'notifications'] as const;

export interface OnboardingScreenProps {
  /** Reports whether sign-in should open once the permission steps are done. */
  onSignInChoice: (shouldSignIn: boolean) => void;
}

export function OnboardingScreen({ onSignInChoice }: OnboardingScreenProps): ReactElement {
  const updatePreferences = useUpdatePreferences();
  const isInvited = usePathname().startsWith('/join/');
  // Step 0 is the welcome; each later step asks for one permission.
  const [step, setStep] = useState(0);
  const permissionKind = PERMISSION_KINDS[step - 1];

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep(Math.max(step - 1, 0));
      return step > 0;
    });
    return () => subscription.remove();
  }, [step]);

  function goToNextStep(): void {
    if (step < PERMISSION_KINDS.length) {
      setStep(step + 1);
    } else {
      updatePreferences.mutate({ hasCompletedOnboarding: true });
    }
  }

  function leaveWelcome(shouldSignIn: boolean): void {
    onSignInChoice(shouldSignIn);
    goToNextStep();
  }

  if (permissionKind === undefined) {
    return (
      <WelcomeStep
        isInvited={isInvited}
        onStart={() => leaveWelcome(false)}
        onSignIn={() => leaveWelcome(true)}
      />
    );
  }
  return (
    <PermissionStep
      key={permissionKind}
      kind={permissionKind}
      progressLabel={onboardingStrings.progress(step, PERMISSION_KINDS.length)}
      onNext={goToNextStep}
    />
  );
}
