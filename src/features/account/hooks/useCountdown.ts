import { useEffect, useState } from 'react';

const SECOND_MS = 1_000;

export function useCountdown(totalSeconds: number): {
  remainingSeconds: number;
  restart: () => void;
} {
  const [remainingSeconds, setRemainingSeconds] = useState(totalSeconds);

  useEffect(() => {
    if (remainingSeconds === 0) {
      return undefined;
    }
    const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), SECOND_MS);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  return { remainingSeconds, restart: () => setRemainingSeconds(totalSeconds) };
}
