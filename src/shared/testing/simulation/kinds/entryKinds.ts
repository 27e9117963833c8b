import type { KindModel } from './kindModel';
import { buildEntryWrite } from '../../builders';
import { getRow, requireCondition } from '../referenceLedger';

const ENTRY_VARIANTS = [
  { type: 'debt' },
  { type: 'payment' },
  { type: 'debt', category: 'fee' },
  { type: 'payment', category: 'return' },
  { type: 'payment', category: 'payment', paymentMethod: 'cash' },
  { type: 'payment', paymentMethod: 'transfer' },
  { type: 'debt', category: 'refund', paymentMethod: 'cash' },
  { type: 'debt', category: 'opening' },
  { type: 'payment', category: 'opening' },
  { type: 'payment', category: 'discount' },
  { type: 'payment', category: 'write_off' },
] as const;

const checkDebtLimit: KindModel['checkResult'] = (ledger, { fields }, previous) => {
  const { id, limitMode, limitAmount } = ledger.getCustomer(fields.customerId);
  if (fields.type !== 'debt' || limitMode !== 'block') return;
  const maxBalance = Math.max(limitAmount ?? Infinity, previous.getBalance(id));
  requireCondition(ledger.getBalance(id) <= maxBalance, 'limit_reached');
};

export const createEntry: KindModel = {
  route: 'POST /entries',
  weight: 5,
  generateWrites: ({ customer, amount, date, pickItem }) => [
    buildEntryWrite(customer.id, { amount, occurredOn: date, ...pickItem(ENTRY_VARIANTS) }),
  ],
  applyOperation(ledger, { clientId: id, memberId, fields }) {
    ledger.addEntry({ ...fields, id }, memberId);
  },
  checkResult: checkDebtLimit,
};

export const correctEntry: KindModel = {
  route: 'POST /entries/{id}/correct',
  weight: 3,
  readsHistory: true,
  generateWrites({ customer, amount, date, entries, pickItem }) {
    const entry = pickItem(entries.filter(({ chequeId }) => chequeId === null));
    const fields = buildEntryWrite(customer.id, {
      amount,
      occurredOn: date,
      ...pickItem(ENTRY_VARIANTS),
    });
    return entry ? [{ ...fields, kind: 'correctEntry', entry }] : [];
  },
  applyOperation(ledger, { clientId: id, memberId, targetId, fields }) {
    const original = getRow(ledger.entries, targetId);
    requireCondition(!original.undoneBy, 'already_undone');
    ledger.undoEntries([original], memberId);
    ledger.addEntry({ ...fields, id, correctsEntryId: targetId }, memberId);
  },
  checkResult: checkDebtLimit,
};

export const undoEntry: KindModel = {
  route: 'POST /entries/{id}/undo',
  weight: 4,
  readsHistory: true,
  generateWrites({ clientId, entries, cheques, pickItem }) {
    const entry = pickItem(entries);
    const cheque = cheques.find(({ id }) => id === entry?.chequeId) ?? null;
    return entry ? [{ kind: 'undoEntry', clientId, entry, cheque }] : [];
  },
  applyOperation(ledger, { targetId, memberId }) {
    const entry = getRow(ledger.entries, targetId);
    requireCondition(!entry.undoneBy, 'already_undone');
    if (!entry.chequeId || entry.category === 'fee') return ledger.undoEntries([entry], memberId);

    const cheque = getRow(ledger.cheques, entry.chequeId);
    requireCondition(!cheque.replacementCount, 'cheque_replaced');
    const entries = ledger.listLiveEntries(({ chequeId }) => chequeId === cheque.id);
    if (entry.type === 'cheque_bounce') {
      Object.assign(cheque, {
        status: 'pending',
        settledOn: null,
        bounceEntryId: null,
        bounceReason: null,
      });
      const fees = entries.filter(({ category }) => category === 'fee');
      ledger.undoEntries([entry, ...fees], memberId);
    } else {
      cheque.isCancelled = true;
      ledger.countReplacements();
      ledger.undoEntries(entries, memberId);
    }
  },
};
