import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from './hooks';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the time, updated every minute and when the user returns to the app. */
export function useNow(): Date {
  const { clock } = usePlatform();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const updateNow = (): void => setNow(clock.getNow());
    const timer = setInterval(updateNow, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock]);

  return now;
}
