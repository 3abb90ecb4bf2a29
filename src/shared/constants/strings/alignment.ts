export const alignmentStrings = {
  title: 'Line up',
  menuAction: 'Line up photo',
  hint: (date: string): string => `Drag, pinch and turn the ${date} photo until it fits.`,
  showReference: (date: string): string => `Show ${date}`,
  canvasLabel: 'The photo, under a faint copy of another visit',
  reset: 'Reset',
  resetDone: 'This photo will line up automatically again.',
  nudges: {
    left: 'Move left',
    up: 'Move up',
    down: 'Move down',
    right: 'Move right',
    rotateLeft: 'Turn anticlockwise',
    rotateRight: 'Turn clockwise',
    smaller: 'Make smaller',
    larger: 'Make larger',
  },
  unavailable: {
    missing: { title: 'This visit isn’t here', message: 'It may have been deleted or moved.' },
    forbidden: {
      title: 'This is someone else’s photo',
      message: 'Only the person who added it and the tree’s owner can line it up.',
    },
    noReference: {
      title: 'Nothing to line up with yet',
      message: 'Revisit this tree, and the two photos will line up by themselves.',
    },
  },
};
