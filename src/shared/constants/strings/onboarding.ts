export const onboardingStrings = {
  headline: 'Meet a tree.\nKeep coming back.',
  privacy: 'Your trees are private unless you share them.',
  offline: 'Your diary stays on this phone and works without signal.',
  start: 'Start my diary',
  invited: 'You’ve been invited to keep a tree with someone.',
  openInvite: 'Continue to my invite',
  signIn: 'I already have an account',
  continue: 'Continue',
  skip: 'Not now',
  progress: (step: number, stepCount: number): string => `Step ${step} of ${stepCount}`,
  permissions: {
    camera: {
      title: 'Take the same photo, season after season',
      message:
        'With the camera, Leafback lays your last photo over the view, so each visit lines up with the one before.',
    },
    location: {
      title: 'Put each tree on your own map',
      message:
        'With your location, a new tree is pinned where you stand. Without it, you can drop the pin by hand.',
    },
    notifications: {
      title: 'Know when a tree is due a visit',
      message:
        'With notifications, you get the reminders and remembrance days that you set, and nothing else.',
    },
  },
};
