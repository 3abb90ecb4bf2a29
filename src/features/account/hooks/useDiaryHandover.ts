import { useQuery } from '@tanstack/react-query';

import { useDiary } from '@/lib/diary/hooks';

import { runDiaryHandover } from '../services/diaryHandover';

export interface DiaryHandover {
  isRunning: boolean;
  error: Error | null;
  retry: () => void;
}

/** Finishes a change of account, once for each diary that opens. Every caller shares that run. */
export function useDiaryHandover(): DiaryHandover {
  const diary = useDiary();
  const { isFetching, error, refetch } = useQuery({
    queryKey: ['diaryHandover', diary.userId],
    queryFn: () => runDiaryHandover(diary).then(() => null),
    staleTime: Infinity,
    retryOnMount: false,
  });
  return { isRunning: isFetching, error, retry: () => void refetch() };
}
