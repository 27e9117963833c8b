export default {
  attach: 'إرفاق صورة',
  replace: 'استبدال الصورة',
  replaceShort: 'استبدال',
  replaceWarning: 'ستُحذف الصورة الحالية',
  remove: 'إزالة الصورة',
  visibility: 'لا يراها إلا فريقك',
  attachedBy: 'أُرفقت بواسطة {{name}}',
  firstChequeHint: 'تُرفق الصورة بالشيك الأول',
  notChecked: 'تعذّر التحقق من وجود صورة مرفقة',
  waitingForConnection: 'تبقى الصورة على هذا الهاتف وتُرسل عند عودة الاتصال.',
  waitingForRecord: 'تبقى الصورة على هذا الهاتف وتُرسل بعد مزامنة القيد.',
  pendingTitle: 'صور لم تُرسل بعد',
  openEntry: 'فتح القيد',
  useInstead: 'استخدام هذه الصورة بدلًا منها',
  refused: { message: 'تعذّر إرفاق صورة، وما زالت على هذا الهاتف.', action: 'عرض' },
  removal: { title: 'إزالة هذه الصورة؟', message: 'لم تُرسل بعد، ولذلك ستُحذف.' },
  notStored: {
    title: 'لم تُرفق الصورة',
    message:
      'القيد محفوظ، لكن تعذّر حفظ الصورة على هذا الهاتف. أفرغ بعض المساحة، ثم افتح القيد وأرفقها من جديد.',
  },
} as const;
