export default {
  draftErrors: {
    document_not_recognized:
      'لا تبدو هذه صورة شيك أو صفحة دفتر. صوّر من الأعلى، في إضاءة جيدة، وبحيث تظهر الورقة كاملة.',
    recognition_timeout: 'استغرقت القراءة وقتًا طويلًا. أعد الإرسال، أو أرسل جزءًا أصغر.',
    recognition_failed: 'تعذّرت القراءة. أعد الإرسال.',
  },
} as const;
