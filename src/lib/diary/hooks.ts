import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Diary } from './diary';

export const DiaryContext = createContext<Diary | null>(null);

export function useDiary(): Diary {
  const diary = use(DiaryContext);
  if (diary === null) {
    throw new Error('useDiary was called outside DiaryContext');
  }
  return diary;
}

/** Every query under `getDiaryQueryKey(diary)` is refetched after each commit to `diary`. */
export function getDiaryQueryKey(diary: Diary, key: QueryKey = []): QueryKey {
  return ['diary', diary.userId, ...key];
}

export function useDiaryQuery<Data>(
  key: QueryKey,
  readData: (diary: Diary) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData'>,
): UseQueryResult<Data> {
  const diary = useDiary();
  return useQuery({
    queryKey: getDiaryQueryKey(diary, key),
    queryFn: () => readData(diary),
    ...options,
  });
}

export function useDiaryMutation<Result, Input = void>(
  runMutation: (diary: Diary, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const diary = useDiary();
  return useMutation({ mutationFn: (input: Input) => runMutation(diary, input) });
}
