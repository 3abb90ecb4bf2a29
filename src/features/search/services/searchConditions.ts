import { and, isNull, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { belongsToTree, isLiveTree, isLiveVisit, trees, visitRowId, visits } from '@/lib/db';

import { hasPeriod, type SearchFilter } from '../utils/searchQuery';

/** The name, species, place and memorial name, which are the first line of `searchText`. */
const treeIdentity = sql`substr(${trees.searchText}, 1, instr(${trees.searchText}, char(10)))`;

/** Every year from the first visit's to the last one's. */
const diaryYears = sql`with recursive years(value) as (
    select (select cast(min(takenAtLocal) as integer) from visits)
    union all
    select value + 1 from years where value < (select cast(max(takenAtLocal) as integer) from visits)
  ) select value from years`;

/** Unlike LIKE, `instr` gives no meaning to `%` and `_`. */
function containsTerm(text: SQLWrapper, term: string): SQL {
  return sql`instr(${text}, ${term}) > 0`;
}

/**
 * A subquery for `column` of the period's undeleted visits. Each year or month is a prefix of
 * `takenAtLocal`, and so one range of `visits_by_local_time`.
 */
function selectInPeriod(column: SQLWrapper, { years, months }: SearchFilter): SQL {
  const yearRows =
    years.length > 0 ? sql`select value from json_each(${JSON.stringify(years)})` : diaryYears;
  const monthTexts = months.length > 0 ? months.map((month) => `${month}`.padStart(2, '0')) : [''];
  const prefix = sql`printf('%04d-%s', year.value, month.value)`;
  return sql`(select ${column}
    from (${yearRows}) as year
    cross join json_each(${JSON.stringify(monthTexts)}) as month
    cross join ${visits} on ${visits.takenAtLocal} between ${prefix} and ${prefix} || '~'
    where ${isNull(visits.deletedAt)})`;
}

/** A tree matches if it contains every term, and has a visit in the period. */
function matchesTree(filter: SearchFilter): SQL | undefined {
  return and(
    ...filter.terms.map((term) => containsTerm(trees.searchText, term)),
    hasPeriod(filter) ? sql`${trees.id} in ${selectInPeriod(visits.treeId, filter)}` : undefined,
  );
}

/**
 * A visit matches if its note or its tree's identity contains each term. Without a period the note
 * must contain a term, or "oak" would list every visit to every oak.
 */
function matchesVisit(filter: SearchFilter): SQL | undefined {
  const isInNote = (term: string): SQL => containsTerm(visits.searchText, term);
  // The longest term is likely the rarest, and rules out most visits before the others are tested.
  const terms = [...filter.terms].sort((first, second) => second.length - first.length);
  const hasEveryTerm = and(
    ...terms.map((term) => or(isInNote(term), belongsToTree(containsTerm(treeIdentity, term)))),
  );
  if (hasPeriod(filter)) {
    return and(sql`+${visitRowId} in ${selectInPeriod(visitRowId, filter)}`, hasEveryTerm);
  }
  const hasTermInNote = or(...terms.map(isInNote));
  return terms.length === 1 ? hasTermInNote : and(hasEveryTerm, hasTermInNote);
}

export function buildTreeCondition(filters: SearchFilter[]): SQL | undefined {
  return and(isLiveTree, or(...filters.map(matchesTree)));
}

export function buildVisitCondition(filters: SearchFilter[]): SQL | undefined {
  return and(or(...filters.map(matchesVisit)), isLiveVisit);
}
