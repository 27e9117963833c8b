export default {
  draftErrors: {
    document_not_recognized:
      'This does not look like a cheque or a notebook page. Take the photo from above, in good light, with the whole page in view.',
    recognition_timeout: 'Reading this took too long. Send it again, or send less at a time.',
    recognition_failed: 'We could not read this. Send it again.',
  },
} as const;
