import { formatCount, formatNumber } from '../../utils/formatNumber';

export const timelapseStrings = {
  title: 'Timelapse',
  summary: (visitCount: number, seconds: number): string =>
    `${formatCount(visitCount, 'visit')} · ${formatNumber(seconds)} s`,
  seconds: (seconds: number): string => `${formatNumber(seconds)} s`,
  preview: 'Preview of the timelapse',
  play: 'Play preview',
  pause: 'Pause preview',
  selectAll: 'Select all',
  selectNone: 'Clear',
  visitLabel: (date: string, isFlagged: boolean): string =>
    isFlagged ? `${date}, not lined up` : date,
  notLinedUp: (count: number): string =>
    count === 1
      ? '1 photo isn’t lined up, so it will jump.'
      : `${formatNumber(count)} photos aren’t lined up, so they will jump.`,
  liningUp: (count: number): string => `Lining up ${formatCount(count, 'photo')}…`,
  leaveOut: 'Leave out',
  frameDuration: 'Each photo',
  crossfade: 'Crossfade',
  showDates: 'Show dates',
  make: 'Make timelapse',
  progressLabel: 'Timelapse progress',
  downloading: (done: number, total: number): string =>
    `Downloading photos: ${formatNumber(done)} of ${formatNumber(total)}`,
  encoding: (done: number, total: number): string =>
    `Making your video: ${formatNumber(done)} of ${formatNumber(total)}`,
  keepOpen: 'Keep Leafback open until it’s done.',
  cancelled: 'Timelapse cancelled. Nothing was saved.',
  video: 'Timelapse video',
  noLocation: 'The video carries no location.',
  shareVideo: 'Share video',
  editAgain: 'Make changes',
  tooFewVisits: {
    title: 'A timelapse needs 3 visits',
    message: 'Come back to this tree a few times, and watch it change with the seasons.',
    action: 'Revisit',
  },
  errors: {
    tooFew: (minCount: number): string => `Choose at least ${minCount} visits.`,
    tooMany: (maxCount: number): string =>
      `A timelapse holds up to ${maxCount} visits. Choose fewer.`,
    lowStorage:
      'This phone has less than 200 MB of free storage. Free up some space to make a timelapse.',
    notDownloaded: (count: number): string =>
      `${formatCount(count, 'photo')} couldn’t be downloaded to this phone. Check your connection, or leave those visits out.`,
    unreadable: (date: string): string =>
      `The photo from ${date} can’t be read. Leave that visit out and try again.`,
    unsupported:
      'This phone can’t make videos yet. It needs iOS 16.4 or later, or an up-to-date Android System WebView.',
    interrupted: 'The video was interrupted. Try again, and keep Leafback open until it’s done.',
  },
};
