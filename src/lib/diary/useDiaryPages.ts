import { keepPreviousData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';

import { PAGE_SIZE } from '@/shared/constants/limits';
import type { PageRange } from '@/shared/types/paging';

import type { Diary } from './diary';
import { getDiaryQueryKey, useDiary } from './hooks';

export interface DiaryPages<Item> {
  /** The items of all loaded pages; `undefined` until the first one has loaded. */
  data: Item[] | undefined;
  /** `data` still belongs to the previous key. */
  isPlaceholderData: boolean;
  error: Error | null;
  refetch: () => unknown;
  /** Does nothing after the last page. */
  loadNextPage: () => void;
}

/** Like `useDiaryQuery`, for a list that is read one page at a time. */
export function useDiaryPages<Item>(
  key: QueryKey,
  readPage: (diary: Diary, range: PageRange) => Promise<Item[]>,
): DiaryPages<Item> {
  const diary = useDiary();
  const { data, isPlaceholderData, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: getDiaryQueryKey(diary, key),
    queryFn: ({ pageParam }) => readPage(diary, { limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page, _, offset) => (page.length < PAGE_SIZE ? null : offset + PAGE_SIZE),
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
  });

  async function fetchAfterPendingRequest(): Promise<void> {
    // Cancelling a refetch would append the new page to outdated ones, so it is awaited instead.
    const result = await fetchNextPage({ cancelRefetch: false });
    if (result.hasNextPage && result.data?.length === data?.length) {
      await fetchNextPage({ cancelRefetch: false });
    }
  }

  function loadNextPage(): void {
    if (hasNextPage) {
      void fetchAfterPendingRequest();
    }
  }

  return { data, isPlaceholderData, error, refetch, loadNextPage };
}
