import {
  DEFAULT_CATEGORIES,
  getBalanceChange,
  getCategoryName,
  type Categorized,
} from '@/shared/lib/entryCategories';
import type { MinorUnits } from '@/shared/lib/money';
import type { Cheque, Entry, WriteOfKind } from '@/shared/outbox/model';
import type { Member } from '@/shared/session';

export interface UndoTarget extends Categorized, Pick<Entry, 'id' | 'customerId' | 'amount'> {
  /** A debt with a cheque is a bounce's fee, whose undo leaves the cheque as it is. */
  cheque: Cheque | null;
}

const RECORDER_UNDO_PERIOD_MS = 24 * 60 * 60 * 1000;

/** Also tells who may correct `entry`. The server enforces the same rule. */
export function canUndoEntry(
  entry: Pick<Entry, 'createdBy' | 'firstCreatedAt' | 'undoneAt'>,
  member: Pick<Member, 'id' | 'role'>,
  now: Date,
): boolean {
  if (entry.undoneAt !== null) {
    return false;
  }
  const ageMs = now.getTime() - Date.parse(entry.firstCreatedAt);
  return (
    member.role === 'owner' || (entry.createdBy === member.id && ageMs <= RECORDER_UNDO_PERIOD_MS)
  );
}

export function getUndoKind(entry: UndoTarget) {
  if (entry.type === 'cheque_bounce') return 'bouncedCheque';
  if (getCategoryName(entry) !== DEFAULT_CATEGORIES[entry.type]) return 'other';
  return entry.cheque ? 'cheque' : entry.type;
}

/** Returns the change of balance that an undo causes, with the entries that it also reverses. */
export function getUndoBalanceChange(entry: UndoTarget, feeAmount: MinorUnits): MinorUnits {
  const { cheque } = entry;
  if (cheque === null || entry.type === 'debt') return -getBalanceChange(entry);
  if (entry.type === 'cheque_bounce') return -cheque.amount - feeAmount;

  const bounceAmount = cheque.status === 'bounced' ? cheque.amount + feeAmount : 0;
  const matchingDebtAmount = cheque.alreadyDeducted ? cheque.amount : 0;
  return cheque.amount - bounceAmount - matchingDebtAmount;
}

export function buildUndoWrite(entry: UndoTarget, clientId: string): WriteOfKind<'undoEntry'> {
  const { id, customerId, type, amount, cheque } = entry;
  return {
    kind: 'undoEntry',
    clientId,
    entry: { id, customerId, type, amount },
    cheque: type === 'debt' ? null : cheque,
  };
}
