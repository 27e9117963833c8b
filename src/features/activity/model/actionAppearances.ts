import { ENTRY_APPEARANCES } from '@/features/entries';
import type { Tone } from '@/shared/theme';
import type { IconName } from '@/shared/ui';

import type { ActivityAction } from './activity';

export const ACTION_APPEARANCES: Record<ActivityAction, { icon: IconName; tone: Tone }> = {
  debt_recorded: ENTRY_APPEARANCES.debt,
  debt_undone: ENTRY_APPEARANCES.undone,
  payment_recorded: ENTRY_APPEARANCES.payment,
  payment_undone: ENTRY_APPEARANCES.undone,
  cheque_recorded: ENTRY_APPEARANCES.cheque,
  cheque_cancelled: ENTRY_APPEARANCES.undone,
  cheque_deposited: { icon: 'business-outline', tone: 'cheque' },
  cheque_endorsed: { icon: 'swap-horizontal', tone: 'cheque' },
  cheque_retrieved: { icon: 'file-tray-outline', tone: 'cheque' },
  cheque_rescheduled: { icon: 'calendar-outline', tone: 'cheque' },
  cheque_updated: { icon: 'create-outline', tone: 'cheque' },
  cheque_corrected: { icon: 'create-outline', tone: 'cheque' },
  cheque_replaced: { icon: 'refresh', tone: 'cheque' },
  cheque_cleared: { icon: 'checkmark-done', tone: 'cheque' },
  cheque_bounced: ENTRY_APPEARANCES.bouncedCheque,
  cheque_bounce_undone: ENTRY_APPEARANCES.undone,
  photo_attached: { icon: 'camera-outline', tone: 'neutral' },
  customer_created: { icon: 'person-add-outline', tone: 'neutral' },
  customer_updated: { icon: 'create-outline', tone: 'neutral' },
  customer_archived: { icon: 'archive-outline', tone: 'neutral' },
  customer_restored: { icon: 'refresh', tone: 'neutral' },
  customer_merged: { icon: 'git-merge-outline', tone: 'neutral' },
  entry_corrected: { icon: 'create-outline', tone: 'neutral' },
  reminder_sent: { icon: 'logo-whatsapp', tone: 'neutral' },
  reminders_enabled: { icon: 'notifications-outline', tone: 'neutral' },
  statement_link_replaced: { icon: 'link-outline', tone: 'neutral' },
  draft_rejected: { icon: 'close', tone: 'neutral' },
  member_invited: { icon: 'mail-outline', tone: 'neutral' },
  member_joined: { icon: 'people-outline', tone: 'neutral' },
  member_renamed: { icon: 'create-outline', tone: 'neutral' },
  member_left: { icon: 'person-remove-outline', tone: 'neutral' },
  member_removed: { icon: 'person-remove-outline', tone: 'neutral' },
  invitation_cancelled: { icon: 'close', tone: 'neutral' },
  business_updated: { icon: 'settings-outline', tone: 'neutral' },
  subscription_paid: { icon: 'ribbon-outline', tone: 'neutral' },
};
