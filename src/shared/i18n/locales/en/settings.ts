export default {
  groups: { business: 'Business', management: 'Manage', device: 'This phone', account: 'Account' },
  businessLanguage: 'Business language',
  businessLanguageHint: 'Your team and new customers start with this language.',
  sameAsBusiness: 'Same as business',
  appearance: 'Appearance',
  appearances: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  version: 'Dueleaf {{version}}',
  howToPay: {
    title: 'How to pay',
    description: 'Shown in reminders and on statements',
    instructions: 'Payment instructions',
    instructionsHint: 'Bank details or a payment link. Put a link on its own line.',
    phone: 'Business phone',
    phoneHint: 'For customers’ questions.',
  },
  currencyChange: {
    title: 'Change the currency to {{currency}}?',
    message:
      'Amounts are not converted. A debt of {{before}} becomes {{after}}, on statements too.',
    confirm: 'Change currency',
  },
  lock: {
    label: 'App lock',
    description: 'Face, fingerprint or passcode',
    title: 'Your ledger is locked',
    prompt: 'Unlock your ledger',
    unlock: 'Unlock',
    unavailableTitle: 'This phone has no screen lock',
    unavailableMessage: 'Set a passcode in the phone’s settings, then turn on app lock.',
  },
  deletion: {
    title: 'Delete account',
    warning: 'This cannot be undone',
    businessEffects:
      'Your account and {{name}} will be deleted, with every customer, entry, cheque and photo. Your team loses access and statement links stop working at once.',
    userEffects:
      'Your account and its sign-in details will be deleted. You can sign up again later.',
    subscription: 'This does not cancel a subscription. Cancel it separately in your app store.',
    exportFirst: 'Keep a copy first',
    confirmation: 'Type DELETE to confirm',
    word: 'DELETE',
    action: 'Delete permanently',
    done: 'Your account was deleted',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Everything you saved is safe, including changes that are pending sync.',
    action: 'Reopen the app',
  },
} as const;
