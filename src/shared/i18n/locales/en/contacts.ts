export default {
  pick: 'Choose from contacts',
  choosePhone: 'Which number is on WhatsApp?',
  labels: { mobile: 'Mobile', home: 'Home', work: 'Work', other: 'Other' },
  notices: {
    failed: 'Could not read the contact. Try again, or type the details below.',
    noPhone: 'This contact has no phone number. You can type one below.',
  },
} as const;
