import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import type { Diary } from './diary';
import { DiaryContext, getDiaryQueryKey } from './hooks';
import { refetchAfterCommits } from './refetchAfterCommits';

export interface DiaryProviderProps {
  diary: Diary;
  children: ReactNode;
}

/** Supplies `diary`, and refetches its queries after each commit. */
export function DiaryProvider({ diary, children }: DiaryProviderProps): ReactElement {
  const queryClient = useQueryClient();

  useEffect(
    () => refetchAfterCommits(diary.database, queryClient, getDiaryQueryKey(diary)),
    [diary, queryClient],
  );

  return <DiaryContext value={diary}>{children}</DiaryContext>;
}
