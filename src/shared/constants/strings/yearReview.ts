import { formatCount } from '../../utils/formatNumber';

export const yearReviewStrings = {
  title: (year: number): string => `${year} in trees`,
  chooseYear: 'Choose a year',
  yearButton: (year: number): string => `Year: ${year}`,
  share: 'Share the year',
  shareImage: 'Share image',
  shareNotice: 'The image carries no location.',
  fileName: (year: number): string => `${year}-in-trees`,
  treesMet: (count: number): string => (count === 1 ? 'tree met' : 'trees met'),
  newTrees: 'new this year',
  visits: (count: number): string => (count === 1 ? 'visit' : 'visits'),
  visitCount: (count: number): string => formatCount(count, 'visit'),
  monthStrip: 'Month by month',
  mostVisited: 'Most visited',
  inEverySeason: (visitCount: string): string => `${visitCount}, in every season`,
  allTrees: 'Every tree you met',
  newBadge: 'New',
  emptyTitle: 'No visits in this year',
  emptyMessage: 'Revisit a tree, or import photos from that year, and it will show here.',
  import: 'Import photos',
  showYear: (year: number): string => `See ${year}`,
};
