export const STATE_APPEARANCES = {
  pending: { icon: 'card-outline', tone: 'cheque' },
  cleared: { icon: 'checkmark-circle', tone: 'payment' },
  bounced: { icon: 'close-circle', tone: 'debt' },
  replaced: { icon: 'close-circle', tone: 'debt' },
  cancelled: { icon: 'arrow-undo-outline', tone: 'neutral' },
} as const;

export const EVENT_APPEARANCES = {
  cheque_recorded: { icon: 'card-outline', tone: 'cheque' },
  cheque_deposited: { icon: 'business-outline', tone: 'cheque' },
  cheque_endorsed: { icon: 'swap-horizontal', tone: 'neutral' },
  cheque_retrieved: { icon: 'file-tray-outline', tone: 'neutral' },
  cheque_rescheduled: { icon: 'calendar-outline', tone: 'warning' },
  cheque_updated: { icon: 'create-outline', tone: 'neutral' },
  cheque_corrected: { icon: 'create-outline', tone: 'neutral' },
  cheque_cleared: { icon: 'checkmark', tone: 'payment' },
  cheque_bounced: { icon: 'close', tone: 'debt' },
  cheque_replaced: { icon: 'refresh', tone: 'cheque' },
  cheque_bounce_undone: { icon: 'arrow-undo-outline', tone: 'neutral' },
  cheque_cancelled: { icon: 'arrow-undo-outline', tone: 'neutral' },
} as const;
