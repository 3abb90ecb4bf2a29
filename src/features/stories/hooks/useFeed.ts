import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect } from 'react';

import { useSession } from '@/features/session';
import type { Diary } from '@/lib/diary';
import { useDiary, useDiaryQuery } from '@/lib/diary/hooks';

import { readCachedFeed, saveCachedFeed } from '../services/feedCache';
import { fetchFeedPage } from '../services/publicContent';
import type { FeedItem } from '../types';
import { hasWithdrawnItems } from '../utils/withdrawnItems';
import { clearImageCaches, remoteQueryKeys, useRemoteQueryOptions } from './remoteQuery';

const PREFETCHED_COVER_COUNT = 20;

export interface Feed {
  query: UseInfiniteQueryResult<FeedItem[]>;
  /** The server's items, or else the cached ones. `undefined` if there are neither. */
  items: FeedItem[] | undefined;
}

async function storeFeed(diary: Diary, items: FeedItem[], hasMore: boolean): Promise<void> {
  const previousItems = await readCachedFeed(diary);
  await saveCachedFeed(diary, items);
  if (hasWithdrawnItems(previousItems, items, hasMore)) {
    await clearImageCaches();
  }
  const coverUrls = items
    .slice(0, PREFETCHED_COVER_COUNT)
    .flatMap(({ photos }) => photos.slice(0, 1))
    .map(({ thumbnailUrl }) => diary.platform.apiUrl + thumbnailUrl);
  if (coverUrls.length > 0) {
    await Image.prefetch(coverUrls, 'disk');
  }
}

export function useFeed(): Feed {
  const diary = useDiary();
  const { token } = useSession();
  const cachedItems = useDiaryQuery(['cachedFeed'], readCachedFeed).data;
  const query = useInfiniteQuery({
    ...useRemoteQueryOptions(remoteQueryKeys.feed, token !== null),
    queryFn: ({ pageParam }) => fetchFeedPage(diary, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ visits }) => visits),
  });
  const { data, hasNextPage } = query;

  useEffect(() => {
    if (data !== undefined) {
      storeFeed(diary, data, hasNextPage).catch(diary.platform.crashReporter.reportError);
    }
  }, [diary, data, hasNextPage]);

  return { query, items: data ?? (cachedItems?.length ? cachedItems : undefined) };
}
