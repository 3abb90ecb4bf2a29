import { count, desc, eq, type SQL, sql } from 'drizzle-orm';

import { isLiveTree, selectLastVisitId, trees, visits } from '@/lib/db';
import type { Diary } from '@/lib/diary';
import type { Preferences } from '@/lib/preferences';
import type { PageRange } from '@/shared/types/paging';

import { listTreeSummaries, type TreeSummary } from './treeSummaries';

export type TreeSortOrder = Preferences['treeSortOrder'];

export interface TreeCounts {
  treeCount: number;
  dueCount: number;
}

/** `getDueAt` in SQL, as an ISO 8601 string. `visits` is the tree's last visit. */
const dueAt = sql`strftime('%Y-%m-%dT%H:%M:%fZ', ${visits.takenAt}, ${trees.reminderDays} || ' days')`;

const SORT_EXPRESSIONS: Record<TreeSortOrder, SQL[]> = {
  dueDate: [sql`${dueAt} nulls last`, desc(visits.takenAt)],
  lastVisit: [desc(visits.takenAt)],
  name: [sql`${trees.sortName}`],
};

export function listSortedTrees(
  diary: Diary,
  sortOrder: TreeSortOrder,
  range: PageRange,
): Promise<TreeSummary[]> {
  return listTreeSummaries(diary, { orderBy: SORT_EXPRESSIONS[sortOrder], ...range });
}

export async function countTrees(diary: Diary): Promise<TreeCounts> {
  const now = diary.platform.clock.getNow().toISOString();
  const counts = await diary.database.read
    .select({
      treeCount: count(),
      dueCount: sql<number>`count(*) filter (where ${dueAt} <= ${now})`,
    })
    .from(trees)
    .leftJoin(visits, eq(visits.id, selectLastVisitId(trees.id)))
    .where(isLiveTree)
    .get();
  return counts ?? { treeCount: 0, dueCount: 0 };
}
