import { and, ne, sql } from 'drizzle-orm';

import { countRows, isLiveVisitInTree, visits } from '@/lib/db';
import type { Diary } from '@/lib/diary';

/** Returns each local day (`YYYY-MM-DD`) on which the tree has a live visit, oldest first. */
export async function listVisitDays(diary: Diary, treeId: string): Promise<string[]> {
  const day = sql<string>`substr(${visits.takenAtLocal}, 1, 10)`;
  const rows = await diary.database.read
    .selectDistinct({ day })
    .from(visits)
    .where(isLiveVisitInTree(treeId))
    .orderBy(day)
    .values();
  return rows.flat();
}

export function countVisitsByOtherAuthors(diary: Diary, treeId: string): Promise<number> {
  const isByOtherAuthor = ne(visits.authorId, diary.userId);
  return countRows(diary.database.read, visits, and(isLiveVisitInTree(treeId), isByOtherAuthor));
}
