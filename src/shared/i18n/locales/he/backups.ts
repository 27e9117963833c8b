export default {
  title: 'גיבוי',
  status: {
    off: 'הגיבוי באימייל כבוי',
    next: 'הגיבוי הבא: {{date}}',
    lastSent: 'נשלח לאחרונה: {{date}}, {{time}}',
    lastFailed: 'הגיבוי האחרון נכשל',
    neverSent: 'עוד לא נשלח גיבוי',
    failed: 'לא נשלח: {{date}}, {{time}}',
    offline: 'לבדיקת הגיבוי האחרון נדרש חיבור.',
  },
  failures: {
    delivery_failed: 'לא הצלחנו לשלוח את האימייל. כדאי לבדוק את הכתובת, ונמשיך לנסות.',
    export_failed: 'לא הצלחנו להכין את הקובץ. נמשיך לנסות.',
    too_large: 'הקובץ גדול מדי לשליחה באימייל. אפשר לקבל אותו דרך ״ייצוא עכשיו״.',
  },
  schedule: {
    confirmAddress: 'אישור הכתובת',
    title: 'באימייל',
    frequency: 'תדירות',
    email: 'כתובת אימייל',
    invalidEmail: 'יש להזין כתובת אימייל, למשל name@example.com',
    saved: 'הגדרות הגיבוי נשמרו',
  },
  frequencies: { off: 'כבוי', daily: 'יומי', weekly: 'שבועי', monthly: 'חודשי' },
  frequencyHints: {
    off: 'אפשר לשלוח עותק Excel באופן קבוע אליך או להנהלת החשבונות.',
    daily: 'נשלח בכל יום, מיד אחרי חצות.',
    weekly: 'נשלח בכל יום שני, מיד אחרי חצות.',
    monthly: 'נשלח ב־1 בכל חודש.',
  },
  export: {
    title: 'קובץ Excel',
    description: 'סיכום וכל הלקוחות, הרישומים והצ׳קים, בקובץ אחד לשמירה או לשיתוף.',
    action: 'ייצוא עכשיו',
    preparing: 'הקובץ בהכנה…',
    pendingWrites: 'שינויים שממתינים לסנכרון לא ייכללו בקובץ.',
  },
} as const;
