import { formatCount } from '../../utils/formatNumber';

export const accountStrings = {
  signIn: {
    title: 'Sign in',
    email: {
      title: 'Keep your trees safe',
      message:
        'An account backs up your diary, brings it to a new phone and lets you share a tree. There is no password: we email you a code.',
      label: 'Email',
      invalid: 'Enter an email address, like name@example.com.',
      submit: 'Email me a code',
      offline: 'You’re offline. Signing in needs a connection; your diary works without one.',
    },
    code: {
      title: 'Check your email',
      message: (email: string): string =>
        `We sent a 6-digit code to ${email}. It works for 10 minutes.`,
      label: 'Code',
      invalid: 'Enter the 6 digits from the email.',
      submit: 'Sign in',
      resend: 'Send a new code',
      resendIn: (seconds: number): string => `Send a new code in ${seconds} s`,
      resent: 'A new code is on its way.',
    },
    name: {
      title: 'What should we call you?',
      message: 'People see this name beside the visits you add to a shared tree or a public story.',
      label: 'Your name',
      required: 'Enter a name.',
      submit: 'Continue',
    },
    merge: {
      title: 'Bring your trees along?',
      message: (treeCount: number, email: string): string =>
        `This phone has ${formatCount(treeCount, 'tree')} from before you signed in. Add them to ${email} to back them up. They stay private.`,
      accept: 'Add to my account',
      decline: 'Keep them separate',
      declineHint: 'Separate trees stay on this phone, and show while you’re signed out.',
    },
  },
  merging: 'Adding your trees to your account…',
  mergeFailed: (reason: string): string => `Some trees aren’t in your account yet. ${reason}`,
  card: {
    guestTitle: 'Back up your diary',
    guestMessage: 'Your trees are only on this phone. Sign in to keep them safe and to share them.',
    signIn: 'Sign in',
    open: (name: string): string => `Account: ${name}`,
  },
  title: 'Account',
  profile: {
    title: 'Profile',
    name: 'Change name',
    addPhoto: 'Add a photo',
    changePhoto: 'Change photo',
    removePhoto: 'Remove photo',
  },
  backup: {
    title: 'Backup',
    wifiOnly: 'Wi-Fi only',
    wifiOnlyDescription: 'Full photos wait for Wi-Fi. Names and notes sync on any connection.',
    syncNow: 'Back up now',
    signInAgain: 'Sign in again',
  },
  leave: {
    title: 'This phone',
    allBackedUp: 'Everything is backed up.',
    notBackedUp(photoCount: number, changeCount: number): string {
      const photos = photoCount > 0 && formatCount(photoCount, 'photo');
      const changes = changeCount > 0 && formatCount(changeCount, 'change');
      return `Not backed up yet: ${[photos, changes].filter(Boolean).join(' and ')}.`;
    },
    signOut: {
      label: 'Sign out',
      title: 'Sign out?',
      consequence: 'Your diary stays on this phone, hidden until you sign in again.',
    },
    remove: {
      label: 'Remove from this phone',
      title: 'Remove your diary from this phone?',
      consequence:
        'You’ll be signed out. Your backup stays, but anything that isn’t backed up is lost for good.',
    },
  },
  deletion: {
    label: 'Delete account',
    message:
      'This permanently removes your account, with your trees, visits, photos, likes and follows, from Leafback’s servers. Visits that you added to other people’s trees go too.',
    keepDiary: 'Keep my diary on this phone',
    keepDiaryDescription: 'Your trees and photos stay here, without an account or a backup.',
    confirmTitle: 'Delete your account?',
    confirmKeeping: 'Your diary will stay on this phone only. This can’t be undone.',
    confirmErasing: 'Your diary will be deleted from this phone too. This can’t be undone.',
    confirm: 'Delete for good',
    done: 'Your account has been deleted.',
  },
};
