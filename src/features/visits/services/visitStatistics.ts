import { and, count, eq, isNull, ne, sql } from 'drizzle-orm';

import { visits } from '@/lib/db';
import type { Diary } from '@/lib/diary';

/** Returns each local day (`YYYY-MM-DD`) on which the tree has a live visit, oldest first. */
export async function listVisitDays(diary: Diary, treeId: string): Promise<string[]> {
  const day = sql<string>`substr(${visits.takenAtLocal}, 1, 10)`;
  const rows = await diary.database.read
    .selectDistinct({ day })
    .from(visits)
    .where(and(eq(visits.treeId, treeId), isNull(visits.deletedAt)))
    .orderBy(day)
    .values();
  return rows.flat();
}

export async function countVisitsByOtherAuthors(diary: Diary, treeId: string): Promise<number> {
  const row = await diary.database.read
    .select({ visitCount: count() })
    .from(visits)
    .where(
      and(eq(visits.treeId, treeId), isNull(visits.deletedAt), ne(visits.authorId, diary.userId)),
    )
    .get();
  return row?.visitCount ?? 0;
}
