import { v5 as createUuid5 } from 'uuid';

import { isPendingCheque, type ChequeChanges } from '@/shared/outbox/model';

import type { Choices, KindModel, Operation } from './kindModel';
import { buildChequeWrite } from '../../builders';
import {
  getRow,
  requireCondition,
  type ReferenceCheque,
  type ReferenceLedger,
} from '../referenceLedger';

const CHANGES: ChequeChanges[] = [
  { location: 'deposited', endorseeName: null },
  { location: 'endorsed', endorseeName: 'Carmel Cement' },
  { dueDate: '2027-09-01' },
  { number: '42', drawerName: 'Lina' },
];

function getPendingCheque(ledger: ReferenceLedger, id: string): ReferenceCheque {
  const cheque = getRow(ledger.cheques, id);
  requireCondition(cheque.status === 'pending' && !cheque.isCancelled, 'cheque_not_pending');
  return cheque;
}

function getEntryFields({ id, customerId, amount, occurredOn, alreadyDeducted }: ReferenceCheque) {
  return { chequeId: id, customerId, amount, occurredOn, alreadyDeducted };
}

function addCheque(
  ledger: ReferenceLedger,
  { clientId: id, memberId, fields }: Operation,
  original?: ReferenceCheque,
): void {
  const { note, ...chequeFields } = fields;
  const cheque = {
    location: 'in_hand',
    ...original,
    drawerName: null,
    ...chequeFields,
    id,
    customerId: ledger.getCustomer(fields.customerId).id,
    status: 'pending',
    settledOn: null,
    isCancelled: false,
    correctsChequeId: original?.id ?? null,
  };
  ledger.cheques.set(id, cheque);
  const entry = getEntryFields(cheque);
  if (cheque.alreadyDeducted) {
    ledger.addEntry({ ...entry, id: createUuid5('debt', id), type: 'debt' }, memberId);
  }
  const correctsEntryId = cheque.correctsChequeId;
  ledger.addEntry({ ...entry, id, type: 'payment', note: note ?? '', correctsEntryId }, memberId);
}

function pickPendingCheque({ cheques, pickItem }: Choices) {
  return pickItem(cheques.filter(isPendingCheque));
}

export const createCheque: KindModel = {
  route: 'POST /cheques',
  weight: 4,
  readsHistory: true,
  generateWrites({ customer, amount, date: occurredOn, cheques, pickItem }) {
    const replacesChequeId = pickItem(cheques.filter(({ status }) => status === 'bounced'))?.id;
    const variants = [
      [{}],
      [{ alreadyDeducted: true }],
      [{}, {}, {}],
      [{ replacesChequeId }],
      [{ replacesChequeId }],
    ];
    return (pickItem<object[]>(variants) ?? []).map((fields) =>
      buildChequeWrite(customer.id, { amount, occurredOn, ...fields }),
    );
  },
  applyOperation(ledger, operation) {
    const { replacesChequeId } = operation.fields;
    if (replacesChequeId) {
      const { status, isCancelled } = getRow(ledger.cheques, replacesChequeId);
      requireCondition(status === 'bounced' && !isCancelled, 'cheque_not_bounced');
    }
    addCheque(ledger, operation);
    ledger.countReplacements();
  },
};

export const updateCheque: KindModel = {
  route: 'PATCH /cheques/{id}',
  weight: 1,
  generateWrites(choices) {
    const cheque = pickPendingCheque(choices);
    const changes = choices.pickItem(CHANGES) ?? {};
    return cheque ? [{ kind: 'updateCheque', clientId: choices.clientId, cheque, changes }] : [];
  },
  applyOperation(ledger, { targetId, fields }) {
    Object.assign(getPendingCheque(ledger, targetId), fields);
  },
};

export const correctCheque: KindModel = {
  route: 'POST /cheques/{id}/correct',
  weight: 2,
  readsHistory: true,
  generateWrites({ customer, amount, date: occurredOn, cheques, pickItem }) {
    const cheque = pickItem(cheques);
    const alreadyDeducted = pickItem([false, false, true]);
    const fields = buildChequeWrite(customer.id, { amount, occurredOn, alreadyDeducted });
    return cheque ? [{ ...fields, kind: 'correctCheque', cheque, note: 'Corrected' }] : [];
  },
  applyOperation(ledger, operation) {
    const original = getRow(ledger.cheques, operation.targetId);
    requireCondition(!original.isCancelled, 'already_undone');
    requireCondition(original.status !== 'bounced', 'cheque_not_pending');
    original.isCancelled = true;
    ledger.undoEntries(
      ledger.listLiveEntries(({ chequeId }) => chequeId === original.id),
      operation.memberId,
    );
    addCheque(ledger, operation, original);
  },
};

export const clearCheque: KindModel = {
  route: 'POST /cheques/{id}/clear',
  weight: 1,
  generateWrites(choices) {
    const { clientId, date: occurredOn } = choices;
    const cheque = pickPendingCheque(choices);
    return cheque ? [{ kind: 'clearCheque', clientId, cheque, occurredOn }] : [];
  },
  applyOperation(ledger, { targetId, fields }) {
    const cheque = getPendingCheque(ledger, targetId);
    Object.assign(cheque, { status: 'cleared', settledOn: fields.occurredOn });
  },
};

export const bounceCheque: KindModel = {
  route: 'POST /cheques/{id}/bounce',
  weight: 3,
  readsHistory: true,
  generateWrites(choices) {
    const { clientId, date: occurredOn, amount, pickItem } = choices;
    const cheque = pickPendingCheque(choices);
    const details = pickItem([{}, { reason: 'no_funds', feeAmount: amount }]);
    return cheque ? [{ kind: 'bounceCheque', clientId, cheque, occurredOn, ...details }] : [];
  },
  applyOperation(ledger, { clientId: id, memberId, targetId, fields }) {
    const { occurredOn, reason: bounceReason = null, feeAmount: amount } = fields;
    const cheque = getPendingCheque(ledger, targetId);
    Object.assign(cheque, {
      status: 'bounced',
      settledOn: occurredOn,
      bounceEntryId: id,
      bounceReason,
    });
    const entry = { ...getEntryFields(cheque), occurredOn };
    ledger.addEntry({ ...entry, id, type: 'cheque_bounce' }, memberId);
    if (!amount) return;
    const fee = { ...entry, id: createUuid5('fee', id), amount, alreadyDeducted: false };
    ledger.addEntry({ ...fee, type: 'debt', category: 'fee' }, memberId);
  },
};
