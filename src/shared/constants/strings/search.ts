import { formatNumber } from '../../utils/formatNumber';

export const searchStrings = {
  open: 'Search',
  fieldLabel: 'Search your trees',
  shortFieldLabel: 'Search',
  clear: 'Clear the search text',
  years: 'Year',
  months: 'Month',
  trees: (count: number): string => `Trees · ${formatNumber(count)}`,
  visits: (count: number, hasMore: boolean): string =>
    `Visits · ${formatNumber(count)}${hasMore ? '+' : ''}`,
  showMoreTrees: 'Show more trees',
  inMemoryOf: (personName: string): string => `In memory of ${personName}`,
  startTitle: 'Find any tree or visit',
  startMessage: 'Search names, species, places and notes, or pick a year and a month.',
  noResultsTitle: 'Nothing found',
  noResultsMessage: 'Try fewer words, or part of a word.',
  noResultsInPeriodMessage: 'Nothing matches in that time. Try another year or month.',
  clearPeriod: 'Search all dates',
};
