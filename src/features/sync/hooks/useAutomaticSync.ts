import { useEffect } from 'react';

import { useSession } from '@/features/session';
import { useDiary } from '@/lib/diary/hooks';
import { useIsInForeground } from '@/shared/hooks/useIsInForeground';

import { startSyncTriggers } from '../services/syncTriggers';

/** Keeps the open diary in sync while the user is signed in and the app is in the foreground. */
export function useAutomaticSync(): void {
  const diary = useDiary();
  const { token } = useSession();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    return token !== null && isInForeground ? startSyncTriggers(diary) : undefined;
  }, [diary, token, isInForeground]);
}
