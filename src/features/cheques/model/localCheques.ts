import { applyWriteToCheque } from '@/features/entries';
import type { CalendarDate } from '@/shared/lib/dates';
import { parseCheque, type Cheque, type ChequeRow, type OutboxWrite } from '@/shared/outbox/model';

export type SettledStatus = Exclude<Cheque['status'], 'pending'>;

export interface SettledCheque extends Cheque {
  settledOn: CalendarDate;
}

/** A cancelled cheque keeps its last `status`, which no longer describes it. */
export function getChequeState(cheque: Cheque): Cheque['status'] | 'cancelled' {
  return cheque.isCancelled ? 'cancelled' : cheque.status;
}

interface SettledListInput {
  status: SettledStatus;
  /** The server's cheques of that status, most recently settled first. */
  rows: readonly ChequeRow[];
  /** Oldest first. */
  localWrites: readonly OutboxWrite[];
  pendingCheques: readonly Cheque[];
}

/** Returns the Cleared or Bounced list as it will be once `localWrites` are synced. */
export function buildSettledList(input: SettledListInput): SettledCheque[] {
  const { status, rows, localWrites, pendingCheques } = input;
  // Oldest first, so that the map appends the cheques that were settled on this device.
  const chequesById = new Map<string, SettledCheque>();
  for (const row of [...rows].reverse()) {
    chequesById.set(row.id, { ...parseCheque(row), settledOn: row.settledOn ?? row.dueDate });
  }

  for (const write of localWrites) {
    if (!('cheque' in write) || !write.cheque) continue;
    let cheque = chequesById.get(write.cheque.id);
    if (write.kind !== 'undoEntry' && (!cheque || cheque.status === 'pending')) {
      chequesById.delete(write.cheque.id);
      cheque = { ...write.cheque, settledOn: write.occurredOn };
    }
    if (cheque) chequesById.set(cheque.id, applyWriteToCheque(cheque, write));
  }

  // A page and the ledger can be of different revisions, and a cheque belongs in one tab.
  const pendingIds = new Set(pendingCheques.map((cheque) => cheque.id));
  return [...chequesById.values()]
    .filter((cheque) => getChequeState(cheque) === status && !pendingIds.has(cheque.id))
    .reverse();
}
