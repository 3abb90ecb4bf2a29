import { formatCount } from '../../utils/formatNumber';

export const treeMapStrings = {
  search: 'Search your trees',
  settings: 'Settings',
  addTree: 'Add tree',
  openTree: (name: string): string => `Open ${name}`,
  revisitTree: (name: string): string => `Revisit ${name}`,
  visitCount: (count: number): string => formatCount(count, 'visit'),
  treesHere: (count: number): string => `${formatCount(count, 'tree')} here`,
  emptyTitle: 'Start with one tree',
  emptyMessage: 'Photograph one you pass every day, or import photos you already have.',
};
