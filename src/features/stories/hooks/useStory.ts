import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';

import type { ApiSchemas } from '@/lib/api';
import { useDiary } from '@/lib/diary/hooks';

import { deleteCachedStory } from '../services/feedCache';
import { fetchStory, fetchStoryVisits, isNotFoundError } from '../services/publicContent';
import type { Story } from '../types';
import { clearImageCaches, remoteQueryKeys, useRemoteQueryOptions } from './remoteQuery';

/** The viewer and the comparison reuse what the story's screen has loaded. */
const STALE_TIME_MS = 60_000;

type StoryPage = Story | ApiSchemas['StoryVisitPage'];
export type StoryQuery = UseInfiniteQueryResult<Story>;

function mergePages({ pages }: { pages: StoryPage[] }): Story {
  return { ...(pages[0] as Story), visits: pages.flatMap(({ visits }) => visits) };
}

/** The story's `visits` are those of every loaded page. A story that is gone leaves the caches. */
export function useStory(treeId: string): StoryQuery {
  const diary = useDiary();
  const queryClient = useQueryClient();

  async function fetchPage(cursor: string | null): Promise<StoryPage> {
    try {
      return await (cursor === null
        ? fetchStory(diary, treeId)
        : fetchStoryVisits(diary, treeId, cursor));
    } catch (error) {
      if (isNotFoundError(error)) {
        await deleteCachedStory(diary, treeId);
        await clearImageCaches();
        await queryClient.resetQueries({ queryKey: remoteQueryKeys.feed });
      }
      throw error;
    }
  }

  return useInfiniteQuery({
    ...useRemoteQueryOptions(remoteQueryKeys.story(treeId)),
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: mergePages,
    staleTime: STALE_TIME_MS,
  });
}
