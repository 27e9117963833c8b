export default {
  title: 'פרופיל',
  changeName: 'שינוי השם שלך',
  ownerChangesName: 'רק הבעלים יכולים לשנות את השם שלך',
  offline: 'כדי להציג את דרכי הכניסה ואת הטלפונים נדרש חיבור.',
  view: 'הצגה',
  invitation: 'קיבלת הזמנה מאת {{business}}',
  methods: 'דרכי כניסה',
  methodsHint: 'עם דרך נוספת, טלפון שאבד או מספר חדש לא ינעלו אותך בחוץ.',
  providers: { email: 'אימייל', phone: 'וואטסאפ', apple: 'חשבון Apple', google: 'חשבון Google' },
  linked: 'מקושר',
  add: { email: 'הוספת כתובת אימייל', phone: 'הוספת מספר וואטסאפ' },
  changes: { added: 'דרך כניסה חדשה: {{method}}', removed: 'דרך כניסה הוסרה: {{method}}' },
  removal: {
    title: 'הסרת {{method}}',
    chooseRecipient: 'לאן לשלוח את הקוד?',
    noRecipient: 'נדרש קוד לכתובת אימייל או למספר וואטסאפ שנוספו לפני 7 ימים לפחות.',
  },
  phones: {
    title: 'טלפונים מחוברים',
    current: 'הטלפון הזה',
    unnamed: 'טלפון',
    dates: 'כניסה {{signedIn}} · שימוש אחרון {{lastUsed}}',
    signOut: 'ניתוק {{name}}',
    signOutMessage: 'הטלפון ההוא מאבד גישה עכשיו, וימחק את העותק שלו של הפנקס בחיבור הבא.',
  },
  leave: {
    title: 'עזיבת {{business}}',
    hint: 'אחרי העזיבה אפשר למחוק את החשבון.',
    message:
      'הגישה שלך לפנקס תיפסק. השם שלך יישאר על הרישומים שלך, וקישורים לדפי חשבון ששלחת יפסיקו לפעול.',
    confirm: 'עזיבה',
    unsent:
      'חלק מהשינויים שלך עוד לא הגיעו לעסק. יש לשלוח או להסיר אותם קודם, במסך הסנכרון שבהגדרות.',
  },
  safety: {
    title: 'שמירה על הפנקס',
    action: 'הגדרה',
    signIn: 'הוספת דרך כניסה שנייה',
    backups: 'הפעלת גיבויים',
    backupsHint: 'עותק Excel של הכול, באימייל.',
  },
} as const;
