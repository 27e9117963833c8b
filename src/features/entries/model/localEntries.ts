import {
  buildCheque,
  isPendingCheque,
  type Cheque,
  type OutboxWrite,
  type Write,
  type WriteOfKind,
} from '@/shared/outbox/model';

import type { Entry } from './entry';

/** Returns the entries that the server will create for `write`, newest first. */
export function buildEntries(write: OutboxWrite, memberId: string): Entry[] {
  if (
    write.kind !== 'createEntry' &&
    write.kind !== 'createCheque' &&
    write.kind !== 'bounceCheque'
  ) {
    return [];
  }
  const { customerId, amount } = write.kind === 'bounceCheque' ? write.cheque : write;
  const fields: Omit<Entry, 'type' | 'cheque'> = {
    id: write.clientId,
    customerId,
    amount,
    note: '',
    occurredOn: write.occurredOn,
    source: 'manual',
    createdBy: memberId,
    createdAt: write.createdAt,
    undoneAt: null,
  };

  switch (write.kind) {
    case 'createEntry':
      return [{ ...fields, type: write.type, note: write.note, cheque: null }];
    case 'bounceCheque': {
      const cheque: Cheque = { ...write.cheque, status: 'bounced', bounceEntryId: fields.id };
      return [{ ...fields, type: 'cheque_bounce', cheque }];
    }
    case 'createCheque': {
      const payment: Entry = { ...fields, type: 'payment', cheque: buildCheque(write) };
      // The server derives the matching debt's id. This temporary one is never sent.
      const matchingDebt: Entry = { ...payment, id: `${payment.id}:debt`, type: 'debt' };
      return write.alreadyDeducted ? [payment, matchingDebt] : [payment];
    }
  }
}

/** `write` must concern `cheque`. One that it reflects already, or that cannot apply, is ignored. */
export function applyWriteToCheque<Item extends Cheque>(cheque: Item, write: Write): Item {
  const isPending = isPendingCheque(cheque);
  switch (write.kind) {
    case 'clearCheque':
      return isPending ? { ...cheque, status: 'cleared' } : cheque;
    case 'bounceCheque':
      return isPending ? { ...cheque, status: 'bounced', bounceEntryId: write.clientId } : cheque;
    case 'undoEntry':
      if (write.entry.type !== 'cheque_bounce') return { ...cheque, isCancelled: true };
      return write.entry.id === cheque.bounceEntryId
        ? { ...cheque, status: 'pending', bounceEntryId: null }
        : cheque;
    default:
      return cheque;
  }
}

/** Whether `write` can change an existing entry or its cheque. */
export function isEntryUpdate(
  write: Write,
): write is WriteOfKind<'undoEntry' | 'clearCheque' | 'bounceCheque'> {
  return (
    write.kind === 'undoEntry' || write.kind === 'clearCheque' || write.kind === 'bounceCheque'
  );
}

/**
 * Returns `entry` as it will be after `write`, or the same object if `write` does not concern it.
 * Applying a write that `entry` already reflects changes no value.
 */
export function applyWriteToEntry(entry: Entry, write: OutboxWrite): Entry {
  if (!isEntryUpdate(write)) return entry;
  const isUndoTarget = write.kind === 'undoEntry' && write.entry.id === entry.id;
  const hasSameCheque = entry.cheque !== null && entry.cheque.id === write.cheque?.id;
  if (!isUndoTarget && !hasSameCheque) return entry;

  const cheque = entry.cheque && applyWriteToCheque(entry.cheque, write);
  // Cancelling a cheque undoes its payment, its bounce and its matching debt together.
  const isUndone = isUndoTarget || cheque?.isCancelled;
  return { ...entry, cheque, undoneAt: entry.undoneAt ?? (isUndone ? write.createdAt : null) };
}
