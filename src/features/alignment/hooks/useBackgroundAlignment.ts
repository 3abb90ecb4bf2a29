import { useEffect } from 'react';

import { useDiary } from '@/lib/diary/hooks';

import { startBackgroundAlignment } from '../services/startBackgroundAlignment';

export function useBackgroundAlignment(): void {
  const diary = useDiary();
  useEffect(() => startBackgroundAlignment(diary), [diary]);
}
