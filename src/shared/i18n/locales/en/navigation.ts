export default {
  ledger: 'Ledger',
  cheques: 'Cheques',
  assistant: 'Assistant',
  activity: 'Activity',
  settings: 'Settings',
} as const;
