import { useGlobalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useDiary } from '@/lib/diary/hooks';

import { startBackgroundAlignment } from '../services/startBackgroundAlignment';

export function useBackgroundAlignment(): void {
  const diary = useDiary();
  const { treeId } = useGlobalSearchParams<{ treeId?: string }>();
  const openTreeIdRef = useRef(treeId);

  useEffect(() => {
    openTreeIdRef.current = treeId;
  }, [treeId]);

  useEffect(() => startBackgroundAlignment(diary, () => openTreeIdRef.current), [diary]);
}
