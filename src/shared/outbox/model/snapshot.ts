import type { Cheque, Customer, Snapshot } from './types';

const MAX_UNDONE_ENTRY_COUNT = 500;
const MAX_SETTLED_CHEQUE_COUNT = 200;

/** The rows of `GET /ledger`: all of them, or those that changed since a revision. */
export interface LedgerChanges {
  revision: number;
  customers: Customer[];
  cheques: Cheque[];
  undoneEntryIds?: readonly string[];
}

export function isPendingCheque(cheque: Cheque): boolean {
  return cheque.status === 'pending' && !cheque.isCancelled;
}

/** Rows keep their position, so a change touches few of the stored chunks. */
export function mergeChanges(snapshot: Snapshot | null, changes: LedgerChanges): Snapshot {
  const customers = new Map(snapshot?.customers);
  for (const customer of changes.customers) customers.set(customer.id, customer);

  const cheques = new Map(snapshot?.cheques);
  for (const cheque of changes.cheques) {
    // A settled cheque moves to the end, so that the least recently changed ones are evicted.
    if (!isPendingCheque(cheque)) cheques.delete(cheque.id);
    cheques.set(cheque.id, cheque);
  }
  const settledCheques = [...cheques.values()].filter((cheque) => !isPendingCheque(cheque));
  for (const { id } of settledCheques.slice(0, -MAX_SETTLED_CHEQUE_COUNT)) cheques.delete(id);

  const undoneEntryIds = [...(snapshot?.undoneEntryIds ?? []), ...(changes.undoneEntryIds ?? [])];
  return {
    revision: changes.revision,
    customers,
    cheques,
    undoneEntryIds: undoneEntryIds.slice(-MAX_UNDONE_ENTRY_COUNT),
  };
}
