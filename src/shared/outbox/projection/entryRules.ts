// The only functions that record and reverse entries, and so keep a customer's aggregates.

import { v5 as createUuid5 } from 'uuid';

import {
  DEFAULT_CATEGORIES,
  ENTRY_CATEGORIES,
  getBalanceChange,
  getCategoryRule,
} from '@/shared/lib/entryCategories';

import type { WorkingLedger } from './types';
import type { Customer, Entry } from '../model/rows';

/** Above the `sequence` of any synced entry, so that pending ones come last in write order. */
const FIRST_PENDING_SEQUENCE = 2 ** 50;

const LAST_PAYMENT_CATEGORIES = ENTRY_CATEGORIES.filter(
  (category) => getCategoryRule({ type: 'payment', category }).setsLastPayment,
);

export type EntryReference = Pick<Entry, 'id' | 'customerId' | 'type' | 'amount'>;
export type NewEntry = EntryReference & Pick<Entry, 'occurredOn'> & Partial<Entry>;

export interface ProjectedWrite {
  createdAt: string;
}

/** Returns the id that the server gives to a further record of the write `clientId`. */
export function deriveId(clientId: string, name: string): string {
  return createUuid5(name, clientId);
}

function buildEntry(ledger: WorkingLedger, { createdAt }: ProjectedWrite, fields: NewEntry): Entry {
  return {
    note: '',
    chequeId: null,
    alreadyDeducted: false,
    correctsEntryId: null,
    firstCreatedBy: ledger.memberId,
    firstCreatedAt: createdAt,
    ...fields,
    category:
      fields.type === 'cheque_bounce' ? null : (fields.category ?? DEFAULT_CATEGORIES[fields.type]),
    paymentMethod: fields.paymentMethod ?? null,
    revision: 0,
    sequence: FIRST_PENDING_SEQUENCE + ledger.countPendingEntries(),
    source: 'manual',
    createdBy: ledger.memberId,
    createdAt,
    recordedAt: createdAt,
    undoneBy: null,
    undoneAt: null,
    undoRecordedAt: null,
  };
}

function setsLastPayment(entry: Entry): boolean {
  return Boolean(getCategoryRule(entry).setsLastPayment) && !entry.alreadyDeducted;
}

/** `sign` is 1 to record `entry`, and -1 to reverse it. Either restores an archived customer. */
function addToBalance(customer: Customer, entry: EntryReference, sign: 1 | -1): Customer {
  return {
    ...customer,
    balance: customer.balance + sign * getBalanceChange(entry),
    bouncedChequeCount: customer.bouncedChequeCount + (entry.type === 'cheque_bounce' ? sign : 0),
    archived: false,
  };
}

function addToDates(customer: Customer, entry: Entry): Customer {
  const { occurredOn } = entry;
  const updated = { ...customer };
  if (setsLastPayment(entry)) {
    if (!customer.lastPaymentOn || occurredOn >= customer.lastPaymentOn) {
      updated.lastPaymentOn = occurredOn;
      updated.lastPaymentBouncedOn = null;
    }
  } else if (entry.type === 'debt' && !entry.alreadyDeducted) {
    if (!customer.firstDebtOn || occurredOn < customer.firstDebtOn) {
      updated.firstDebtOn = occurredOn;
    }
  }
  return updated;
}

/** Runs after all of a write's entries, since the balance may pass through zero between them. */
function endSettledPromises(ledger: WorkingLedger, entries: EntryReference[]): void {
  for (const { customerId } of entries) {
    const customer = ledger.getCustomer(customerId);
    if (customer?.promisedPaymentDate && customer.balance <= 0) {
      ledger.putCustomer({ ...customer, promisedPaymentDate: null });
    }
  }
}

