export default {
  title: 'Backup',
  status: {
    off: 'Email backups are off',
    next: 'Next backup: {{date}}',
    lastSent: 'Last sent: {{date}}, {{time}}',
    lastFailed: 'The last backup failed',
    neverSent: 'None sent yet',
    failed: 'Not sent: {{date}}, {{time}}',
    offline: 'Checking the last backup needs a connection.',
  },
  failures: {
    delivery_failed: 'The email could not be sent. Check the address; we will keep trying.',
    export_failed: 'The file could not be prepared. We will keep trying.',
    too_large: 'The file is too large to email. Use Export now to get it.',
  },
  schedule: {
    confirmAddress: 'Confirm the address',
    title: 'By email',
    frequency: 'How often',
    email: 'Email address',
    invalidEmail: 'Enter an email address, such as name@example.com.',
    saved: 'Backup settings saved',
  },
  frequencies: { off: 'Off', daily: 'Daily', weekly: 'Weekly', monthly: 'Monthly' },
  frequencyHints: {
    off: 'Choose how often to email an Excel copy to you or your accountant.',
    daily: 'Sent every day, just after midnight.',
    weekly: 'Sent every Monday, just after midnight.',
    monthly: 'Sent on the 1st of every month.',
  },
  export: {
    title: 'Excel file',
    description:
      'A summary and all your customers, entries and cheques, in one file to save or share.',
    action: 'Export now',
    preparing: 'Preparing the file…',
    pendingWrites: 'Changes that are pending sync will not be in the file.',
  },
} as const;
