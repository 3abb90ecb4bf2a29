export const syncStrings = {
  treeRegained: 'This tree is back in your diary.',
  photosNotDownloaded: (count: number): string =>
    count === 1
      ? '1 photo isn’t on this phone yet. Go online and try again.'
      : `${count} photos aren’t on this phone yet. Go online and try again.`,
};
