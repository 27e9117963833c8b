import { getBalanceChange } from '@/shared/lib/entryCategories';
import type { MinorUnits } from '@/shared/lib/money';
import type { WriteOfKind } from '@/shared/outbox/model';
import type { Member } from '@/shared/session';

import { getEntryKind, type Entry } from './entry';

export type UndoTarget = Pick<Entry, 'id' | 'customerId' | 'type' | 'amount' | 'cheque'>;

const RECORDER_UNDO_PERIOD_MS = 24 * 60 * 60 * 1000;

/** The server enforces the same rule. The app needs its own for cached and queued entries. */
export function canUndoEntry(
  entry: Pick<Entry, 'createdBy' | 'createdAt' | 'undoneAt'>,
  member: Pick<Member, 'id' | 'role'>,
  now: Date,
): boolean {
  if (entry.undoneAt !== null) {
    return false;
  }
  const ageMs = now.getTime() - Date.parse(entry.createdAt);
  return (
    member.role === 'owner' || (entry.createdBy === member.id && ageMs <= RECORDER_UNDO_PERIOD_MS)
  );
}

/** Returns the change of balance that an undo causes, with the entries that it also reverses. */
export function getUndoBalanceChange(entry: UndoTarget): MinorUnits {
  const { cheque } = entry;
  if (cheque === null || entry.type === 'cheque_bounce') {
    return -getBalanceChange(entry);
  }
  const bounceAmount = cheque.status === 'bounced' ? cheque.amount : 0;
  const matchingDebtAmount = cheque.alreadyDeducted ? cheque.amount : 0;
  return cheque.amount - bounceAmount - matchingDebtAmount;
}

export function buildUndoWrite(entry: UndoTarget, clientId: string): WriteOfKind<'undoEntry'> {
  const { customerId, amount, cheque } = entry;
  // A matching debt is undone through its cheque's payment, whose id is known before the sync.
  const { id, type } =
    cheque && getEntryKind(entry) === 'matchingDebt'
      ? ({ id: cheque.id, type: 'payment' } as const)
      : entry;
  return { kind: 'undoEntry', clientId, entry: { id, customerId, type, amount }, cheque };
}
