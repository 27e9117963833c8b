export default {
  name: 'اسم المنشأة',
  currency: 'العملة',
  timeZone: 'المنطقة الزمنية',
  memberName: 'اسم العضو',
  memberNameHint: 'يظهر على كل قيد يسجّله هذا العضو.',
  displayName: 'اسمك',
  displayNameHint: 'يظهر بجانب كل قيد تسجّله.',
  setup: {
    title: 'إعداد منشأتك',
    message: 'يمكنك تغيير كل هذا لاحقًا من الإعدادات.',
    submit: 'فتح دفتري',
    join: 'الانضمام إلى منشأة قائمة',
  },
} as const;
