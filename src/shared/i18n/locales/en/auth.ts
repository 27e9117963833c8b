export default {
  tagline: 'Know who owes you, and when every cheque is due.',
  expired: {
    title: 'Your session has ended',
    message: 'Sign in with the same account. Entries that were not synced are still on this phone.',
  },
  email: {
    continue: 'Continue with email',
    title: 'What is your email?',
    message: 'We will email you a 6-digit code. There is no password to remember.',
    label: 'Email address',
    invalid: 'Enter a full email address, such as name@example.com.',
    codeSent: 'We emailed a 6-digit code to\n{{contact}}',
    deliveryHint: 'No email? Look in your spam folder, or go back and check the address.',
  },
  phone: {
    continue: 'Continue with WhatsApp',
    title: 'What is your WhatsApp number?',
    message: 'We will send you a 6-digit code. There is no password to remember.',
    label: 'WhatsApp number',
    codeSent: 'We sent a 6-digit code on WhatsApp to\n{{contact}}',
    deliveryHint: 'No message? Go back and check that this number has WhatsApp.',
  },
  apple: {
    continue: 'Continue with Apple',
    failed: 'Could not sign in with Apple. Try again, or choose another way.',
  },
  google: {
    continue: 'Continue with Google',
    failed: 'Could not sign in with Google. Try again, or choose another way.',
  },
  sendCode: 'Send code',
  code: {
    title: 'Enter the code',
    label: 'Sign-in code',
    checking: 'Checking the code',
    invalidHint: 'A code works for 10 minutes and 5 tries. After that, ask for a new one.',
    resend: 'Send a new code',
    resendIn: 'New code available in {{time}}',
    resent: 'A new code is on its way. The old one no longer works.',
  },
  legal: {
    terms: 'Terms',
    privacy: 'Privacy',
    openFailed: 'Could not open the page in a browser.',
  },
  signedInAs: 'Signed in as {{contact}}',
  signOut: 'Sign out',
} as const;
