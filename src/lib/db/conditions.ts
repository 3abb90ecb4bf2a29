import { and, eq, isNull, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { photos, trees, visits } from './schema';

/** The trees that the diary shows. Deleting a tree marks only the tree, not its visits. */
export const isLiveTree: SQL = sql`(${trees.deletedAt} is null and not ${trees.isDetached})`;

/** The unary plus keeps SQLite from reading visits tree by tree, which is slower than one scan. */
export function belongsToTree(treeCondition: SQL): SQL {
  return sql`+${visits.treeId} in (select ${trees.id} from ${trees} where ${treeCondition})`;
}

/** The visits that the diary shows. */
export const isLiveVisit: SQL = sql`${and(isNull(visits.deletedAt), belongsToTree(isLiveTree))}`;

/** Does not check that the tree itself is live. */
export function isLiveVisitInTree(treeId: SQLWrapper | string): SQL {
  return sql`${and(eq(visits.treeId, treeId), isNull(visits.deletedAt))}`;
}

/** Does not check that the visit itself is live. */
export function isLivePhotoInVisit(visitId: SQLWrapper | string): SQL {
  return sql`${and(eq(photos.visitId, visitId), isNull(photos.deletedAt))}`;
}

/** Compares the photographer's wall-clock time, so the device's time zone has no effect. */
export function isInYear(year: number): SQL {
  return sql`(${visits.takenAtLocal} >= ${`${year}`} and ${visits.takenAtLocal} < ${`${year + 1}`})`;
}

/** Unlike `id`, the rowid is in every index, so selecting it reads no table row. */
export const visitRowId = sql<number>`${visits}.rowid`;

// Drizzle omits table names in a single-table select list, so use these subqueries in a join
// condition or a where clause, where a column argument keeps its table name.

/** Joins each row of `trees` to its latest live visit. */
export const isLastVisit: SQL = sql`${visits.id} = (select id from visits as last_visit
  where last_visit.treeId = ${trees.id} and last_visit.deletedAt is null
  order by last_visit.takenAt desc, last_visit.id desc limit 1)`;

/** Joins each row of `visits` to its cover photo. */
export const isCoverPhoto: SQL = sql`${photos.id} = (select id from photos as cover
  where cover.visitId = ${visits.id} and cover.deletedAt is null
  order by cover.sortIndex limit 1)`;
