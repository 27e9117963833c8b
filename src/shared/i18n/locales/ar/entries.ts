export default {
  dateTooLate: 'اختر تاريخًا لا يتعدى الغد.',
  saved: {
    debt: 'حُفظ دين بقيمة {{amount}} على {{name}}',
    payment: 'حُفظت دفعة بقيمة {{amount}} من {{name}}',
    cheque: 'حُفظ شيك بقيمة {{amount}} من {{name}}',
  },
  limit: {
    warnTitle: 'تجاوز السقف',
    blockTitle: 'بلغ السقف',
    excess: 'بهذا الدين يتجاوز رصيد {{name}} السقف البالغ {{limit}} بمبلغ {{excess}}.',
    saveAnyway: 'حفظ رغم ذلك',
    ownerAdvice: 'سجّل دفعة أولًا أو ارفع السقف.',
    recorderAdvice: 'سجّل دفعة أولًا أو اطلب من المالك رفع السقف.',
  },
  undo: {
    titles: {
      debt: 'التراجع عن دين بقيمة {{amount}}؟',
      payment: 'التراجع عن دفعة بقيمة {{amount}}؟',
      cheque: 'التراجع عن شيك بقيمة {{amount}} وإلغاؤه؟',
      bouncedCheque: 'التراجع عن رجوع شيك بقيمة {{amount}} وإعادته معلّقًا؟',
    },
    effect: 'سيكون رصيد {{name}} بعدها {{balance}}.',
    confirm: 'نعم، تراجع',
    keep: 'إبقاء',
    done: 'أُلغي القيد',
  },
} as const;
