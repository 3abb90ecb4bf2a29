import { formatMonth } from '@/shared/utils/formatDate';
import { normalizeSearchText } from '@/shared/utils/normalizeSearchText';

/** Keeps the statement within SQLite's limit on expression depth when a long text is pasted. */
const MAX_TERM_COUNT = 32;
const YEAR_PATTERN = /^(18|19|20)\d\d$/;
/** The interface is in English, so these work whatever the device's language is. */
const ENGLISH_MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

export interface SearchQuery {
  text: string;
  year: number | null;
  /** From 1 to 12. */
  month: number | null;
}

/** A match contains every term, in one of `years` and one of `months`. An empty list allows any. */
export interface SearchFilter {
  terms: string[];
  years: number[];
  months: number[];
}

/** Returns the distinct normalised words of `text`. */
export function splitTerms(text: string): string[] {
  const words = normalizeSearchText(text).split(/[\s\0,"、]+/);
  return [...new Set(words)].filter((word) => word !== '').slice(0, MAX_TERM_COUNT);
}

let monthsByName: Map<string, number> | undefined;

function findMonth(term: string): number | undefined {
  monthsByName ??= new Map(
    ENGLISH_MONTH_NAMES.flatMap((englishName, index) => {
      const month = index + 1;
      const names = [
        englishName,
        englishName.slice(0, 3),
        formatMonth(month),
        formatMonth(month, 'monthShort'),
      ];
      return names.map((name) => [normalizeSearchText(name).replace(/\.$/, ''), month] as const);
    }),
  );
  return monthsByName.get(term.replace(/\.$/, ''));
}

/**
 * Returns the readings of `query`; a result matches any of them. "May" is a month, but also a name,
 * so a query with date words has two: one that takes them as dates, and one that takes them as text.
 * An empty query has none.
 */
export function parseSearchQuery({ text, year, month }: SearchQuery): SearchFilter[] {
  const asText: SearchFilter = {
    terms: splitTerms(text),
    years: year === null ? [] : [year],
    months: month === null ? [] : [month],
  };
  if (asText.terms.length === 0 && !hasPeriod(asText)) {
    return [];
  }

  const asDates: SearchFilter = { terms: [], years: [...asText.years], months: [...asText.months] };
  for (const term of asText.terms) {
    const typedMonth = findMonth(term);
    if (typedMonth !== undefined) {
      asDates.months.push(typedMonth);
    } else if (YEAR_PATTERN.test(term)) {
      asDates.years.push(Number(term));
    } else {
      asDates.terms.push(term);
    }
  }
  return asDates.terms.length === asText.terms.length ? [asText] : [asDates, asText];
}

export function hasPeriod({ years, months }: SearchFilter): boolean {
  return years.length > 0 || months.length > 0;
}
