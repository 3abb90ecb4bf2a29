export const shellStrings = {
  tabs: { map: 'Map', trees: 'Trees', review: 'Review', following: 'Following' },
  launchFailedTitle: 'Your diary didn’t open',
  launchFailedMessage: 'Nothing has been deleted. Try again, or restart Leafback.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Everything you saved is still in your diary.',
  notFoundTitle: 'This link leads nowhere',
  notFoundMessage: 'It may be incomplete, or made for a newer version of Leafback.',
  goToDiary: 'Go to my diary',
};
