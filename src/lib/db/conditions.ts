import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { trees } from './schema';

/** The trees that the diary shows. Deleting a tree marks only the tree, not its visits. */
export const isLiveTree: SQL = sql`(${trees.deletedAt} is null and not ${trees.isDetached})`;

// Drizzle omits table names in a single-table select list, so use these subqueries in a join
// condition or a where clause, where a column argument keeps its table name.

/** A subquery for the id of the tree's latest live visit. */
export function selectLastVisitId(treeId: SQLWrapper | string): SQL<string | null> {
  return sql`(select id from visits as last_visit
    where last_visit.treeId = ${treeId} and last_visit.deletedAt is null
    order by last_visit.takenAt desc, last_visit.id desc limit 1)`;
}

/** A subquery for the id of the visit's cover photo. */
export function selectCoverPhotoId(visitId: SQLWrapper | string): SQL<string | null> {
  return sql`(select id from photos as cover
    where cover.visitId = ${visitId} and cover.deletedAt is null
    order by cover.sortIndex limit 1)`;
}
