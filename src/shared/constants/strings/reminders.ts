export const reminderStrings = {
  channelName: 'Tree reminders',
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
