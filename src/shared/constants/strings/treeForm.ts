export const treeFormStrings = {
  errors: {
    nameMissing: 'Give this tree a name.',
    locationMissing: 'Drop a pin where the tree stands.',
    personNameMissing: 'Enter the person’s name.',
    yearInvalid: 'Enter a year with four digits.',
    diedBeforeBorn: 'This is before the date of birth.',
  },
} as const;
