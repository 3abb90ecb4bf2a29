import { formatCount, formatNumber } from '../../utils/formatNumber';

export const visitStrings = {
  unknownAuthor: 'A keeper',
  treeGone: 'This tree is no longer in your diary.',
  estimated: 'Estimated',
  openPhoto: (date: string, position: number, count: number): string =>
    count === 1 ? `Open photo from ${date}` : `Open photo ${position} of ${count} from ${date}`,
  morePhotos: (count: number): string => `+${formatNumber(count)}`,
  menu: {
    open: (date: string): string => `Options for the visit on ${date}`,
    edit: 'Edit date and note',
    move: 'Move to another tree',
    deletePhoto: 'Delete this photo',
    deleteVisit: 'Delete visit',
  },
  deleteVisit: {
    title: 'Delete this visit?',
    message: (photoCount: number): string =>
      `Its note and ${formatCount(photoCount, 'photo')} stay in Recently deleted for 30 days.`,
    otherAuthor: (name: string): string => `${name} added it, and will no longer see it here.`,
    done: 'Visit deleted',
  },
  deletePhoto: {
    title: 'Delete this photo?',
    message: 'The visit keeps its note and its other photos.',
    confirm: 'Delete photo',
    done: 'Photo deleted',
  },
  viewer: {
    position: (position: number, count: number): string =>
      `${formatNumber(position)} of ${formatNumber(count)}`,
    photo: (treeName: string, date: string): string => `${treeName} on ${date}`,
  },
  edit: {
    title: 'Edit visit',
    date: 'Date',
    time: 'Time',
    estimatedHint: 'This photo had no date of its own, so Leafback used the date of its file.',
    note: 'Note',
    notePlaceholder: 'What did you notice?',
    notAuthorTitle: 'This is someone else’s visit',
    notAuthorMessage: 'Only the person who added a visit can change it.',
  },
  move: {
    title: 'Move visit',
    hint: 'Choose the tree that this visit belongs to.',
    emptyTitle: 'No other tree yet',
    emptyMessage: 'Add another tree first, then move this visit to it.',
    done: (treeName: string): string => `Moved to ${treeName}`,
  },
  missing: {
    title: 'This visit isn’t here',
    message: 'It may have been deleted, or it is not in this diary.',
  },
  goBack: 'Go back',
  rings: {
    yearCount: (count: number): string => formatCount(count, 'year'),
    visitCount: (count: number): string => formatCount(count, 'visit'),
    legend: 'One ring a year, one dot a visit.',
    everyMonth: 'You have seen it in every month.',
    oneMonthUnseen: (month: string): string => `You have never seen it in ${month}.`,
    seasonUnseen: (season: string): string => `You have not seen it in ${season} yet.`,
    monthsSeen: (count: number): string => `You have seen it in ${count} months of the 12.`,
    seasons: { winter: 'winter', spring: 'spring', summer: 'summer', autumn: 'autumn' },
  },
};
