import { formatCount, formatNumber } from '../../utils/formatNumber';
import { MAX_IMPORT_PHOTOS } from '../limits';

function formatPhotoCount(count: number): string {
  return formatCount(count, 'photo');
}

function describeDuplicates(count: number): string {
  return `Skipped ${formatCount(count, 'duplicate')}.`;
}

export const importStrings = {
  title: 'Import',
  addPhotos: (count: number): string => `Add ${formatPhotoCount(count)}`,
  selectAll: 'Select all',
  deselectAll: 'Deselect all',
  photoLabel: (fileName: string, date: string): string => `${fileName}, ${date}`,
  library: {
    allPhotos: (count: number): string => `All ${formatPhotoCount(count)}`,
    continueWith: (count: number): string => `Continue with ${formatPhotoCount(count)}`,
    toggleMonth: (action: string, month: string): string => `${action} in ${month}`,
    jumpToYear: (year: string): string => `Go to ${year}`,
    tooMany: `One import takes up to ${formatNumber(MAX_IMPORT_PHOTOS)} photos. Add the rest afterwards.`,
    limited: 'Leafback can see only some of your photos.',
    changeSelection: 'Choose more',
    emptyTitle: 'No photos here yet',
    emptyMessage: 'Photos on this phone appear here, month by month.',
    requestTitle: 'Bring in your photos',
    requestMessage:
      'Leafback reads when and where each photo was taken, and sorts them into trees and visits. It copies only the ones you choose.',
    allowAccess: 'Allow access to photos',
    deniedTitle: 'Photo access is off',
    deniedMessage:
      'You can still pick photos yourself. They may come without their place, and then you drop the pin by hand.',
    useSystemPicker: 'Pick photos instead',
  },
  progress: {
    reading: 'Reading your photos',
    readingHint: 'Finding when and where each one was taken.',
    saving: 'Adding your photos',
    savingHint: 'Keep Leafback open. If you stop, the photos added so far stay.',
    preparing: 'Getting your photos ready',
    preparingHint: 'Next you’ll name the tree.',
    count: (done: number, total: number): string =>
      `${formatNumber(done)} of ${formatNumber(total)}`,
    stop: 'Stop',
  },
  review: {
    title: (treeCount: number): string =>
      treeCount === 0 ? 'Sort your photos' : `We found ${formatCount(treeCount, 'tree')}`,
    subtitle: (photoCount: number, duplicateCount: number): string =>
      `${formatPhotoCount(photoCount)}, grouped by where they were taken. ${duplicateCount > 0 ? describeDuplicates(duplicateCount) : ''}`.trim(),
    unnamed: 'Name this tree',
    noPlace: 'No place in these photos',
    noPlaceTitle: (count: number): string =>
      `${formatPhotoCount(count)} ${count === 1 ? 'has' : 'have'} no place`,
    noPlaceReason:
      'Location was off, or a photo picker or chat app removed it. One pin covers them all.',
    statuses: { new: 'New', existing: 'Existing', needsPin: 'Drop pin', leftOut: 'Left out' },
    statusLabel: (status: string, name: string): string => `${status}: options for ${name}`,
    visitCount: (count: number): string => formatCount(count, 'visit'),
    addsVisits: (count: number): string => `Adds ${formatCount(count, 'visit')}`,
    photoCount: formatPhotoCount,
    near: (town: string): string => `near ${town}`,
    datesEstimated: 'dates estimated',
    morePhotos: (count: number): string => `+${formatNumber(count)}`,
    openPhotos: (count: number, name: string): string =>
      `See ${formatPhotoCount(count)} of ${name}`,
    rename: 'Rename',
    nameLabel: 'Name',
    nextTree: 'Next tree',
    dropPin: 'Drop pin',
    dropPinHint: 'If they are all of one tree',
    movePin: 'Move pin',
    sendToTree: 'Send to another tree',
    split: 'Split or move photos',
    splitHint: 'If they are of several trees',
    leaveOut: 'Leave out',
    include: 'Add these after all',
    discardTitle: 'Go back to your photos?',
    discardMessage: 'Nothing has been added yet. The names and changes you made here will be lost.',
    discard: 'Go back',
    keepReviewing: 'Keep reviewing',
  },
  defaultName: (town: string | null): string => (town === null ? 'Tree' : `Tree near ${town}`),
  groupPhotos: {
    hint: 'Choose the photos that belong to another tree, or that you don’t want.',
    move: 'Move',
  },
  destination: {
    title: (count: number): string => `Send ${formatPhotoCount(count)} to`,
    newTree: 'A new tree',
    inImport: 'In this import',
    inDiary: 'In your diary',
    search: 'Find a tree',
    showMore: 'Show more trees',
    noMatch: 'No other tree was found.',
  },
  failures: {
    title: (count: number): string => `${formatCount(count, 'file')} couldn’t be added`,
    show: 'See which',
    more: (count: number): string => `and ${formatNumber(count)} more`,
  },
  result: {
    title: (count: number): string =>
      count === 0 ? 'Nothing was added' : `Added ${formatPhotoCount(count)}`,
    readyTitle: (count: number): string => `${formatPhotoCount(count)} ready`,
    trees: (count: number): string => `They went to ${formatCount(count, 'tree')}.`,
    duplicates: describeDuplicates,
    remaining: (count: number): string =>
      `${formatNumber(count)} still to go. Import the same photos again to finish; nothing is added twice.`,
    seeTrees: 'See your trees',
    seeTree: 'See the tree',
    nameTree: 'Name the tree',
    chooseMore: 'Choose more photos',
  },
};
