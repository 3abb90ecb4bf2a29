import { and, isNull, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { belongsToTree, isInYear, isLiveTree, isLiveVisit, trees, visits } from '@/lib/db';

import { hasPeriod, type SearchFilter } from '../utils/searchQuery';

/** The name, species, place and memorial name, which are the first line of `searchText`. */
const treeIdentity = sql`substr(${trees.searchText}, 1, instr(${trees.searchText}, char(10)))`;

/** Unlike LIKE, `instr` gives no meaning to `%` and `_`. */
function containsTerm(text: SQLWrapper, term: string): SQL {
  return sql`instr(${text}, ${term}) > 0`;
}

/** A pattern match allocates no string, and so scans faster than a comparison with `substr`. */
function isInMonth(month: number): SQL {
  return sql`${visits.takenAtLocal} glob ${`????-${`${month}`.padStart(2, '0')}*`}`;
}

function isInPeriod({ years, months }: SearchFilter): SQL | undefined {
  return and(or(...years.map(isInYear)), or(...months.map(isInMonth)));
}

/** A tree matches if it contains every term, and has a visit in the period. */
function matchesTree(filter: SearchFilter): SQL | undefined {
  const hasVisitInPeriod = sql`${trees.id} in (select ${visits.treeId} from ${visits}
    where ${and(isNull(visits.deletedAt), isInPeriod(filter))})`;
  return and(
    ...filter.terms.map((term) => containsTerm(trees.searchText, term)),
    hasPeriod(filter) ? hasVisitInPeriod : undefined,
  );
}

/**
 * A visit matches if its note or its tree's identity contains each term. Without a period the note
 * must contain a term, or "oak" would list every visit to every oak.
 */
function matchesVisit(filter: SearchFilter): SQL | undefined {
  const isInNote = (term: string): SQL => containsTerm(visits.searchText, term);
  return and(
    hasPeriod(filter) ? isInPeriod(filter) : or(...filter.terms.map(isInNote)),
    ...filter.terms.map((term) =>
      or(isInNote(term), belongsToTree(containsTerm(treeIdentity, term))),
    ),
  );
}

export function buildTreeCondition(filters: SearchFilter[]): SQL | undefined {
  return and(isLiveTree, or(...filters.map(matchesTree)));
}

export function buildVisitCondition(filters: SearchFilter[]): SQL | undefined {
  return and(or(...filters.map(matchesVisit)), isLiveVisit);
}
