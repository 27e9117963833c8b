export default {
  dateTooLate: 'Choose a date no later than tomorrow.',
  saved: {
    debt: 'Debt of {{amount}} saved for {{name}}',
    payment: 'Payment of {{amount}} saved for {{name}}',
    cheque: 'Cheque of {{amount}} saved for {{name}}',
  },
  limit: {
    warnTitle: 'Over the limit',
    blockTitle: 'Limit reached',
    excess: 'This debt would put {{name}} {{excess}} over the limit of {{limit}}.',
    saveAnyway: 'Save anyway',
    ownerAdvice: 'Record a payment first, or raise the limit.',
    recorderAdvice: 'Record a payment first, or ask the owner to raise the limit.',
  },
  undo: {
    titles: {
      debt: 'Undo this debt of {{amount}}?',
      payment: 'Undo this payment of {{amount}}?',
      cheque: 'Undo and cancel this cheque of {{amount}}?',
      bouncedCheque: 'Undo the bounce and make this cheque of {{amount}} pending again?',
    },
    effect: 'The balance of {{name}} will be {{balance}}.',
    confirm: 'Yes, undo',
    keep: 'Keep',
    done: 'Entry undone',
  },
} as const;
