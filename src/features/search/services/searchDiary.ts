import { count, desc, eq, inArray, sql } from 'drizzle-orm';

import { listTreeSummaries, type TreeSummary } from '@/features/trees/core';
import { type Photo, photos, selectCoverPhotoId, trees, visits } from '@/lib/db';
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

/**
 * Trees with the first word in their name come first, and visits are newest first. Returns `null`
 * for a query with no word, year or month.
 */
export async function searchDiary(
  diary: Diary,
  query: SearchQuery,
  { treeLimit, visitLimit }: SearchLimits,
): Promise<SearchResults | null> {
  const filters = parseSearchQuery(query);
  if (filters.length === 0) {
    return null;
  }
  const { read } = diary.database;
  const terms = splitTerms(query.text);
  const treeCondition = buildTreeCondition(filters);
  const visitCondition = buildVisitCondition(filters);

  const [treeTotal] = await read.select({ count: count() }).from(trees).where(treeCondition);
  const treeOrder = [
    desc(sql`instr(${trees.sortName}, ${terms[0] ?? ''}) > 0`),
    sql`${trees.sortName}`,
  ];
  const treePageIds = read
    .select({ id: trees.id })
    .from(trees)
    .where(treeCondition)
    .orderBy(...treeOrder, trees.id)
    .limit(treeLimit);
  const treeMatches = await listTreeSummaries(diary, {
    where: inArray(trees.id, treePageIds),
    orderBy: treeOrder,
    limit: treeLimit,
  });

  const [visitTotal] = await read.select({ count: count() }).from(visits).where(visitCondition);
  // The unary plus makes SQLite scan the table once, instead of looking up each row from the index.
  const visitOrder = [desc(sql`+${visits.takenAtLocal}`), visits.id];
  const visitPageIds = read
    .select({ id: visits.id })
    .from(visits)
    .where(visitCondition)
    .orderBy(...visitOrder)
    .limit(visitLimit);
  const visitMatches = await read
    .select({
      id: visits.id,
      treeId: visits.treeId,
      treeName: trees.name,
      takenAtLocal: visits.takenAtLocal,
      note: visits.note,
      thumbnailPath: photos.thumbnailPath,
    })
    .from(visits)
    .innerJoin(trees, eq(trees.id, visits.treeId))
    .leftJoin(photos, eq(photos.id, selectCoverPhotoId(visits.id)))
    .where(inArray(visits.id, visitPageIds))
    .orderBy(...visitOrder);

  return {
    query,
    terms,
    trees: treeMatches,
    treeCount: treeTotal?.count ?? 0,
    visits: visitMatches,
    visitCount: visitTotal?.count ?? 0,
  };
}
