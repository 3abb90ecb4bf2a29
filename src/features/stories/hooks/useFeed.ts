import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { useSession } from '@/features/session';
import type { ApiSchemas } from '@/lib/api';
import type { Diary } from '@/lib/diary';
import { useDiary, useDiaryQuery } from '@/lib/diary/hooks';

import { readCachedFeed, saveCachedFeed } from '../services/feedCache';
import { fetchFeedPage } from '../services/publicContent';
import type { FeedItem } from '../types';
import { hasWithdrawnItems } from '../utils/withdrawnItems';
import { clearImageCaches, remoteQueryKeys, useRemoteQueryOptions } from './remoteQuery';

export interface Feed {
  query: UseInfiniteQueryResult<FeedItem[]>;
  /** The server's items, or else the cached ones. `undefined` if there are neither. */
  items: FeedItem[] | undefined;
}

/** Caches the page before it shows, so the offline feed is never older than the one last seen. */
async function loadFirstPage(diary: Diary): Promise<ApiSchemas['FeedPage']> {
  const { apiUrl, crashReporter } = diary.platform;
  const page = await fetchFeedPage(diary);
  const previousItems = await readCachedFeed(diary);
  await saveCachedFeed(diary, page.visits);
  if (hasWithdrawnItems(previousItems, page.visits, page.nextCursor !== null)) {
    await clearImageCaches();
  }
  for (const cover of page.visits.flatMap(({ photos }) => photos.slice(0, 1))) {
    Image.prefetch(apiUrl + cover.thumbnailUrl, 'disk').catch(crashReporter.reportError);
  }
  return page;
}

export function useFeed(): Feed {
  const diary = useDiary();
  const { token } = useSession();
  const cachedItems = useDiaryQuery(['cachedFeed'], readCachedFeed).data;
  const query = useInfiniteQuery({
    ...useRemoteQueryOptions(remoteQueryKeys.feed, token !== null),
    queryFn: ({ pageParam }) =>
      pageParam === undefined ? loadFirstPage(diary) : fetchFeedPage(diary, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ visits }) => visits),
  });

  return { query, items: query.data ?? (cachedItems?.length ? cachedItems : undefined) };
}
