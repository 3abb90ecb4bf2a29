import { useQueries } from '@tanstack/react-query';

import { useDiary } from '@/lib/diary/hooks';

import { preparePhoto } from '../services/preparePhoto';
import { PAIR_SIDES, type VisitPair } from '../utils/visitPair';

export interface PreparedPhotos {
  isReady: boolean;
  error: Error | null;
  retry: () => void;
}

export function usePreparedPhotos(pair: VisitPair): PreparedPhotos {
  const diary = useDiary();
  const queries = useQueries({
    queries: PAIR_SIDES.map((side) => ({
      queryKey: ['preparedPhoto', pair[side].cover.id, pair[side].cover.localPath],
      queryFn: () => preparePhoto(diary, pair[side]).then(() => true),
    })),
  });
  const failedQueries = queries.filter((query) => query.isError);
  return {
    isReady: queries.every((query) => query.isSuccess),
    error: failedQueries[0]?.error ?? null,
    retry: () => failedQueries.forEach((query) => void query.refetch()),
  };
}
