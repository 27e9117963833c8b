export default {
  attach: 'Attach a photo',
  replace: 'Replace the photo',
  replaceShort: 'Replace',
  replaceWarning: 'The current photo will be deleted',
  remove: 'Remove the photo',
  visibility: 'Only your team sees it',
  attachedBy: 'Attached by {{name}}',
  firstChequeHint: 'The photo goes with the first cheque',
  notChecked: 'Could not check whether one is already attached',
  waitingForConnection: 'The photo stays on this phone and is sent when you are back online.',
  waitingForRecord: 'The photo stays on this phone and is sent once the entry is synced.',
  pendingTitle: 'Photos not sent yet',
  openEntry: 'Open the entry',
  useInstead: 'Use this photo instead',
  refused: { message: 'A photo was not attached. It is still on this phone.', action: 'View' },
  removal: { title: 'Remove this photo?', message: 'It has not been sent, so it will be deleted.' },
  notStored: {
    title: 'The photo was not attached',
    message:
      'The entry is saved, but this phone could not store the photo. Free up some space, then open the entry and attach it again.',
  },
} as const;
