import { desc, eq, inArray, type SQL, sql } from 'drizzle-orm';

import { listTreeSummaries, type TreeSummary } from '@/features/trees/core';
import { countRows, isCoverPhoto, type Photo, photos, trees, visits } from '@/lib/db';
import type { Diary } from '@/lib/diary';

import { parseSearchQuery, type SearchQuery, splitTerms } from '../utils/searchQuery';
import { buildTreeCondition, buildVisitCondition } from './searchConditions';

export interface VisitMatch {
  id: string;
  treeId: string;
  treeName: string;
  takenAtLocal: string;
  note: string;
  thumbnailPath: Photo['thumbnailPath'];
}

export interface SearchLimits {
  treeLimit: number;
  visitLimit: number;
}

export interface SearchResults {
  query: SearchQuery;
  /** The normalised words to highlight. */
  terms: string[];
  trees: TreeSummary[];
  treeCount: number;
  visits: VisitMatch[];
  visitCount: number;
}

type Condition = SQL | undefined;

/** Trees with `firstTerm` in their name come first. */
function listMatchingTrees(
  diary: Diary,
  condition: Condition,
  firstTerm: string,
  limit: number,
): Promise<TreeSummary[]> {
  const orderBy = [desc(sql`instr(${trees.sortName}, ${firstTerm}) > 0`), sql`${trees.sortName}`];
  // Choosing the ids first spares the other matches the joins of a summary.
  const treeIds = diary.database.read
    .select({ id: trees.id })
    .from(trees)
    .where(condition)
    .orderBy(...orderBy, trees.id)
    .limit(limit);
  return listTreeSummaries(diary, { where: inArray(trees.id, treeIds), orderBy, limit });
}

/** Newest first, which is the order of `visits_by_local_time`, so the scan stops at `limit`. */
function listMatchingVisits(
  diary: Diary,
  condition: Condition,
  limit: number,
): Promise<VisitMatch[]> {
  const { id, treeId, takenAtLocal, note } = visits;
  return diary.database.read
    .select({
      id,
      treeId,
      takenAtLocal,
      note,
      treeName: trees.name,
      thumbnailPath: photos.thumbnailPath,
    })
    .from(visits)
    .innerJoin(trees, eq(trees.id, treeId))
    .leftJoin(photos, isCoverPhoto)
    .where(condition)
    .orderBy(desc(takenAtLocal))
    .limit(limit);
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
  const treeCondition = buildTreeCondition(filters);
  const visitCondition = buildVisitCondition(filters);
  const treeMatches = await listMatchingTrees(diary, treeCondition, terms[0] ?? '', treeLimit);
  const visitMatches = await listMatchingVisits(diary, visitCondition, visitLimit);

  // Counting takes another scan, which a list shorter than its limit makes unnecessary.
  const treeCount =
    treeMatches.length < treeLimit
      ? treeMatches.length
      : await countRows(diary.database.read, trees, treeCondition);
  const visitCount =
    visitMatches.length < visitLimit
      ? visitMatches.length
      : await countRows(diary.database.read, visits, visitCondition);
  return { query, terms, trees: treeMatches, treeCount, visits: visitMatches, visitCount };
}
