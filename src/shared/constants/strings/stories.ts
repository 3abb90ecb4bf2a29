import { formatCount } from '../../utils/formatNumber';

export const storyStrings = {
  share: {
    title: 'Privacy and sharing',
    menuItem: 'Privacy',
    previewTitle: 'What others would see',
    liveTitle: 'What others see',
    previewSummary: (visitCount: number, names: string[]): string =>
      visitCount === 0
        ? 'No visits to show yet'
        : `${formatCount(visitCount, 'visit')} with dates and notes, by ${names.join(', ')}`,
    previewMemorial: (personName: string): string => `In memory of ${personName}`,
    hiddenVisits: (count: number): string =>
      `Left out: ${formatCount(count, 'visit')} by people who keep theirs off the story.`,
    openStory: 'Open the story',
    audience: 'Who can see it',
    private: 'Private',
    privateDescription: 'Only you and the people you invite.',
    public: 'Public story',
    publicDescription: 'Anyone with the link, and your followers.',
    location: 'Location',
    approximate: 'Approximate',
    exact: 'Exact',
    approximateDescription: 'Others see a 1.5 km circle and no place name.',
    exactDescription: 'Others see the exact spot and its place name.',
    publish: 'Publish story',
    publishTitle: 'Publish this story?',
    publishMessage:
      'Anyone with the link will see its photos, dates and notes, and who added them. It also reaches the followers of everyone it credits. You can make it private again at any time.',
    publishConfirm: 'Publish',
    exactTitle: 'Show the exact spot?',
    exactMessage:
      'Anyone with the link will be able to find this tree. Keep it approximate if it stands at a home.',
    exactConfirm: 'Show exact spot',
    shareLink: 'Share the link',
    signIn: 'Sign in to publish',
    signInAgain: 'Sign in again',
    saving: 'Saving your change…',
    pending:
      'Your change is waiting to reach Leafback. Until it does, others see what they saw before.',
    waitingPhotos: (count: number): string =>
      `${formatCount(count, 'photo')} will appear in the story once backed up.`,
    withheld: 'This story isn’t being shown to others. It may have been taken down after a report.',
    keeperPublic: 'This tree is a public story. Only its owner can change that.',
    keeperPrivateTitle: 'This tree is private',
    keeperPrivateMessage:
      'Only the people who keep it can see it, and only its owner can publish it.',
    backToTree: 'Back to the tree',
  },
  story: {
    title: 'Story',
    like: 'Like',
    likeLabel: (isLiked: boolean, count: number): string =>
      `${isLiked ? 'Liked' : 'Like'}, ${formatCount(count, 'like')}`,
    followTree: 'Follow tree',
    credits: 'Kept by',
    creditDetails: (isOwner: boolean, visitCount: number): string =>
      `${isOwner ? 'Owner · ' : ''}${formatCount(visitCount, 'visit')}`,
    location: 'Where it stands',
    approximateLocation: (radius: string): string =>
      `Somewhere in this circle, which has a radius of ${radius}.`,
    exactLocation: 'The owner shows its exact spot.',
    compare: 'Compare',
    compareRange: (thenDate: string, nowDate: string): string => `${thenDate} – ${nowDate}`,
    tooFewTitle: 'Nothing to compare yet',
    tooFewMessage: 'This story needs two visits first.',
    noVisitsTitle: 'No visits to show yet',
    noVisitsMessage: 'Follow this tree to see its photos when they arrive.',
    openInDiary: 'Open in my diary',
    openStory: 'Open the story',
    notFoundTitle: 'Story not found',
    notFoundMessage: 'It may be private or deleted, or the link may be incomplete.',
    photoNotFoundTitle: 'Photo not found',
  },
  person: {
    follow: 'Follow',
    following: 'Following',
    storyCount: (count: number, hasMore: boolean): string =>
      hasMore
        ? `More than ${count} public stories`
        : formatCount(count, 'public story', 'public stories'),
    memorial: 'Memorial',
    menu: (name: string): string => `Options for ${name}`,
    notFoundTitle: 'No public stories',
    notFoundMessage: 'This person has nothing to show you at the moment.',
  },
  feed: {
    title: 'Following',
    subtitle: 'New visits to trees and people you follow',
    manage: 'Manage following',
    openPerson: (name: string): string => `Stories by ${name}`,
    byline: (name: string, date: string): string => `${name} · ${date}`,
    offline: 'You’re offline. This is your feed as it last loaded.',
    stale: 'Your feed couldn’t be updated. This is how it last loaded.',
    expired: 'Sign in again to see new visits.',
    signIn: 'Sign in',
    signedOutTitle: 'Watch other trees grow',
    signedOutMessage:
      'Sign in to follow the trees and people whose stories are shared with you. Their new visits arrive here.',
    emptyTitle: 'No visits yet',
    emptyMessage:
      'When someone sends you a story link, open it and follow the tree or its keepers. Their visits arrive here.',
    shareOwn: 'Share one of my trees',
    end: 'You’re all caught up',
  },
  follows: {
    title: 'Following',
    tabs: 'Lists',
    trees: 'Trees',
    people: 'People',
    blocked: 'Blocked',
    unblock: 'Unblock',
    unblockLabel: (name: string): string => `Unblock ${name}`,
    unblocked: (name: string): string => `${name} is unblocked`,
    noTreesTitle: 'You follow no trees',
    noTreesMessage: 'Open a story link and tap Follow tree.',
    noPeopleTitle: 'You follow no one',
    noPeopleMessage: 'Follow people from the credits of a story.',
    noBlocksTitle: 'No one is blocked',
    noBlocksMessage: 'You can block someone from their page or from one of their visits.',
  },
  moderation: {
    report: {
      story: 'Report this story',
      visit: 'Report this visit',
      person: 'Report this person',
    },
    reason: 'What is wrong?',
    reasons: {
      inappropriate: 'Offensive or explicit content',
      harassment: 'Harassment or hate',
      privacy: 'It exposes someone’s private life',
      spam: 'Spam or advertising',
      other: 'Something else',
    },
    reasonRequired: 'Choose a reason.',
    note: 'Details (optional)',
    noteHint: 'They aren’t told who reported them.',
    send: 'Send report',
    sent: 'Thank you. Your report has been sent.',
    block: (name: string): string => `Block ${name}`,
    blockTitle: (name: string): string => `Block ${name}?`,
    blockMessage:
      'While signed in, neither of you will see the other’s public stories or visits, and you stop following each other. Trees you keep together don’t change. You can unblock them under Following.',
    blockConfirm: 'Block',
    blocked: (name: string): string => `${name} is blocked`,
  },
  signInPrompt: {
    title: 'Sign in to continue',
    message: 'Liking, following and reporting need an account. You’ll come straight back here.',
    confirm: 'Sign in',
    cancel: 'Not now',
  },
  offlineMessage: 'This will load as soon as you’re connected again.',
  moreFailed: 'The rest didn’t load.',
  goToTrees: 'Go to my trees',
};
