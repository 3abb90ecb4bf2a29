import { sql } from 'drizzle-orm';

import { isLiveVisit, visits } from '@/lib/db';
import type { Diary } from '@/lib/diary';

/** Years compare as text of four digits. */
const AFTER_LAST_YEAR = '9999';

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
