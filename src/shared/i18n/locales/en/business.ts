export default {
  name: 'Business name',
  currency: 'Currency',
  timeZone: 'Time zone',
  memberName: 'Member’s name',
  memberNameHint: 'Shown on every entry that this member records.',
  displayName: 'Your name',
  displayNameHint: 'Shown beside every entry you record.',
  setup: {
    title: 'Set up your business',
    message: 'You can change all of this later in Settings.',
    submit: 'Open my ledger',
    join: 'Join an existing business',
  },
} as const;
