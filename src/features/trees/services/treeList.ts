import { and, desc, inArray, lte, type SQL, sql } from 'drizzle-orm';

import { countRows, isLiveTree, trees } from '@/lib/db';
import type { Diary } from '@/lib/diary';
import type { Preferences } from '@/lib/preferences';
import type { PageRange } from '@/shared/types/paging';

import { listTreeSummaries, type TreeSummary } from './treeSummaries';

export type TreeSortOrder = Preferences['treeSortOrder'];

export interface TreeCounts {
  treeCount: number;
  dueCount: number;
}

/** The `visits_by_tree` index answers this without reading a visit row. */
const lastVisitAt = sql`(select max(takenAt) from visits as latest
  where latest.treeId = ${trees.id} and latest.deletedAt is null)`;

/** `getDueAt` in SQL, as an ISO 8601 string. */
const dueAt = sql`case when ${trees.reminderDays} is not null
  then strftime('%Y-%m-%dT%H:%M:%fZ', ${lastVisitAt}, ${trees.reminderDays} || ' days') end`;

const SORT_EXPRESSIONS: Record<TreeSortOrder, SQL[]> = {
  dueDate: [sql`${dueAt} nulls last`, desc(lastVisitAt)],
  lastVisit: [desc(lastVisitAt)],
  name: [sql`${trees.sortName}`],
};

export function listSortedTrees(
  diary: Diary,
  sortOrder: TreeSortOrder,
  { limit, offset }: PageRange,
): Promise<TreeSummary[]> {
  const orderBy = SORT_EXPRESSIONS[sortOrder];
  // Choosing the page first spares every other tree its cover and visit count.
  const pageTreeIds = diary.database.read
    .select({ id: trees.id })
    .from(trees)
    .where(isLiveTree)
    .orderBy(...orderBy, trees.id)
    .limit(limit)
    .offset(offset);
  return listTreeSummaries(diary, { where: inArray(trees.id, pageTreeIds), orderBy, limit });
}

export async function countTrees(diary: Diary): Promise<TreeCounts> {
  const { read } = diary.database;
  const now = diary.platform.clock.getNow().toISOString();
  return {
    treeCount: await countRows(read, trees, isLiveTree),
    dueCount: await countRows(read, trees, and(isLiveTree, lte(dueAt, now))),
  };
}
