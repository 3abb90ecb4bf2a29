import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useSession } from '@/features/session';
import { ConfirmSheet } from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';

const strings = storyStrings.signInPrompt;

export interface SignInPrompt {
  /** Runs `action`, or asks the user to sign in. */
  runSignedIn: (action: () => void) => void;
  sheet: ReactElement;
}

export function useSignInPrompt(): SignInPrompt {
  const { token } = useSession();
  const [isOpen, setIsOpen] = useState(false);

  function openSignIn(): void {
    setIsOpen(false);
    router.push('/sign-in');
  }

  return {
    runSignedIn: (action) => (token === null ? setIsOpen(true) : action()),
    sheet: (
      <ConfirmSheet
        title={strings.title}
        message={strings.message}
        confirmLabel={strings.confirm}
        cancelLabel={strings.cancel}
        isOpen={isOpen}
        onConfirm={openSignIn}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}
