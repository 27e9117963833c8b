import { buildEntries, getEntryKind, type EntryKind } from '@/features/entries';
import {
  getCustomerId,
  type OutboxWrite,
  type Write,
  type WriteOfKind,
} from '@/shared/outbox/model';
import type { Member } from '@/shared/session';

import type { Activity, ActivityAction } from './types';

type ActionFields = Pick<Activity, 'action'> & Partial<Pick<Activity, 'amount' | 'changedFields'>>;

const UNDO_ACTIONS: Record<EntryKind, ActivityAction> = {
  debt: 'debt_undone',
  payment: 'payment_undone',
  cheque: 'cheque_cancelled',
  matchingDebt: 'cheque_cancelled',
  bouncedCheque: 'cheque_bounce_undone',
};

function getUpdateActionFields({ changes }: WriteOfKind<'updateCustomer'>): ActionFields {
  if (changes.archived === undefined) {
    return { action: 'customer_updated', changedFields: Object.keys(changes) };
  }
  return { action: changes.archived ? 'customer_archived' : 'customer_restored' };
}

function getActionFields(write: Write): ActionFields {
  switch (write.kind) {
    case 'createCustomer':
      return { action: 'customer_created' };
    case 'updateCustomer':
      return getUpdateActionFields(write);
    case 'recordReminder':
      return { action: 'reminder_sent' };
    case 'enableAllReminders':
      return { action: 'reminders_enabled' };
    case 'createEntry':
      return { action: `${write.type}_recorded`, amount: write.amount };
    case 'undoEntry': {
      const kind = getEntryKind({ type: write.entry.type, cheque: write.cheque });
      return { action: UNDO_ACTIONS[kind], amount: write.entry.amount };
    }
    case 'createCheque':
      return { action: 'cheque_recorded', amount: write.amount };
    case 'updateCheque':
      return { action: 'cheque_updated', amount: write.cheque.amount };
    case 'correctCheque':
      return { action: 'cheque_corrected', amount: write.amount };
    case 'clearCheque':
      return { action: 'cheque_cleared', amount: write.cheque.amount };
    case 'bounceCheque':
      return { action: 'cheque_bounced', amount: write.cheque.amount };
  }
}

/** Returns the row that the server will log for `write`. */
export function buildLocalActivity(write: OutboxWrite, member: Member): Activity {
  const [entry = null] = buildEntries(write, member.id);
  return {
    id: write.clientId,
    at: write.createdAt,
    memberName: member.displayName,
    customerId: getCustomerId(write),
    targetName: write.customerName,
    amount: null,
    changedFields: [],
    entry,
    cheque: 'cheque' in write ? write.cheque : (entry?.cheque ?? null),
    isPendingSync: write.status === 'queued',
    ...getActionFields(write),
  };
}
