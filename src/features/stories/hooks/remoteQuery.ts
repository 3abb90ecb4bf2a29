import type { QueryKey } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useIsFocused } from 'expo-router';

import { getSessionUserId, useSession } from '@/features/session';
import { useDiary } from '@/lib/diary/hooks';
import { useIsOffline } from '@/lib/platform/hooks';
import { useIsInForeground } from '@/shared/hooks/useIsInForeground';

export const remoteQueryKeys = {
  all: ['stories'],
  feed: ['stories', 'feed'],
  follows: ['stories', 'follows'],
  blocks: ['stories', 'blocks'],
  story: (treeId: string): QueryKey => ['stories', 'story', treeId],
  link: (treeId: string): QueryKey => ['stories', 'link', treeId],
  person: (userId: string): QueryKey => ['stories', 'person', userId],
};

/**
 * Returns the options of a query that reads the API. Each viewer has their own result. A stale
 * one is refetched whenever its screen, the app or the connection comes back.
 */
export function useRemoteQueryOptions(
  key: QueryKey,
  isEnabled = true,
): { queryKey: QueryKey; enabled: boolean } {
  const { userId } = useDiary();
  const session = useSession();
  // The previous diary stays open for a moment after a change of account.
  // It must not store the new account's responses.
  const isDiaryCurrent = getSessionUserId(session) === userId;
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isOffline = useIsOffline();
  return {
    queryKey: [...key, { userId, isSignedIn: session.token !== null }],
    enabled: isEnabled && isDiaryCurrent && isFocused && isInForeground && !isOffline,
  };
}

/** expo-image cannot evict one image. The diary's own photos never enter its disk cache. */
export async function clearImageCaches(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
