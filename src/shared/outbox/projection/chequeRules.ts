import { deriveId, reverseEntries, type NewEntry, type ProjectedWrite } from './entryRules';
import type { WorkingLedger } from './types';
import { canTakeStep, type ChequeStep } from '../model/chequeTransitions';
import type { Cheque, ChequeEvent, Entry } from '../model/rows';

type ChequeWrite = ProjectedWrite & { clientId: string };
export type NewChequeEvent = Omit<ChequeEvent, 'memberId' | 'at' | 'clientId'>;

/** Returns null if the cheque's state refuses `step`. */
export async function findChequeForStep(
  ledger: WorkingLedger,
  id: string,
  step: ChequeStep,
): Promise<Cheque | null> {
  const cheque = await ledger.findCheque(id);
  return cheque && canTakeStep(cheque, step) ? cheque : null;
}

/** Puts `cheque`, with `events` added to its timeline. */
export function putChequeStep(
  ledger: WorkingLedger,
  { clientId, createdAt }: ChequeWrite,
  cheque: Cheque,
  ...events: NewChequeEvent[]
): void {
  const author = { memberId: ledger.memberId, at: createdAt, clientId };
  const newEvents = events.map((event) => ({ ...event, ...author }));
  ledger.putCheque({ ...cheque, events: [...cheque.events, ...newEvents] });
}

export function buildChequeEntry(cheque: Cheque, id: string, type: Entry['type']): NewEntry {
  const { customerId, amount, occurredOn, alreadyDeducted } = cheque;
  return { id, type, customerId, amount, occurredOn, alreadyDeducted, chequeId: cheque.id };
}

/** Derives the entries from `cheque`, since the replica can lack them until it has the history. */
export function listPaymentEntries(cheque: Cheque, paymentFields: Partial<Entry> = {}): NewEntry[] {
  const payment = { ...buildChequeEntry(cheque, cheque.id, 'payment'), ...paymentFields };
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

/** Undoes the cheque's bounce, with its fee. */
export async function reopenCheque(
  ledger: WorkingLedger,
  write: ChequeWrite,
  cheque: Cheque,
): Promise<void> {
  if (!canTakeStep(cheque, 'undoBounce')) return;
  putChequeStep(
    ledger,
    write,
    { ...cheque, status: 'pending', settledOn: null, bounceEntryId: null, bounceReason: null },
    { action: 'cheque_bounce_undone' },
  );
  await reverseEntries(ledger, write, await listBounceEntries(ledger, cheque));
}

/** Undoes every entry of the cheque. */
export async function cancelCheque(
  ledger: WorkingLedger,
  write: ChequeWrite,
  cheque: Cheque,
): Promise<void> {
  if (!canTakeStep(cheque, 'cancel')) return;
  const replaced = cheque.replacesChequeId && (await ledger.findCheque(cheque.replacesChequeId));
  if (replaced) ledger.putCheque({ ...replaced, replacementCount: replaced.replacementCount - 1 });
  putChequeStep(ledger, write, { ...cheque, isCancelled: true }, { action: 'cheque_cancelled' });
  const bounceEntries = await listBounceEntries(ledger, cheque);
  await reverseEntries(ledger, write, [...listPaymentEntries(cheque), ...bounceEntries]);
}
