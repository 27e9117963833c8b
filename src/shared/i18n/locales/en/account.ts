export default {
  title: 'Profile',
  changeName: 'Change your name',
  ownerChangesName: 'Only the owner can change your name',
  offline: 'Your ways to sign in and your phones need a connection.',
  view: 'View',
  invitation: '{{business}} has invited you',
  methods: 'Ways to sign in',
  methodsHint: 'With a second way, a lost phone or a new number cannot lock you out.',
  providers: { email: 'Email', phone: 'WhatsApp', apple: 'Apple', google: 'Google' },
  linked: 'Linked',
  add: { email: 'Add an email address', phone: 'Add a WhatsApp number' },
  changes: {
    added: 'New way to sign in: {{method}}',
    removed: 'No longer a way to sign in: {{method}}',
  },
  removal: {
    title: 'Remove {{method}}',
    chooseRecipient: 'Where should the code go?',
    noRecipient:
      'This needs a code to an email address or WhatsApp number that was added at least 7 days ago.',
  },
  phones: {
    title: 'Signed-in phones',
    current: 'This phone',
    unnamed: 'Phone',
    dates: 'Signed in {{signedIn}} · Last used {{lastUsed}}',
    signOut: 'Sign out {{name}}',
    signOutMessage:
      'That phone loses access now, and erases its copy of the ledger when it next connects.',
  },
  leave: {
    title: 'Leave {{business}}',
    hint: 'After leaving, you can delete your account.',
    message:
      'You lose access to the ledger. Your name stays on your entries, and statement links that you sent stop working.',
    confirm: 'Leave',
    unsent:
      'Some of your changes have not reached the business. Send or dismiss them first, in Settings under Sync.',
  },
  safety: {
    title: 'Keep your books safe',
    action: 'Set up',
    signIn: 'Add a second way to sign in',
    backups: 'Turn on backups',
    backupsHint: 'An Excel copy of everything, by email.',
  },
} as const;
