import {
  deriveId,
  recordEntries,
  reverseEntries,
  type NewEntry,
  type ProjectedWrite,
} from './entryRules';
import type { WorkingLedger } from './types';
import { isPendingCheque, type Cheque, type Entry } from '../model/rows';

export async function findPendingCheque(ledger: WorkingLedger, id: string): Promise<Cheque | null> {
  const cheque = await ledger.findCheque(id);
  return cheque && isPendingCheque(cheque) ? cheque : null;
}

export function buildChequeEntry(cheque: Cheque, id: string, type: Entry['type']): NewEntry {
  const { customerId, amount, occurredOn, alreadyDeducted } = cheque;
  return { id, type, customerId, amount, occurredOn, alreadyDeducted, chequeId: cheque.id };
}

// The next two derive entries from the cheque, which the replica has before it has the history.

function listPaymentEntries(cheque: Cheque): NewEntry[] {
  const payment = buildChequeEntry(cheque, cheque.id, 'payment');
  if (!cheque.alreadyDeducted) return [payment];
  return [buildChequeEntry(cheque, deriveId(cheque.id, 'debt'), 'debt'), payment];
}

async function listBounceEntries(ledger: WorkingLedger, cheque: Cheque): Promise<NewEntry[]> {
  if (cheque.bounceEntryId === null) return [];
  const fees = await ledger.selectEntries(
    "WHERE chequeId = ? AND category = 'fee' AND undoneAt IS NULL",
    cheque.id,
  );
  return [buildChequeEntry(cheque, cheque.bounceEntryId, 'cheque_bounce'), ...fees];
}

export function recordCheque(ledger: WorkingLedger, write: ProjectedWrite, cheque: Cheque): void {
  const customer = ledger.getCustomer(cheque.customerId);
  if (!customer) return;
  ledger.putCheque({ ...cheque, customerId: customer.id });
  recordEntries(ledger, write, listPaymentEntries(cheque));
}

/** Undoes the cheque's bounce, with its fee. */
export async function reopenCheque(
  ledger: WorkingLedger,
  write: ProjectedWrite,
  cheque: Cheque,
): Promise<void> {
  ledger.putCheque({ ...cheque, status: 'pending', settledOn: null, bounceEntryId: null });
  await reverseEntries(ledger, write, await listBounceEntries(ledger, cheque));
}

/** Undoes every entry of the cheque. */
export async function cancelCheque(
  ledger: WorkingLedger,
  write: ProjectedWrite,
  cheque: Cheque,
): Promise<void> {
  ledger.putCheque({ ...cheque, isCancelled: true });
  const bounceEntries = await listBounceEntries(ledger, cheque);
  await reverseEntries(ledger, write, [...listPaymentEntries(cheque), ...bounceEntries]);
}
