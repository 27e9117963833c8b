import type { CalendarDate } from '@/shared/lib/dates';
import type { MinorUnits } from '@/shared/lib/money';

import { isPendingCheque } from './snapshot';
import type { Cheque, Customer, OutboxWrite, UndoneEntry, WriteOfKind } from './types';

/** A working copy of the snapshot. Its maps are mutated; the rows in them are only replaced. */
export interface WorkingLedger {
  customers: Map<string, Customer>;
  cheques: Map<string, Cheque>;
  /** The entries that a pending write undoes. Their dates must not reach a customer. */
  undoneEntryIds: ReadonlySet<string>;
}

type Entry = UndoneEntry & { occurredOn: CalendarDate };

export function getBalanceChange({ type, amount }: Pick<Entry, 'type' | 'amount'>): MinorUnits {
  return type === 'payment' ? -amount : amount;
}

/** Returns the cheque that `write` creates. */
export function buildCheque(write: WriteOfKind<'createCheque'>): Cheque {
  const { clientId, customerId, amount, bank, number, dueDate, alreadyDeducted } = write;
  const fields = { customerId, amount, bank, number, dueDate, alreadyDeducted };
  return { ...fields, id: clientId, status: 'pending', isCancelled: false, bounceEntryId: null };
}

function updateCustomer(
  ledger: WorkingLedger,
  customerId: string,
  getChanges: (customer: Customer) => Partial<Customer>,
): void {
  const customer = ledger.customers.get(customerId);
  if (customer) ledger.customers.set(customerId, { ...customer, ...getChanges(customer) });
}

function getDateChanges(customer: Customer, { type, occurredOn }: Entry): Partial<Customer> {
  if (type === 'payment' && (!customer.lastPaymentOn || occurredOn > customer.lastPaymentOn)) {
    return { lastPaymentOn: occurredOn };
  }
  if (type === 'debt' && (!customer.firstDebtOn || occurredOn < customer.firstDebtOn)) {
    return { firstDebtOn: occurredOn };
  }
  return {};
}

function addEntry(ledger: WorkingLedger, entry: Entry): void {
  updateCustomer(ledger, entry.customerId, (customer) => ({
    ...(ledger.undoneEntryIds.has(entry.id) ? {} : getDateChanges(customer, entry)),
    balance: customer.balance + getBalanceChange(entry),
    archived: false,
  }));
}

function addCheque(ledger: WorkingLedger, write: WriteOfKind<'createCheque'>): void {
  const { clientId: id, customerId, amount, occurredOn } = write;
  if (!ledger.customers.has(customerId)) return;
  ledger.cheques.set(id, buildCheque(write));
  addEntry(ledger, { id, customerId, type: 'payment', amount, occurredOn });
  if (write.alreadyDeducted) addEntry(ledger, { id, customerId, type: 'debt', amount, occurredOn });
}

function settleCheque(
  ledger: WorkingLedger,
  write: WriteOfKind<'clearCheque' | 'bounceCheque'>,
): void {
  const cheque = ledger.cheques.get(write.cheque.id);
  // The server will refuse this write: the cheque was settled or cancelled before it.
  if (!cheque || !isPendingCheque(cheque)) return;

  if (write.kind === 'clearCheque') {
    ledger.cheques.set(cheque.id, { ...cheque, status: 'cleared' });
    return;
  }
  const { customerId, amount } = cheque;
  const { clientId: id, occurredOn } = write;
  ledger.cheques.set(cheque.id, { ...cheque, status: 'bounced', bounceEntryId: id });
  addEntry(ledger, { id, customerId, type: 'cheque_bounce', amount, occurredOn });
  updateCustomer(ledger, customerId, (customer) => ({
    bouncedChequeCount: customer.bouncedChequeCount + 1,
  }));
}

function adjustBalance(ledger: WorkingLedger, customerId: string, change: MinorUnits): void {
  updateCustomer(ledger, customerId, ({ balance }) => ({ balance: balance + change }));
}

function reverseBounce(ledger: WorkingLedger, { customerId, amount }: Cheque): void {
  updateCustomer(ledger, customerId, (customer) => ({
    balance: customer.balance - amount,
    bouncedChequeCount: customer.bouncedChequeCount - 1,
  }));
}

function undoEntry(ledger: WorkingLedger, write: WriteOfKind<'undoEntry'>): void {
  const { entry } = write;
  if (!write.cheque) {
    adjustBalance(ledger, entry.customerId, -getBalanceChange(entry));
    return;
  }

  // The ledger holds every pending cheque. If it lacks this one, the write's copy is out of date.
  const cheque =
    ledger.cheques.get(write.cheque.id) ?? (isPendingCheque(write.cheque) ? null : write.cheque);
  if (!cheque || cheque.isCancelled) return;

  if (entry.type !== 'cheque_bounce') {
    ledger.cheques.set(cheque.id, { ...cheque, isCancelled: true });
    if (!cheque.alreadyDeducted) adjustBalance(ledger, cheque.customerId, cheque.amount);
    if (cheque.status === 'bounced') reverseBounce(ledger, cheque);
  } else if (cheque.bounceEntryId === entry.id) {
    ledger.cheques.set(cheque.id, { ...cheque, status: 'pending', bounceEntryId: null });
    reverseBounce(ledger, cheque);
  }
}

/** Does to `ledger` what the server does when it accepts `write`. */
export function applyWrite(ledger: WorkingLedger, write: OutboxWrite): void {
  switch (write.kind) {
    case 'createCustomer':
      ledger.customers.set(write.clientId, {
        ...write.fields,
        id: write.clientId,
        archived: false,
        createdAt: write.createdAt,
        lastRemindedAt: null,
        balance: 0,
        lastPaymentOn: null,
        firstDebtOn: null,
        bouncedChequeCount: 0,
      });
      return;
    case 'updateCustomer':
      return updateCustomer(ledger, write.customerId, () => write.changes);
    case 'createEntry':
      return addEntry(ledger, { ...write, id: write.clientId });
    case 'undoEntry':
      return undoEntry(ledger, write);
    case 'createCheque':
      return addCheque(ledger, write);
    case 'clearCheque':
    case 'bounceCheque':
      return settleCheque(ledger, write);
  }
}
