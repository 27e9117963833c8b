export default {
  title: 'Insights',
  debts: 'Debts',
  payments: 'Payments',
  cheques: 'Cheques',
  labelledAmount: '{{label}}: {{amount}}',
  offline: 'Up-to-date figures need a connection.',
  pendingWrites: 'Changes that are pending sync are not counted here yet.',
  empty: {
    title: 'Nothing to show yet',
    message: 'Record debts and payments to see what is overdue and what is coming in.',
  },
  ageing: {
    title: 'How old the debt is',
    buckets: {
      upTo30: '0–30 days',
      upTo60: '31–60 days',
      upTo90: '61–90 days',
      over90: 'Over 90 days',
    },
    rule: 'Payments settle the oldest debt first.',
    total: 'Total {{total}}',
    share: '{{amount}} of {{balance}}',
    remind: 'Remind {{name}}',
    emptyTitle: 'No debt of this age',
    emptyMessage: 'Nobody owes you anything from this period.',
  },
  months: {
    title: 'Last 6 months',
    description: '{{month}}: debts {{debts}}, payments {{payments}}',
  },
  forecast: {
    title: 'Cheques coming in',
    pastDue: 'Past due',
    later: 'Later',
    empty: 'No pending cheques.',
  },
  members: {
    title: 'Recorded today',
    datedTitle: 'Recorded on {{date}}',
    empty: 'No entries for this day yet.',
  },
} as const;
