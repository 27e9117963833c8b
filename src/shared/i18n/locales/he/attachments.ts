export default {
  attach: 'צירוף תמונה',
  replace: 'החלפת התמונה',
  replaceShort: 'החלפה',
  replaceWarning: 'התמונה הנוכחית תימחק',
  remove: 'הסרת התמונה',
  visibility: 'רק הצוות שלך רואה אותה',
  attachedBy: 'צורפה על ידי {{name}}',
  firstChequeHint: 'התמונה תצורף לצ׳ק הראשון',
  notChecked: 'לא הצלחנו לבדוק אם כבר צורפה תמונה',
  waitingForConnection: 'התמונה נשארת בטלפון ותישלח כשהחיבור יחזור.',
  waitingForRecord: 'התמונה נשארת בטלפון ותישלח אחרי סנכרון הרישום.',
  pendingTitle: 'תמונות שעדיין לא נשלחו',
  openEntry: 'פתיחת הרישום',
  useInstead: 'החלפה בתמונה הזו',
  refused: { message: 'תמונה לא צורפה. היא עדיין שמורה בטלפון.', action: 'הצגה' },
  removal: { title: 'להסיר את התמונה?', message: 'היא עדיין לא נשלחה, ולכן תימחק.' },
  notStored: {
    title: 'התמונה לא צורפה',
    message:
      'הרישום נשמר, אבל לא הצלחנו לשמור את התמונה בטלפון. יש לפנות מקום, לפתוח את הרישום ולצרף אותה שוב.',
  },
} as const;
