import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useSession } from '@/features/session';
import { useDiary } from '@/lib/diary/hooks';

import { startSyncTriggers } from '../services/syncTriggers';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Keeps the open diary in sync while the user is signed in and the app is in the foreground. */
export function useAutomaticSync(): void {
  const diary = useDiary();
  const { token } = useSession();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );

  useEffect(() => {
    return token !== null && isInForeground ? startSyncTriggers(diary) : undefined;
  }, [diary, token, isInForeground]);
}
