export default {
  kinds: { text: 'Message', voice: 'Voice note', image: 'Photo', spreadsheet: 'Spreadsheet' },
  takePhoto: 'Take a photo',
  pickPhoto: 'Choose from gallery',
  camera: {
    denied:
      'Dueleaf is not allowed to use the camera. Allow it in Settings, or choose a photo from the gallery.',
    failed: 'Could not get the photo. Try again, or choose another one.',
  },
  microphone: {
    denied: 'Dueleaf is not allowed to use the microphone. Allow it in Settings, or write instead.',
    failed: 'Could not record. Try again, or write instead.',
  },
  sending: 'Sending…',
  notSent: 'Not sent',
  waitingForConnection: 'It stays on this phone and is sent when you are back online.',
  waitingForQuota:
    'Your business has reached its daily limit for photos and files. This one stays on this phone and is sent within a day.',
  fileMissing: 'The file is no longer on this phone. Remove it and choose it again.',
  removal: {
    title: 'Remove without sending?',
    message: 'It has not been sent, so it will be deleted.',
  },
  notStored: {
    title: 'Not stored on this phone',
    message:
      'This phone could not store your photo, file or message. Keep the app open until it is sent, and free up some space.',
  },
  openPhoto: 'Open the photo',
  photoNotLoaded: 'The photo did not load. Tap to try again.',
  playAudio: 'Play the voice note',
  stopAudio: 'Stop the voice note',
  audioNotLoaded: 'The voice note did not load.',
} as const;
