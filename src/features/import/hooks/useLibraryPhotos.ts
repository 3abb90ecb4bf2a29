import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePlatform } from '@/lib/platform/hooks';
import { useAppReturn } from '@/shared/hooks/useAppReturn';

import { type LibraryPhoto, toLibraryPhoto } from '../utils/buildLibraryRows';

const PAGE_SIZE = 1_000;

/** Shows the first page at once, and lists the rest behind it so that any year can be reached. */
export function useLibraryPhotos(isLimited: boolean): UseInfiniteQueryResult<LibraryPhoto[]> {
  const { photoLibrary } = usePlatform();
  const query = useInfiniteQuery({
    queryKey: ['photoLibrary'],
    queryFn: async ({ pageParam }) =>
      (await photoLibrary.listAssets(pageParam, PAGE_SIZE)).map(toLibraryPhoto),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    select: ({ pages }) => pages.flat(),
    structuralSharing: false,
    gcTime: 0,
  });
  const { hasNextPage, isFetching, isError, fetchNextPage, refetch, data } = query;
  const loadedCount = data?.length;

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      void fetchNextPage();
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage, loadedCount]);

  // The user may have taken photos, or changed a limited selection, outside the app.
  useAppReturn(refetch);

  // A whole library changes often, and is too large to list again each time.
  useEffect(
    () => (isLimited ? photoLibrary.subscribe(() => void refetch()) : undefined),
    [isLimited, photoLibrary, refetch],
  );

  return query;
}
