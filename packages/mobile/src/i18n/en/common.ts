export const common = {
  appName: 'Largo',
  tagline: 'Roads that fit your car',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  tryAgain: 'Try again',
  sampleData: 'Sample roads, not for driving',
  band: { good: 'Good', fair: 'Fair', tight: 'Tight', unknown: 'No data' },
  score: 'Comfort score {{score}} out of 100',
  guessedScore: 'Comfort score {{score}} out of 100, a guess',
  limitSign: {
    width: 'Width limit {{figure}} metres',
    height: 'Height limit {{figure}} metres',
    weight: 'Weight limit {{figure}} tonnes',
  },
  discard: {
    title: 'Discard your changes?',
    text: 'What you typed hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  saveFailed: 'Couldn’t save on this phone. Check your free storage.',
  storageError: {
    title: 'Can’t open your saved data',
    text: 'Check that your phone has free storage, then try again.',
  },
  crash: {
    title: 'Something went wrong',
    text: 'Your vehicles and places are safe. Try again to get back to the map.',
  },
} as const;
