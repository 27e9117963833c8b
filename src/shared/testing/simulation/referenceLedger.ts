// The server's rules, written independently of the app's: balances are summed from entries.

export interface Operation {
  kind: string;
  clientId: string;
  /** The customer, cheque or entry that the operation acts on. */
  targetId: string;
  /** The fields of the request body, with amounts in minor units. */
  fields: { type?: string; amount?: number; alreadyDeducted?: boolean; [name: string]: unknown };
}

export interface ReferenceEntry {
  id: string;
  customerId: string;
  type: string;
  amount: number;
  chequeId?: string;
  isUndone?: boolean;
}

export interface ReferenceCheque {
  id: string;
  customerId: string;
  amount: number;
  status: string;
  isCancelled: boolean;
  bounceEntryId: string | null;
}

type ReferenceCustomer = { id: string; limitAmount?: number | null; limitMode?: string };

export class ReferenceLedger {
  customers = new Map<string, ReferenceCustomer>();
  entries = new Map<string, ReferenceEntry>();
  cheques = new Map<string, ReferenceCheque>();

  /** Applies `operations` in order, and skips those that `apply` refuses. */
  constructor(operations: Operation[] = []) {
    operations.forEach((operation) => this.apply(operation));
  }

  listLiveEntries(customerId: string): ReferenceEntry[] {
    return [...this.entries.values()].filter(
      (entry) => entry.customerId === customerId && !entry.isUndone,
    );
  }

  getBalance(customerId: string): number {
    return this.listLiveEntries(customerId).reduce(
      (sum, { type, amount }) => sum + (type === 'payment' ? -amount : amount),
      0,
    );
  }

  countBounces(customerId: string): number {
    return this.listLiveEntries(customerId).filter(({ type }) => type === 'cheque_bounce').length;
  }

  exceedsLimit({ targetId, fields: { type, amount = 0 } }: Operation): boolean {
    const customer = this.customers.get(targetId);
    if (type !== 'debt' || customer?.limitMode !== 'block') return false;
    return this.getBalance(targetId) + amount > (customer.limitAmount ?? Infinity);
  }

  /** Returns the error code of a refusal. The debt limit is the caller's to check. */
  apply(operation: Operation): string | void {
    const { kind, clientId: id, targetId, fields } = operation;
    if (kind === 'undoEntry') return this.undoEntry(targetId);
    if (kind === 'clearCheque' || kind === 'bounceCheque') return this.settleCheque(operation);
    if (kind === 'createCustomer') return void this.customers.set(id, { ...fields, id });

    const customer = this.customers.get(targetId);
    if (!customer) return 'not_found';
    if (kind === 'updateCustomer') return void Object.assign(customer, fields);

    const record = { id, customerId: targetId, amount: fields.amount ?? 0 };
    if (kind === 'createEntry')
      return void this.entries.set(id, { ...record, type: fields.type ?? '' });

    this.cheques.set(id, {
      ...fields,
      ...record,
      status: 'pending',
      isCancelled: false,
      bounceEntryId: null,
    });
    this.entries.set(id, { ...record, type: 'payment', chequeId: id });
    if (fields.alreadyDeducted) {
      this.entries.set(`${id}-debt`, { ...record, id: `${id}-debt`, type: 'debt', chequeId: id });
    }
  }

  private settleCheque({ kind, clientId: id, targetId }: Operation): string | void {
    const cheque = this.cheques.get(targetId);
    if (!cheque) return 'not_found';
    if (cheque.status !== 'pending' || cheque.isCancelled) return 'cheque_not_pending';
    if (kind === 'clearCheque') return void Object.assign(cheque, { status: 'cleared' });

    const { customerId, amount } = cheque;
    Object.assign(cheque, { status: 'bounced', bounceEntryId: id });
    this.entries.set(id, { id, customerId, amount, type: 'cheque_bounce', chequeId: cheque.id });
  }

  private undoEntry(entryId: string): string | void {
    const entry = this.entries.get(entryId);
    if (!entry) return 'not_found';
    if (entry.isUndone) return 'already_undone';
    entry.isUndone = true;

    const cheque = this.cheques.get(entry.chequeId ?? '');
    if (!cheque) return;
    if (entry.type === 'cheque_bounce')
      return void Object.assign(cheque, { status: 'pending', bounceEntryId: null });
    cheque.isCancelled = true;
    for (const other of this.entries.values()) {
      if (other.chequeId === cheque.id) other.isUndone = true;
    }
  }
}
