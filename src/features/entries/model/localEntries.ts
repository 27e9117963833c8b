import { buildCheque, type Cheque, type OutboxWrite } from '@/shared/outbox/model';

import type { Entry } from './entry';

type UndoWrite = Extract<OutboxWrite, { kind: 'undoEntry' }>;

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

function updateCheque(entry: Entry, chequeId: string, changes: Partial<Cheque>): Entry {
  return entry.cheque?.id === chequeId
    ? { ...entry, cheque: { ...entry.cheque, ...changes } }
    : entry;
}

function markUndone(entry: Entry, write: UndoWrite): Entry {
  return { ...entry, undoneAt: entry.undoneAt ?? write.createdAt };
}

function applyUndo(entry: Entry, write: UndoWrite): Entry {
  const { cheque } = write;
  if (cheque !== null && write.entry.type !== 'cheque_bounce') {
    // Cancelling a cheque undoes its payment, its bounce and its matching debt together.
    return entry.cheque?.id === cheque.id
      ? updateCheque(markUndone(entry, write), cheque.id, { isCancelled: true })
      : entry;
  }
  const updatedEntry = entry.id === write.entry.id ? markUndone(entry, write) : entry;
  return cheque === null
    ? updatedEntry
    : updateCheque(updatedEntry, cheque.id, { status: 'pending', bounceEntryId: null });
}

/**
 * Returns `entry` as it will be after `write`, or the same object if `write` does not concern it.
 * Applying a write that `entry` already reflects changes no value.
 */
export function applyWriteToEntry(entry: Entry, write: OutboxWrite): Entry {
  switch (write.kind) {
    case 'undoEntry':
      return applyUndo(entry, write);
    case 'clearCheque':
      return updateCheque(entry, write.cheque.id, { status: 'cleared' });
    case 'bounceCheque':
      return updateCheque(entry, write.cheque.id, {
        status: 'bounced',
        bounceEntryId: write.clientId,
      });
    default:
      return entry;
  }
}
