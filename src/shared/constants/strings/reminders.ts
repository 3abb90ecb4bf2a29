export const reminderStrings = {
  channelName: 'Tree reminders',
  title: 'Reminders',
  summary: (date: string): string => `Next on ${date}`,
  summaryOff: 'Notifications are off',
  footnote: 'Muting applies to this phone only.',
  kinds: { interval: 'Visit reminder', remembrance: 'Remembrance day' },
  next: (date: string, time: string): string => `Next on ${date} at ${time}`,
  muted: 'Muted',
  addToCalendar: 'Add to calendar',
  addToCalendarDescription: 'A yearly event, in case you don’t open Leafback for months',
  notificationsOff: 'Notifications are off, so Leafback can’t remind you.',
  turnOn: 'Turn on',
  alert: {
    dueTitle: (treeName: string): string => `${treeName} is due a visit`,
    dueBody: 'Take a new photo from the same spot.',
    sharedDueTitle: (treeCount: number): string => `${treeCount} trees are due a visit`,
    sharedDueBody: (treeNames: string[], otherCount: number): string =>
      otherCount > 0 ? `${treeNames.join(', ')} and ${otherCount} more` : treeNames.join(', '),
    remembranceTitle: (personName: string): string => `Remembering ${personName}`,
    remembranceBody: (treeName: string): string => `Add this year’s photo of ${treeName}.`,
  },
};
