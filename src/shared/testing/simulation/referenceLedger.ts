// The server's data, modelled independently of the app: aggregates are derived from the entries.
// A row has only the fields that the rules set, and the model test compares each of them.

import type { Cheque, Customer, Entry } from '@/shared/outbox';

type Row<Full, Name extends keyof Full> = Pick<Full, Name> & Partial<Full>;

export type ReferenceCustomer = Row<Customer, 'id'>;
export type ReferenceCheque = Row<Cheque, 'id' | 'customerId' | 'amount' | 'occurredOn'>;
export type ReferenceEntry = Row<Entry, 'id' | 'customerId' | 'type' | 'amount' | 'occurredOn'>;

/** Its message is the API's error code. */
export class RefusalError extends Error {}

export function requireCondition(condition: unknown, code: string): asserts condition {
  if (!condition) throw new RefusalError(code);
}

export function getRow<Value>(rows: Map<string, Value>, id: string): Value {
  const row = rows.get(id);
  requireCondition(row, 'not_found');
  return row;
}

function cloneRows<Value>(rows: Map<string, Value>): Map<string, Value> {
  return new Map([...rows].map(([id, row]) => [id, { ...row }]));
}

export class ReferenceLedger {
  customers = new Map<string, ReferenceCustomer>();
  cheques = new Map<string, ReferenceCheque>();
  /** In write order. */
  entries = new Map<string, ReferenceEntry>();
  /** The customers whose entries have changed since `clone`. */
  changedCustomerIds = new Set<string>();

  clone(): ReferenceLedger {
    return Object.assign(new ReferenceLedger(), {
      customers: cloneRows(this.customers),
      cheques: cloneRows(this.cheques),
      entries: cloneRows(this.entries),
    });
  }

  getCustomer(id: string): ReferenceCustomer {
    const customer = getRow(this.customers, id);
    return customer.mergedIntoId ? this.getCustomer(customer.mergedIntoId) : customer;
  }

  listLiveEntries(isMatch: (entry: ReferenceEntry) => boolean): ReferenceEntry[] {
    return [...this.entries.values()].filter((entry) => !entry.undoneBy && isMatch(entry));
  }

  getBalance(customerId: string): number {
    return this.listLiveEntries((entry) => entry.customerId === customerId).reduce(
      (sum, { type, amount }) => sum + (type === 'payment' ? -amount : amount),
      0,
    );
  }

  addEntry(entry: ReferenceEntry, createdBy: string): void {
    const customer = this.getCustomer(entry.customerId);
    const defaultCategory = ({ debt: 'sale', payment: 'payment', cheque_bounce: null } as const)[
      entry.type
    ];
    const category = entry.category ?? defaultCategory;
    const original = this.entries.get(entry.correctsEntryId ?? '');
    if (category === 'payment' && !entry.alreadyDeducted && original?.category !== 'payment') {
      customer.promisedPaymentDate = null;
    }
    customer.archived = false;
    this.changedCustomerIds.add(customer.id);
    this.entries.set(entry.id, {
      firstCreatedBy: this.entries.get(entry.correctsEntryId ?? '')?.firstCreatedBy ?? createdBy,
      ...entry,
      category,
      customerId: customer.id,
      createdBy,
      undoneBy: null,
    });
  }

  undoEntries(entries: ReferenceEntry[], undoneBy: string): void {
    for (const entry of entries) {
      entry.undoneBy = undoneBy;
      this.getCustomer(entry.customerId).archived = false;
      this.changedCustomerIds.add(entry.customerId);
    }
  }

  endSettledPromises(): void {
    for (const id of this.changedCustomerIds) {
      if (this.getBalance(id) <= 0) getRow(this.customers, id).promisedPaymentDate = null;
    }
  }

  countReplacements(): void {
    const cheques = [...this.cheques.values()];
    for (const cheque of cheques) {
      cheque.replacementCount = cheques.filter(
        ({ replacesChequeId, isCancelled }) => replacesChequeId === cheque.id && !isCancelled,
      ).length;
    }
  }

  listCustomers(): ReferenceCustomer[] {
    return [...this.customers.values()].map((customer) => {
      const entries = this.listLiveEntries((entry) => entry.customerId === customer.id);
      const bounces = entries.filter(({ type }) => type === 'cheque_bounce');
      const countedEntries = entries
        .filter((entry) => !entry.alreadyDeducted)
        .sort((first, second) => first.occurredOn.localeCompare(second.occurredOn));
      const lastPayment = countedEntries.findLast(({ category }) => category === 'payment');
      const debts = [
        ...countedEntries.filter(({ type }) => type === 'debt'),
        ...bounces
          .filter((bounce) => bounce.alreadyDeducted)
          .map((bounce) => getRow(this.cheques, bounce.chequeId ?? '')),
      ];
      return {
        ...customer,
        balance: this.getBalance(customer.id),
        bouncedChequeCount: bounces.length,
        firstDebtOn: debts.map((debt) => debt.occurredOn).sort()[0] ?? null,
        lastPaymentOn: lastPayment?.occurredOn ?? null,
        lastPaymentBouncedOn:
          bounces.find((bounce) => bounce.chequeId === lastPayment?.id)?.occurredOn ?? null,
      };
    });
  }
}
