export default {
  ledger: 'الدفتر',
  cheques: 'الشيكات',
  assistant: 'المساعد',
  activity: 'النشاط',
  settings: 'الإعدادات',
} as const;
