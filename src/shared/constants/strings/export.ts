import { BYTES_PER_MEGABYTE } from '@/shared/constants/units';
import { formatCount, formatNumber } from '@/shared/utils/formatNumber';

type Counts = Record<'treeCount' | 'visitCount' | 'photoCount', number>;

function countPhotos(count: number): string {
  return formatCount(count, 'photo');
}

function describeContents(counts: Counts): string {
  return `${formatCount(counts.treeCount, 'tree')} · ${formatCount(counts.visitCount, 'visit')} · ${countPhotos(counts.photoCount)}`;
}

export const exportStrings = {
  settingsGroup: 'Your data',
  progressCount: (doneCount: number, totalCount: number): string =>
    `${formatNumber(doneCount)} of ${countPhotos(totalCount)}`,
  steps: {
    preparing: 'Getting ready',
    downloading: 'Fetching from your backup',
    exporting: 'Saving to your gallery',
    archiving: 'Making your archive',
    restoring: 'Restoring your diary',
  },
  oneMoment: 'One moment…',
  keepOpen: 'Keep Leafback open until it’s done.',
  describeContents,
  lowStorage: (requiredByteCount: number): string =>
    `This phone is low on storage. Leafback needs ${formatNumber(Math.ceil(requiredByteCount / BYTES_PER_MEGABYTE))} MB free for this. Make some room, then try again.`,
  notDownloaded: (count: number): string =>
    `${countPhotos(count)} couldn’t be fetched from your backup. Check that you’re online and signed in, then try again.`,
  unavailable: (count: number): string =>
    `${countPhotos(count)} can’t be found on this phone or in your backup.`,
  continueWithout: 'Leave out',
  skipped: (count: number): string => `Left out: ${countPhotos(count)} that couldn’t be read.`,

  gallery: {
    title: 'Export photos',
    heading: (count: number): string => countPhotos(count),
    fromTree: (name: string): string => `of ${name}`,
    fromTrees: (count: number): string => `from ${formatCount(count, 'tree')}`,
    date: 'The day of the visit',
    dateDescription: 'Your gallery files each photo under its date.',
    place: 'The tree’s exact spot',
    placeDescription: 'Anyone you send a photo to can see it.',
    quality: 'Full quality',
    qualityDescription: 'The originals stay in your diary.',
    start: 'Export to gallery',
    emptyTitle: 'No photos to export',
    emptyMessage: 'Photos from your visits can be copied to your gallery from here.',
    addTree: 'Add a tree',
    permissionDenied: 'Leafback isn’t allowed to add photos to your gallery.',
    doneTitle: (count: number): string => `${countPhotos(count)} exported`,
    doneMessage: 'Find them in your gallery, by date.',
    cancelledTitle: 'Export stopped',
    savedSoFar: (count: number): string => `${countPhotos(count)} reached your gallery.`,
  },

  archive: {
    title: 'Diary archive',
    heading: 'Your whole diary in one file',
    contents: 'Everything you’ve kept',
    contentsDescription: 'Every photo, note, place and memorial.',
    format: 'Opens anywhere',
    formatDescription: 'An ordinary ZIP, with a folder for each tree.',
    restoring: 'Safe to restore',
    restoringDescription: 'It only adds what this diary is missing.',
    emptyDiary: 'Nothing to save yet',
    save: 'Save archive',
    restore: 'Restore an archive',
    savedTitle: 'Your archive is ready',
    savedMessage: 'Keep it somewhere other than this phone. Anyone who has the file can read it.',
    shareAgain: 'Save or send again',
    restoredTitle: 'Diary restored',
    added: (counts: Counts): string => `Added ${describeContents(counts)}`,
    showTrees: 'See my trees',
    nothingNewTitle: 'Nothing to add',
    nothingNewMessage: 'Your diary already has everything in this archive.',
    problems: {
      foreign: 'That file isn’t a Leafback archive.',
      damaged: 'That archive is damaged or incomplete. Try another copy.',
      newer: 'That archive comes from a newer Leafback. Update the app, then try again.',
      unsafePath: 'That archive points to files outside its photo folder, so it wasn’t opened.',
      encrypted: 'That archive has a password. Zip it again without one.',
    },
    faultLocation: (location: string): string => `The fault is in ${location}.`,
    unchanged: 'Your diary is unchanged.',
  },

  deleted: {
    title: 'Recently deleted',
    explanation: (days: number): string =>
      `Trees, visits and photos stay here for ${days} days, then they’re gone for good.`,
    emptyTitle: 'Nothing deleted',
    kinds: { tree: 'Whole tree', visit: 'Visit', photo: 'Photo' },
    daysLeft: (days: number): string => (days <= 1 ? 'Last day' : `${days} days left`),
    restore: 'Restore',
    restoreItem: (name: string, description: string): string => `Restore ${name}, ${description}`,
    restored: { tree: 'Tree restored', visit: 'Visit restored', photo: 'Photo restored' },
    view: 'View',
    gone: 'That can’t be restored any more.',
  },
};
