export default {
  title: 'Sync',
  banner: {
    offline: 'Offline',
    waiting_one: '{{count}} change waiting',
    waiting_other: '{{count}} changes waiting',
    sending_one: 'Sending {{count}} change…',
    sending_other: 'Sending {{count}} changes…',
    notSaved_one: '{{count}} not saved',
    notSaved_other: '{{count}} not saved',
    downloading: 'Downloading the history · {{percentage}}%',
    hint: 'Opens the sync details',
  },
  status: {
    synced: 'Everything is synced',
    syncedMessage: 'Every change made on this phone has reached the server.',
    checkNow: 'Sync now',
    sending: 'Sending',
    sendingMessage: 'Changes go out in the order they were made.',
    downloading: 'Downloading the history',
    downloadingMessage:
      'Older entries and cheques are on their way to this phone. You can keep recording.',
    connection: 'You are offline',
    connectionMessage:
      'Keep recording. Changes stay on this phone and are sent when the connection is back.',
    server: 'The server has a problem',
    serverMessage:
      'Keep recording. Changes stay on this phone, and sending is retried automatically.',
    storage: 'This phone’s storage has a problem',
    storageMessage:
      'Free up some space or restart the phone. Changes that were already saved on it are kept.',
  },
  uploads: 'Photos, files and messages',
  sendNow: 'Send now',
  waiting: 'Waiting to be sent',
  refused: {
    toast: 'Not saved for {{name}}: {{reason}}',
    dependents: 'Waiting for this change',
    correct: 'Correct',
    retryAll: 'Retry all',
    undoRule:
      'You can undo or correct only your own entries, within 24 hours of recording them. Ask the owner to do it.',
    expiryRule: 'It is sent by itself once the subscription is renewed.',
    unconfirmed: 'The server did not confirm this change. Retrying cannot record it twice.',
    dismissTitle_one: 'Dismiss this change?',
    dismissTitle_other: 'Dismiss these {{count}} changes?',
    dismissMessage:
      'What you dismiss is removed from this phone, with any photo, and is not sent again.',
  },
  blocking: {
    message:
      'The server keeps failing on this change. Set it aside to send the others. You can retry it later.',
    action: 'Set aside',
  },
  unreadable: {
    title_one: '{{count}} change cannot be read',
    title_other: '{{count}} changes cannot be read',
    message:
      'The data is kept on this phone as it is. Update the app to try again, or check Activity and record what is missing.',
  },
  lost: {
    title: 'Missing from the server',
    cause: 'The server was restored from a backup without these entries',
    ownerMessage:
      'First connect your team’s phones: what they send again leaves this list. Then approve any card or import that is waiting again, and record only the rest.',
    recorderMessage: 'Pass this list to the owner, who will record what is still missing.',
    undo: 'Undone: {{category}}',
    dismissTitle: 'Dismiss this list?',
    dismissMessage: 'It is erased from this phone, and may be the only copy.',
  },
  removal: {
    title: 'You no longer have access to {{business}}',
    message:
      'You were removed from the team, or the business was deleted. Its ledger has been erased from this phone.',
    unsent_one: '{{count}} change was not sent',
    unsent_other: '{{count}} changes were not sent',
    unsentMessage:
      'Pass this list to the owner to check against the ledger. It is erased when you continue.',
    edits: 'Unfinished edits',
    share: 'Share the list',
  },
  signOut: {
    title_one: '{{count}} change has not been sent',
    title_other: '{{count}} changes have not been sent',
    message:
      'Unsent changes stay on this phone until you sign in here again. Nobody else sees them until then.',
    confirm: 'Sign out',
  },
} as const;
