import { applyWrite, type WorkingLedger } from './applyWrite';
import { isPendingCheque } from './snapshot';
import type { LedgerView, OutboxWrite, Snapshot } from './types';
import { getCustomerId, getRecordIds, isPendingAt, isQueued } from './writes';

const UNLOADED_VIEW: LedgerView = {
  isLoaded: false,
  customers: [],
  customersById: new Map(),
  pendingCheques: [],
  chequesById: new Map(),
  unsyncedIds: new Set(),
};

function haveSameFields<Row>(row: Row, other: Row | undefined): boolean {
  if (row === other) return true;
  for (const field in row) {
    if (row[field] !== other?.[field]) return false;
  }
  return true;
}

function reuseEqualList<Row>(previous: readonly Row[], next: readonly Row[]): readonly Row[] {
  const isEqual =
    previous.length === next.length &&
    next.every((row, index) => haveSameFields(row, previous[index]));
  return isEqual ? previous : next;
}

/** Whether the snapshot already counts this undo, or the cancellation of its entry's cheque. */
function isRepeatedUndo(write: OutboxWrite, { undoneEntryIds }: Snapshot): boolean {
  return (
    write.kind === 'undoEntry' && getRecordIds(write).some((id) => undoneEntryIds.includes(id))
  );
}

/**
 * Returns the ledger as it will be once the server has the outbox's writes. A customer or list
 * that equals the one in `previousView` keeps its identity, so memoised rows do not render again.
 */
export function applyPendingWrites(
  snapshot: Snapshot | null,
  outbox: readonly OutboxWrite[],
  previousView: LedgerView = UNLOADED_VIEW,
): LedgerView {
  if (!snapshot) return UNLOADED_VIEW;

  const writes = outbox.filter(
    (write) => isPendingAt(write, snapshot.revision) && !isRepeatedUndo(write, snapshot),
  );
  const ledger: WorkingLedger = {
    customers: new Map(snapshot.customers),
    cheques: new Map(snapshot.cheques),
    undoneEntryIds: new Set(
      writes.filter((write) => write.kind === 'undoEntry').map((write) => write.entry.id),
    ),
  };
  for (const write of writes) applyWrite(ledger, write);

  for (const customerId of new Set(writes.map(getCustomerId))) {
    const previousCustomer = previousView.customersById.get(customerId);
    if (previousCustomer && haveSameFields(previousCustomer, ledger.customers.get(customerId))) {
      ledger.customers.set(customerId, previousCustomer);
    }
  }

  const pendingCheques = [...ledger.cheques.values()].filter(isPendingCheque);
  return {
    isLoaded: true,
    customers: reuseEqualList(previousView.customers, [...ledger.customers.values()]),
    customersById: ledger.customers,
    pendingCheques: reuseEqualList(previousView.pendingCheques, pendingCheques),
    chequesById: ledger.cheques,
    unsyncedIds: new Set(outbox.filter(isQueued).flatMap(getRecordIds)),
  };
}
