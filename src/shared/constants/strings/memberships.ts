import { formatCount } from '../../utils/formatNumber';

export const membershipStrings = {
  action: 'Invite',
  invite: {
    title: 'Invite keepers',
    message:
      'Keepers add their own visits, credited to them. Only you can change the tree’s name, story, place and privacy.',
    noLink: 'One link works for the whole family, for 14 days.',
    linkNotice: 'Anyone with this link can join, and will see where the tree stands.',
    create: 'Create invite link',
    createAnother: 'Create another link',
    share: 'Share link',
    shareTitle: (treeName: string): string => `Keep ${treeName} with me on Leafback`,
    signIn: 'Sign in to invite',
    guest: 'Inviting needs an account, so that everyone’s visits reach each other.',
    offline: 'You’re offline. Links and keepers can be changed once you’re back online.',
    notRefreshed: 'These links may be out of date.',
  },
  links: {
    title: 'Open links',
    expires: (date: string): string => `Expires ${date}`,
    created: (date: string, time: string): string => `Made ${date}, ${time}`,
    createdElsewhere: (date: string): string => `Made ${date} on another device`,
    revoke: 'Revoke',
    revokeTitle: 'Revoke this link?',
    revokeMessage: 'Nobody else can join with it. People who have already joined stay.',
    revokeConfirm: 'Revoke link',
    revoked: 'Link revoked',
  },
  members: {
    title: 'Keepers',
    count: (count: number): string => formatCount(count, 'person', 'people'),
    you: (name: string): string => `${name} (you)`,
    roles: { owner: 'Owner', keeper: 'Keeper' },
    detail: (role: string, visitCount: number): string =>
      `${role} · ${visitCount === 0 ? 'No visits yet' : formatCount(visitCount, 'visit')}`,
    keeperMessage: (ownerName: string): string =>
      `You can add visits and edit your own. ${ownerName} looks after the tree’s name, story, place and privacy.`,
    offline: 'You’re offline. You can leave this tree once you’re back online.',
    keptWithOne: (name: string): string => `Kept by you and ${name}`,
    keptWithTwo: (first: string, second: string): string => `Kept by you, ${first} and ${second}`,
    keptWithMany: (name: string, count: number): string =>
      `Kept by you, ${name} and ${formatCount(count, 'other')}`,
  },
  optOut: {
    label: 'Hide my visits from the public',
    publicTree: 'This tree is a public story. Its keepers always see your visits.',
    privateTree: 'This tree is private. This applies if it ever becomes a public story.',
    queued: 'Saved on this phone. It takes effect once you’re back online.',
  },
  formerTrees: {
    title: 'Trees you no longer keep',
    label: (treeName: string | null): string =>
      `Hide my visits to ${treeName === null ? 'a private tree' : `“${treeName}”`}`,
    detail: (visitCount: number, date: string): string =>
      `${formatCount(visitCount, 'visit')} · Kept until ${date}`,
    footnote:
      'Your visits stay with the tree’s keepers. Hidden ones never show in its public story.',
    offline: 'You’re offline. You can change this once you’re back online.',
  },
  removal: {
    action: 'Remove from tree',
    title: (name: string): string => `Remove ${name}?`,
    message:
      'They lose access to this tree. Their visits stay, credited to them. Your open links are revoked, so that they can’t rejoin.',
    confirm: 'Remove',
    done: (name: string): string => `${name} was removed`,
  },
  leave: {
    action: 'Leave tree',
    title: 'Leave this tree?',
    message:
      'Your visits stay in its timeline, credited to you, and you can keep a copy of them. To come back, you’ll need an invite.',
    waitingPhotos: (count: number): string =>
      `${formatCount(count, 'photo')} of yours ${count === 1 ? 'isn’t' : 'aren’t'} backed up yet, and won’t reach the others if you leave now.`,
    confirm: 'Leave',
    done: 'You left the tree',
  },
  transfer: {
    action: 'Make owner',
    title: (name: string): string => `Make ${name} the owner?`,
    message:
      'They will control the tree’s name, story, place and privacy. You stay on as a keeper, and your open links are revoked. Only they can hand it back.',
    confirm: 'Hand over',
    done: (name: string): string => `${name} now owns this tree`,
    screenTitle: 'Hand over',
    screenMessage: 'Choose who looks after this tree from now on.',
    notOwnerTitle: (name: string): string => `${name} owns this tree`,
    notOwnerMessage: 'You are one of its keepers.',
    noKeepersTitle: 'No keepers yet',
    noKeepersMessage: 'A tree can be handed to someone who has joined it.',
    offer: 'Hand it to a keeper instead',
    accountTitle: 'Hand over shared trees first',
    accountDetail: (keeperCount: number): string =>
      `${formatCount(keeperCount, 'keeper')} would lose it`,
    accountFootnote:
      'A tree that you hand over stays with its keepers. Your own visits are still removed from it.',
  },
  join: {
    title: 'Invite',
    invitedBy: (name: string): string => `${name} invites you to keep`,
    memorial: 'A memorial tree',
    message: 'Add your own visits and photos, credited to you, and see everyone else’s.',
    expires: (date: string): string => `This invite expires on ${date}.`,
    signIn: 'Sign in to join',
    accept: 'Join this tree',
    done: 'You’re now a keeper of this tree',
    alreadyMember: 'You already keep this tree',
    open: 'Open tree',
    invalidTitle: 'This invite is no longer valid.',
    invalidMessage: 'It has expired or was revoked. Ask the tree’s owner for a new link.',
    invalidAction: 'Go to my diary',
    offlineMessage: 'The invite opens here as soon as you’re back online.',
    offline: 'You’re offline. You can join once you’re back online.',
  },
};