function insertEntries(
  ledger: WorkingLedger,
  write: ProjectedWrite,
  entries: NewEntry[],
  undoneEntries: Entry[] = [],
): void {
  for (const fields of entries) {
    const customer = ledger.getCustomer(fields.customerId);
    if (!customer) continue;
    const entry = buildEntry(ledger, write, { ...fields, customerId: customer.id });
    ledger.putEntry(entry);
    const updated = addToDates(addToBalance(customer, entry, 1), entry);
    const original = undoneEntries.find(({ id }) => id === entry.correctsEntryId);
    const isNewPayment = setsLastPayment(entry) && !(original && setsLastPayment(original));
    ledger.putCustomer(isNewPayment ? { ...updated, promisedPaymentDate: null } : updated);
  }
}

export function recordEntries(
  ledger: WorkingLedger,
  write: ProjectedWrite,
  entries: NewEntry[],
): void {
  insertEntries(ledger, write, entries);
  endSettledPromises(ledger, entries);
}

/** Undoes `oldEntries`, which the replica need not hold yet, and records `newEntries`. */
export async function replaceEntries(
  ledger: WorkingLedger,
  write: ProjectedWrite,
  oldEntries: EntryReference[],
  newEntries: NewEntry[],
): Promise<void> {
  const { createdAt } = write;
  const undoFields = { undoneBy: ledger.memberId, undoneAt: createdAt, undoRecordedAt: createdAt };
  const undoneEntries: Entry[] = [];
  for (const reference of oldEntries) {
    const entry = await ledger.findEntry(reference.id);
    if (entry) undoneEntries.push({ ...entry, ...undoFields });
    const customer = ledger.getCustomer(reference.customerId);
    if (customer) ledger.putCustomer(addToBalance(customer, reference, -1));
  }
  undoneEntries.forEach((entry) => ledger.putEntry(entry));
  for (const customerId of new Set(oldEntries.map((entry) => entry.customerId))) {
    await recomputeCustomerDates(ledger, customerId);
  }
  insertEntries(ledger, write, newEntries, undoneEntries);
  endSettledPromises(ledger, [...oldEntries, ...newEntries]);
}

export function reverseEntries(
  ledger: WorkingLedger,
  write: ProjectedWrite,
  entries: EntryReference[],
): Promise<void> {
  return replaceEntries(ledger, write, entries, []);
}

/** Derives the customer's dates from the history. Until that has arrived, they stay as they are. */
export async function recomputeCustomerDates(
  ledger: WorkingLedger,
  customerId: string,
): Promise<void> {
  const customer = ledger.getCustomer(customerId);
  if (!customer || !ledger.isHistoryComplete) return;

  const isCounted = 'customerId = ? AND undoneAt IS NULL AND NOT alreadyDeducted';
  const [lastPayment] = await ledger.selectEntries(
    `WHERE ${isCounted} AND type = 'payment' AND category IN (SELECT value FROM json_each(?))
     ORDER BY occurredOn DESC, sequence DESC LIMIT 1`,
    customer.id,
    JSON.stringify(LAST_PAYMENT_CATEGORIES),
  );
  const firstDebts = await ledger.selectEntries(
    `WHERE ${isCounted} AND type = 'debt' ORDER BY occurredOn LIMIT 1`,
    customer.id,
  );
  const bouncedCheques = await ledger.selectCheques(
    "WHERE customerId = ? AND status = 'bounced' AND NOT isCancelled",
    customer.id,
  );
  // An already deducted cheque that bounces is a debt since the day on which it was received.
  const debts = [...firstDebts, ...bouncedCheques.filter((cheque) => cheque.alreadyDeducted)];

  ledger.putCustomer({
    ...customer,
    firstDebtOn: debts.map((debt) => debt.occurredOn).sort()[0] ?? null,
    lastPaymentOn: lastPayment?.occurredOn ?? null,
    lastPaymentBouncedOn:
      bouncedCheques.find((cheque) => cheque.id === lastPayment?.chequeId)?.settledOn ?? null,
  });
}
