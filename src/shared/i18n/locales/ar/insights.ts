export default {
  title: 'التقارير',
  debts: 'الديون',
  payments: 'الدفعات',
  cheques: 'الشيكات',
  labelledAmount: '{{label}}: {{amount}}',
  offline: 'تحديث الأرقام يحتاج إلى اتصال.',
  pendingWrites: 'التغييرات التي بانتظار المزامنة غير محسوبة هنا بعد.',
  empty: {
    title: 'لا توجد أرقام بعد',
    message: 'بعد تسجيل بعض الديون والدفعات تظهر هنا أعمار الديون والمبالغ القادمة.',
  },
  ageing: {
    title: 'أعمار الديون',
    buckets: {
      upTo30: 'حتى 30 يومًا',
      upTo60: '31 إلى 60 يومًا',
      upTo90: '61 إلى 90 يومًا',
      over90: 'أكثر من 90 يومًا',
    },
    rule: 'الدفعات تسدّد الدين الأقدم أولًا.',
    total: 'المجموع {{total}}',
    share: '{{amount}} من أصل {{balance}}',
    remind: 'تذكير {{name}}',
    emptyTitle: 'لا ديون بهذا العمر',
    emptyMessage: 'لا أحد مدين لك بشيء من هذه الفترة.',
  },
  months: {
    title: 'آخر 6 أشهر',
    description: '{{month}}: الديون {{debts}}، الدفعات {{payments}}',
  },
  forecast: {
    title: 'شيكات قادمة',
    pastDue: 'فات موعدها',
    later: 'لاحقًا',
    empty: 'لا توجد شيكات معلّقة.',
  },
  members: {
    title: 'قيود اليوم',
    datedTitle: 'قيود {{date}}',
    empty: 'لا قيود لهذا اليوم بعد.',
  },
} as const;
