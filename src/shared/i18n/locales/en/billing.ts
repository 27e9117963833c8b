export default {
  title: 'Subscription',
  subscribe: 'Subscribe',
  restore: 'Restore purchase',
  activated: 'Your subscription is active',
  period: 'a month, for your whole team',
  renewal: 'Renews every month until you cancel it in your app store.',
  noStore: 'Subscriptions cannot be bought in this version of the app. Check for an update.',
  priceFailed: 'Could not get the price from the store.',
  status: {
    free: 'Free',
    daysLeft_one: '{{count}} day of free setup left',
    daysLeft_other: '{{count}} days of free setup left',
    lastDay: 'Free setup ends today',
    setupEnded: 'Free setup has ended',
    paidUntil: 'Paid until {{date}}',
    ended: 'The subscription has ended',
  },
  readOnly: {
    title: 'The ledger is read-only',
    askOwner: 'To record again, ask the owner to subscribe.',
  },
  offer: {
    setup: {
      title: 'Keep your ledger going',
      message: 'Subscribe to keep recording after the free setup ends.',
    },
    active: {
      title: 'You are subscribed',
      message: 'You can change or cancel the subscription in your app store.',
    },
    expired: {
      title: 'Subscribe to keep recording',
      message: 'Your ledger is safe. You can still read it and export it.',
    },
  },
  benefits: {
    ledger: 'Unlimited customers and entries',
    cheques: 'A notification before each cheque is due',
    reminders: 'WhatsApp reminders with a statement',
    assistant: 'Recording by message, voice or photo',
  },
  failures: {
    cancelled: 'The purchase was cancelled. You were not charged.',
    nothingToRestore: 'This store account has no active subscription.',
    storeFailed: 'The store could not complete this. Check your payment method and try again.',
    refused: 'This purchase could not be confirmed for this business.',
    unconfirmed:
      'Your payment is safe, but the subscription is not active yet. Check your connection and restore the purchase. You will not pay twice.',
  },
} as const;
