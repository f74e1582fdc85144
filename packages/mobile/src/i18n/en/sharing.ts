export const sharing = {
  title: 'Report road',
  unnamedRoad: 'Unnamed road',
  problem: 'What is wrong with this road?',
  type: {
    too_narrow: 'Too narrow',
    blocked: 'Blocked',
    bad_surface: 'Bad surface',
    other: 'Other',
  },
  note: 'Note (optional)',
  notePlaceholder: 'What should other drivers know?',
  noteTooLong: 'Shorten the note to {{max}} characters.',
  anonymous: 'Anonymous. Sent only when sharing is on.',
  send: 'Send report',
  thanks: 'Thanks for your report',
  queuedOffline: 'Report saved. We’ll send it when you’re online.',
  prompt: {
    title: 'Turn on sharing?',
    text: 'Reports are sent only when sharing is on. Your reports and trip times then carry a random ID. <b>Your routes and destinations never do.</b> You can turn it off in Settings.',
    confirm: 'Turn on and send',
    cancel: 'Not now',
  },
} as const;
