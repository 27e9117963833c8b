export default {
  title: 'תובנות',
  debts: 'חובות',
  payments: 'תשלומים',
  cheques: 'צ׳קים',
  labelledAmount: '{{label}}: {{amount}}',
  offline: 'לעדכון הנתונים נדרש חיבור.',
  pendingWrites: 'שינויים שממתינים לסנכרון עדיין לא נכללים כאן.',
  empty: {
    title: 'עדיין אין נתונים',
    message: 'אחרי רישום של כמה חובות ותשלומים יופיעו כאן גיל החובות והכסף שבדרך.',
  },
  ageing: {
    title: 'גיל החובות',
    buckets: {
      upTo30: 'עד 30 יום',
      upTo60: '31 עד 60 יום',
      upTo90: '61 עד 90 יום',
      over90: 'מעל 90 יום',
    },
    rule: 'תשלום סוגר קודם את החוב הישן ביותר.',
    total: 'סך הכול {{total}}',
    share: '{{amount}} מתוך {{balance}}',
    remind: 'תזכורת אל {{name}}',
    emptyTitle: 'אין חובות בגיל הזה',
    emptyMessage: 'לא נשאר חוב פתוח מהתקופה הזאת.',
  },
  months: {
    title: '6 החודשים האחרונים',
    description: '{{month}}: חובות {{debts}}, תשלומים {{payments}}',
  },
  forecast: {
    title: 'צ׳קים בדרך',
    pastDue: 'המועד עבר',
    later: 'בהמשך',
    empty: 'אין צ׳קים ממתינים.',
  },
  members: {
    title: 'הרישומים של היום',
    datedTitle: 'הרישומים של {{date}}',
    empty: 'עדיין אין רישומים ליום הזה.',
  },
} as const;
