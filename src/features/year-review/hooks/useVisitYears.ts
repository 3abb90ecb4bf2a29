import type { UseQueryResult } from '@tanstack/react-query';

import { useDiaryQuery } from '@/lib/diary/hooks';

import { listVisitYears } from '../services/visitYears';

export function useVisitYears(): UseQueryResult<number[]> {
  return useDiaryQuery(['visitYears'], listVisitYears);
}
