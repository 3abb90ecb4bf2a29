import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import { throttleCalls } from '@/shared/utils/throttleCalls';

import type { Diary } from './diary';
import { DiaryContext, getDiaryQueryKey } from './hooks';

/** An import or a sync commits many times a second. */
const REFETCH_INTERVAL_MS = 200;

export interface DiaryProviderProps {
  diary: Diary;
  children: ReactNode;
}

/** Supplies `diary`, and refetches its queries after each commit. */
export function DiaryProvider({ diary, children }: DiaryProviderProps): ReactElement {
  const queryClient = useQueryClient();

  useEffect(() => {
    const filter = { queryKey: getDiaryQueryKey(diary) };
    const refetch = throttleCalls(async () => {
      // A first fetch that is still in flight may have read before the commit.
      await queryClient.cancelQueries(filter);
      await queryClient.invalidateQueries(filter);
    }, REFETCH_INTERVAL_MS);
    const unsubscribe = diary.database.subscribe(refetch.call);
    return () => {
      unsubscribe();
      refetch.cancel();
    };
  }, [diary, queryClient]);

  return <DiaryContext value={diary}>{children}</DiaryContext>;
}
