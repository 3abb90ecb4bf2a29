import { desc, eq } from 'drizzle-orm';

import { isCoverPhoto, isInList, type Photo, photos, trees, visitRowId, visits } from '@/lib/db';
import type { Diary } from '@/lib/diary';

import type { SearchFilter } from '../utils/searchQuery';
import { buildVisitCondition } from './searchConditions';

/** Counting stops past this, so that a common word does not read the whole diary. */
const MAX_COUNTED_VISITS = 500;

export interface VisitMatch {
  id: string;
  treeId: string;
  treeName: string;
  takenAtLocal: string;
  note: string;
  thumbnailPath: Photo['thumbnailPath'];
}

export interface MatchingVisits {
  visits: VisitMatch[];
  visitCount: number;
  /** There are more matches than `visitCount`. */
  hasUncountedVisits: boolean;
}

/** Returns the first `limit` matches, newest first. */
export async function findMatchingVisits(
  diary: Diary,
  filters: SearchFilter[],
  limit: number,
): Promise<MatchingVisits> {
  const { read } = diary.database;
  const { id, treeId, takenAtLocal, note } = visits;
  const countLimit = Math.max(limit, MAX_COUNTED_VISITS);

  // The order is that of `visits_by_local_time`, so the scan stops at its limit.
  const idRows = await read
    .select({ visitRowId })
    .from(visits)
    .where(buildVisitCondition(filters))
    .orderBy(desc(takenAtLocal))
    .limit(countLimit + 1)
    .values();
  const pageRowIds = idRows.slice(0, limit).map(([rowId]) => rowId as number);

  const page = await read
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
    .where(isInList(visitRowId, pageRowIds))
    .orderBy(desc(takenAtLocal), id);
  return {
    visits: page,
    visitCount: Math.min(idRows.length, countLimit),
    hasUncountedVisits: idRows.length > countLimit,
  };
}
