import { and, count, desc, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { isCoverPhoto, isInYear, isLiveVisit, photos, trees, visitRowId, visits } from '@/lib/db';
import type { Diary } from '@/lib/diary';
import type { PageRange } from '@/shared/types/paging';

export interface YearTree {
  id: string;
  name: string;
  lat: number;
  visitCount: number;
  /** The tree has no visit in an earlier year. */
  isNew: boolean;
  /** Of the cover of the tree's last visit in the year. */
  thumbnailPath: string | null;
}

export function isFirstVisitedIn(year: number, treeId: SQLWrapper): SQL {
  return sql`not exists (select 1 from visits as earlier
    where earlier.treeId = ${treeId} and earlier.deletedAt is null and +earlier.takenAtLocal < ${`${year}`})`;
}

/** Returns the trees visited in `year`: most visits first, then the one visited last. */
export function listYearTrees(
  diary: Diary,
  year: number,
  { limit, offset }: PageRange,
): Promise<YearTree[]> {
  const { read } = diary.database;
  const visitCount = count().as('visitCount');
  const lastVisitAt = sql`max(${visits.takenAtLocal})`.as('lastVisitAt');
  // With max(), SQLite takes the other columns from the row that has the maximum.
  const lastVisitRowId = visitRowId.as('lastVisitRowId');
  const page = read
    .select({ treeId: visits.treeId, lastVisitRowId, visitCount, lastVisitAt })
    .from(visits)
    .where(and(isInYear(year), isLiveVisit))
    .groupBy(sql`+${visits.treeId}`)
    .orderBy(desc(visitCount), desc(lastVisitAt), visits.treeId)
    .limit(limit)
    .offset(offset)
    .as('page');

  return read
    .select({
      id: trees.id,
      name: trees.name,
      lat: trees.lat,
      visitCount: page.visitCount,
      isNew: isFirstVisitedIn(year, trees.id).mapWith(Boolean),
      thumbnailPath: photos.thumbnailPath,
    })
    .from(page)
    .innerJoin(trees, eq(trees.id, page.treeId))
    .innerJoin(visits, eq(visitRowId, page.lastVisitRowId))
    .leftJoin(photos, isCoverPhoto)
    .orderBy(desc(page.visitCount), desc(page.lastVisitAt), trees.id);
}
