export default {
  title: 'Reminder',
  remind: 'Remind',
  sendReceipt: 'Send receipt',
  tone: 'Tone',
  message: 'Message',
  neverReminded: 'Not reminded yet',
  remindedToday: 'Reminded today',
  lastReminded: 'Reminded {{date}}',
  noPhone: 'This customer has no phone number. Share the message through any app.',
  notRecorded: 'The reminder to {{name}} was not marked as sent',
  monthly: {
    label: 'Remind every month',
    hint: 'Ready to send on the 1st',
    switchedOn: 'Monthly reminder on',
    switchedOff: 'Monthly reminder off',
    needsPhone: 'Starts once there is a phone number',
  },
  blockers: {
    review: 'Review changes',
    offline: {
      title: 'No connection',
      message: 'Sending needs a connection, so that the balance is up to date.',
    },
    unsent: {
      title: 'Changes pending sync',
      message: 'You can send once this customer’s changes have synced.',
    },
    notSaved: {
      title: 'A change was not saved',
      message: 'The balance may be wrong. First retry or dismiss the change that was not saved.',
    },
    nothingOwed: {
      title: 'Nothing owed',
      message: 'This customer has nothing to pay, so there is no reminder to send.',
    },
  },
  queue: {
    title: 'Monthly reminders',
    ready: 'To send · {{total}}',
    sendTo: 'Send reminder to {{name}}',
    hint: 'Tap a name to read the message first. Customers leave this list once they pay or are reminded.',
    emptyTitle: 'No reminders to send',
    emptyMessage:
      'Turn on “Remind every month” for a customer. If they owe you on the 1st, they appear here.',
  },
  statement: {
    title: 'Statement',
    share: 'Share statement link',
    shareHint: 'Always shows the current balance',
    open: 'Open statement',
    openHint: 'See what the customer sees, or print it',
    replace: 'Replace link',
    replaceHint: 'If the link reached the wrong person',
    replaceTitle: 'Replace the statement link?',
    replaceMessage: 'The current link will stop working, also in messages that you already sent.',
    replaced: 'Link replaced',
  },
} as const;
