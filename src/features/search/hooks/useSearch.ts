import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useDiaryQuery } from '@/lib/diary/hooks';
import { PAGE_SIZE } from '@/shared/constants/limits';

import { searchDiary, type SearchLimits, type SearchResults } from '../services/searchDiary';
import type { SearchQuery } from '../utils/searchQuery';

const EMPTY_QUERY: SearchQuery = { text: '', year: null, month: null };

/** Few trees at first, so that the visits show on the first screen. */
const INITIAL_LIMITS: SearchLimits = { treeLimit: 3, visitLimit: PAGE_SIZE };

export interface Search {
  query: SearchQuery;
  updateQuery: (patch: Partial<SearchQuery>) => void;
  resultsQuery: UseQueryResult<SearchResults | null>;
  loadMoreTrees: () => void;
  loadMoreVisits: () => void;
}

export function useSearch(): Search {
  const [query, setQuery] = useState(EMPTY_QUERY);
  const [limits, setLimits] = useState(INITIAL_LIMITS);
  const resultsQuery = useDiaryQuery(
    ['search', query, limits],
    (diary) => searchDiary(diary, query, limits),
    {
      placeholderData: keepPreviousData,
    },
  );

  function updateQuery(patch: Partial<SearchQuery>): void {
    setQuery((current) => ({ ...current, ...patch }));
    setLimits(INITIAL_LIMITS);
  }

  function loadMoreTrees(): void {
    setLimits({ ...limits, treeLimit: limits.treeLimit + PAGE_SIZE });
  }

  function loadMoreVisits(): void {
    if (resultsQuery.data?.visits.length === limits.visitLimit) {
      setLimits({ ...limits, visitLimit: limits.visitLimit + PAGE_SIZE });
    }
  }

  return { query, updateQuery, resultsQuery, loadMoreTrees, loadMoreVisits };
}
