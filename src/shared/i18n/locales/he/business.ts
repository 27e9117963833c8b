export default {
  name: 'שם העסק',
  currency: 'מטבע',
  timeZone: 'אזור זמן',
  memberName: 'שם בצוות',
  memberNameHint: 'מופיע על כל רישום של חבר או חברת הצוות.',
  displayName: 'השם שלך',
  displayNameHint: 'יופיע ליד כל רישום שלך.',
  setup: {
    title: 'הגדרת העסק',
    message: 'אפשר לשנות הכול אחר כך בהגדרות.',
    submit: 'פתיחת הפנקס שלי',
    join: 'הצטרפות לעסק קיים',
  },
} as const;
