import type { Diary } from '@/lib/diary';

import { parseSearchQuery, type SearchQuery, splitTerms } from '../utils/searchQuery';
import { findMatchingTrees, type MatchingTrees } from './matchingTrees';
import { findMatchingVisits, type MatchingVisits } from './matchingVisits';

export interface SearchLimits {
  treeLimit: number;
  visitLimit: number;
}

export interface SearchResults extends MatchingTrees, MatchingVisits {
  query: SearchQuery;
  /** The normalised words to highlight. */
  terms: string[];
}

/** Returns `null` for a query with no word, year or month. */
export async function searchDiary(
  diary: Diary,
  query: SearchQuery,
  { treeLimit, visitLimit }: SearchLimits,
): Promise<SearchResults | null> {
  const filters = parseSearchQuery(query);
  if (filters.length === 0) {
    return null;
  }
  const terms = splitTerms(query.text);
  const matchingTrees = await findMatchingTrees(diary, filters, terms[0] ?? '', treeLimit);
  const matchingVisits = await findMatchingVisits(diary, filters, visitLimit);
  return { query, terms, ...matchingTrees, ...matchingVisits };
}
