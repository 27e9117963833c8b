export default {
  dateTooLate: 'יש לבחור תאריך עד מחר.',
  saved: {
    debt: 'חוב בסך {{amount}} נשמר אצל {{name}}',
    payment: 'תשלום בסך {{amount}} נשמר אצל {{name}}',
    cheque: 'צ׳ק בסך {{amount}} נשמר אצל {{name}}',
  },
  limit: {
    warnTitle: 'חריגה מהמסגרת',
    blockTitle: 'המסגרת מלאה',
    excess: 'עם החוב הזה, היתרה של {{name}} תחרוג ב־{{excess}} ממסגרת של {{limit}}.',
    saveAnyway: 'שמירה בכל זאת',
    ownerAdvice: 'יש לרשום קודם תשלום או להגדיל את המסגרת.',
    recorderAdvice: 'יש לרשום קודם תשלום או לבקש מהבעלים להגדיל את המסגרת.',
  },
  undo: {
    titles: {
      debt: 'לבטל את החוב בסך {{amount}}?',
      payment: 'לבטל את התשלום בסך {{amount}}?',
      cheque: 'לבטל את הצ׳ק בסך {{amount}}?',
      bouncedCheque: 'לבטל את רישום החזרה ולהחזיר את הצ׳ק בסך {{amount}} להמתנה?',
    },
    effect: 'היתרה של {{name}} תהיה {{balance}}.',
    confirm: 'כן, לבטל',
    keep: 'להשאיר',
    done: 'הרישום בוטל',
  },
} as const;
