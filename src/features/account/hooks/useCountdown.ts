import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

export function useCountdown(totalSeconds: number): {
  remainingSeconds: number;
  restart: () => void;
} {
  const [remainingSeconds, setRemainingSeconds] = useState(totalSeconds);

  useEffect(() => {
    if (remainingSeconds === 0) {
      return undefined;
    }
    const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), millisecondsInSecond);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  return { remainingSeconds, restart: () => setRemainingSeconds(totalSeconds) };
}
