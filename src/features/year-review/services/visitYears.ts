import { and, isNull, type SQL, sql } from 'drizzle-orm';

import { isLiveTree, trees, visits } from '@/lib/db';
import type { Diary } from '@/lib/diary';

/** Years compare as text of four digits. */
const AFTER_LAST_YEAR = '9999';

/** The unary plus keeps SQLite from reading visits tree by tree, which is slower than one scan. */
export function belongsToTree(treeCondition: SQL): SQL {
  return sql`+${visits.treeId} in (select ${trees.id} from ${trees} where ${treeCondition})`;
}

/** The visits that the diary shows. */
export const isLiveVisit: SQL = sql`${and(isNull(visits.deletedAt), belongsToTree(isLiveTree))}`;

/** Compares the photographer's wall-clock time, so the device's time zone has no effect. */
export function isInYear(year: number): SQL {
  return sql`(${visits.takenAtLocal} >= ${`${year}`} and ${visits.takenAtLocal} < ${`${year + 1}`})`;
}

/** From 1 to 12. */
export const visitMonth = sql<number>`cast(substr(${visits.takenAtLocal}, 6, 2) as integer)`;

/** Returns the years that have a visit, latest first. */
export async function listVisitYears(diary: Diary): Promise<number[]> {
  // Each step seeks the latest visit before the year just found, so no query reads every visit.
  const rows = await diary.database.read.values<[string]>(sql`
    with recursive years(year) as (
      select ${AFTER_LAST_YEAR}
      union all
      select (select substr(${visits.takenAtLocal}, 1, 4) from ${visits}
        where ${visits.takenAtLocal} < years.year and ${isLiveVisit}
        order by ${visits.takenAtLocal} desc limit 1)
      from years where year is not null
    )
    select year from years where year < ${AFTER_LAST_YEAR} order by year desc`);
  return rows.map(([year]) => Number(year));
}
