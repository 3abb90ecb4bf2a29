import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onReturn` each time the app becomes active again. */
export function useAppReturn(onReturn: () => unknown): void {
  const handleReturn = useEffectEvent(onReturn);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        handleReturn();
      }
    });
    return () => subscription.remove();
  }, []);
}
