import { formatCount, formatNumber } from '../../utils/formatNumber';

export const treeStrings = {
  due: { laterToday: 'Due later today', dueToday: 'Due today', overdue: 'Due' },
  noVisits: 'No visits yet',
  list: {
    title: 'Trees',
    subtitle: (treeCount: number, dueCount: number): string =>
      formatCount(treeCount, 'tree') +
      (dueCount > 0 ? ` · ${formatNumber(dueCount)} due a visit` : ''),
    add: 'Add a tree',
    import: 'Import photos',
    sortBy: 'Sort by',
    sortOrders: { dueDate: 'Due date', lastVisit: 'Last visit', name: 'Name' },
    lastVisit: (date: string): string => `last visit ${date}`,
    emptyTitle: 'No trees yet',
    emptyMessage: 'Start with one you pass every day, or bring in photos you already have.',
  },
  draft: {
    newTree: 'Your new tree isn’t saved yet.',
    revisit: (treeName: string): string => `Your visit to ${treeName} isn’t saved yet.`,
    finish: 'Finish',
  },
  page: {
    openCover: 'Open the latest photo',
    near: (town: string): string => `near ${town}`,
    privacy: { private: 'Private', public: 'Public' },
    inMemoryOf: 'In memory of',
    born: (date: string): string => `Born ${date}`,
    died: (date: string): string => `Died ${date}`,
    revisit: 'Revisit',
    takePhoto: 'Take a photo',
    import: 'Import photos',
    noVisitsMessage:
      'Take a photo, or import some you already have, to start this tree’s timeline.',
    needsVisitsTitle: (action: string, count: number): string =>
      `${action} needs ${formatCount(count, 'visit')}`,
    needsVisitsMessage: (missingCount: number): string =>
      `Add ${formatCount(missingCount, 'more visit')}. Photos you took on other days count too.`,
    menu: 'Tree options',
    edit: 'Edit',
    movePin: 'Move pin',
    delete: 'Delete tree',
  },
  delete: {
    title: 'Delete this tree?',
    message: (visitCount: number): string =>
      `The tree and its ${formatCount(visitCount, 'visit')} stay in Recently deleted for 30 days. After that they are gone for good.`,
    otherAuthors: (count: number): string =>
      `${formatCount(count, 'visit was', 'visits were')} added by other people. They will lose this tree too.`,
    nameLabel: 'Type the tree’s name to confirm',
    done: 'Tree deleted',
  },
  missing: {
    title: 'This tree isn’t here',
    message: 'It may have been deleted, or it is not in this diary.',
    action: 'See your trees',
  },
  notOwner: {
    title: 'Only the owner can change this',
    message: 'You keep this tree with them, so you can add visits and edit your own.',
    action: 'Back to the tree',
  },
};
