export default {
  ledger: 'פנקס',
  cheques: 'צ׳קים',
  assistant: 'עוזר',
  activity: 'פעילות',
  settings: 'הגדרות',
} as const;
