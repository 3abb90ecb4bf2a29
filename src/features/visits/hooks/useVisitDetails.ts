import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useDiaryQuery } from '@/lib/diary/hooks';

import { getVisitDetails, type VisitDetails } from '../services/timeline';

/** `data` is `null` for an unknown or deleted visit. It lags behind a change of `visitId`. */
export function useVisitDetails(visitId: string): UseQueryResult<VisitDetails | null> {
  return useDiaryQuery(['visitDetails', visitId], (diary) => getVisitDetails(diary, visitId), {
    placeholderData: keepPreviousData,
  });
}
