import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';

import { type Account, useSession } from '@/features/session';

export interface SignedInBoundaryProps {
  children: (account: Account) => ReactElement;
}

/** Without an account, returns to the tabs: the screens beneath may show that account's trees. */
export function SignedInBoundary({ children }: SignedInBoundaryProps): ReactElement | null {
  const { account } = useSession();
  const isSignedOut = account === null;

  useFocusEffect(
    useCallback(() => {
      if (isSignedOut) {
        router.dismissTo('/');
      }
    }, [isSignedOut]),
  );

  return account === null ? null : children(account);
}
