import { formatCount } from '../../utils/formatNumber';

const countPhotos = (count: number): string => formatCount(count, 'photo');

export const syncStrings = {
  backup: {
    signedOut: 'Sign in again to back up',
    offline: 'Offline. Backup continues when you’re back',
    unreachable: 'Can’t reach Leafback. Trying again soon',
    diskFull: 'This phone is out of storage',
    unexpected: 'Backup stopped. Trying again soon',
    starting: 'Checking your backup',
    waitingForWifi: (count: number): string => `${countPhotos(count)} waiting for Wi-Fi`,
    uploading: (count: number): string => `Backing up ${countPhotos(count)}`,
    pushing: 'Backing up changes',
    downloading: (count: number): string => `Bringing ${countPhotos(count)} to this phone`,
    unsendable: (count: number): string => `${countPhotos(count)} can’t be backed up`,
    complete: 'Everything is backed up',
    lastSynced: (time: string): string => `Synced ${time}`,
  },
  upload: {
    pending: 'Waiting to back up',
    uploading: 'Backing up',
    done: 'Backed up',
    retrying: 'Backup failed. Trying again soon',
    unsendable: 'This photo can’t be backed up',
    elsewhere: 'The photo is still on the phone that took it',
  },
  signInAgain: {
    message: 'Sign in again to keep backing up. Your diary is safe on this phone.',
    action: 'Sign in',
  },
  restoring: {
    records: 'Bringing your diary to this phone…',
    waiting: 'Your diary will arrive when Leafback can be reached.',
  },
  detached: {
    banner: (treeName: string, visitCount: number): string =>
      `You can no longer add to “${treeName}”. This phone still has ${formatCount(visitCount, 'visit')} of yours.`,
    review: 'Review',
    title: 'Keep your visits?',
    message: (treeName: string, visitCount: number): string =>
      `“${treeName}” can’t take your visits, usually because it was deleted or you are no longer a keeper. You can keep your ${formatCount(visitCount, 'visit')} as a private tree of your own.`,
    keep: 'Keep as my own tree',
    discard: 'Discard',
    discardTitle: 'Discard your visits?',
    discardMessage: 'Their photos and notes will be deleted from this phone. This can’t be undone.',
    confirmDiscard: 'Discard for good',
  },
  rejected: {
    banner: (treeName: string): string => `A change to “${treeName}” couldn’t be saved.`,
    view: 'View',
    title: 'This wasn’t saved',
    message: 'The tree or visit was deleted, or you can no longer edit it. Here is what you wrote.',
    copy: 'Copy text',
    copied: 'Copied',
  },
  treeRegained: 'This tree is back in your diary.',
  photosNotDownloaded: (count: number): string =>
    `${countPhotos(count)} still ${count === 1 ? 'has' : 'have'} to be downloaded. Go online and try again.`,
};
