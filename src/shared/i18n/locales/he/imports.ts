export default {
  draftErrors: {
    document_not_recognized:
      'זה לא נראה כמו צ׳ק או דף מחברת. כדאי לצלם מלמעלה, באור טוב, כשכל הדף בתמונה.',
    recognition_timeout: 'הקריאה נמשכה יותר מדי זמן. אפשר לשלוח שוב, או לשלוח פחות בכל פעם.',
    recognition_failed: 'לא הצלחנו לקרוא את זה. אפשר לשלוח שוב.',
  },
} as const;
