import { v5 as createUuid5 } from 'uuid';

import { isPendingCheque, type Write } from '@/shared/outbox/model';

import type { Choices, KindModel } from './kindModel';
import { buildChequeWrite } from '../../builders';
import {
  getRow,
  requireCondition,
  type ReferenceCheque,
  type ReferenceLedger,
} from '../referenceLedger';

function getPendingCheque(ledger: ReferenceLedger, id: string): ReferenceCheque {
  const cheque = getRow(ledger.cheques, id);
  requireCondition(cheque.status === 'pending' && !cheque.isCancelled, 'cheque_not_pending');
  return cheque;
}

function getEntryFields({ id, customerId, amount, occurredOn, alreadyDeducted }: ReferenceCheque) {
  return { chequeId: id, customerId, amount, occurredOn, alreadyDeducted };
}

function generateSettlement(kind: 'clearCheque' | 'bounceCheque', choices: Choices): Write[] {
  const cheque = choices.pickItem(choices.cheques.filter(isPendingCheque));
  return cheque ? [{ kind, clientId: choices.clientId, cheque, occurredOn: choices.date }] : [];
}

export const createCheque: KindModel = {
  route: 'POST /cheques',
  weight: 3,
  generateWrites: ({ customer, amount, date, pickItem }) =>
    (pickItem([[false], [true], [false, false, false]]) ?? []).map((alreadyDeducted) =>
      buildChequeWrite(customer.id, { amount, occurredOn: date, alreadyDeducted }),
    ),
  applyOperation(ledger, { clientId: id, memberId, fields }) {
    const customerId = ledger.getCustomer(fields.customerId).id;
    const cheque = { ...fields, id, customerId, status: 'pending', isCancelled: false };
    ledger.cheques.set(id, cheque);
    const entry = getEntryFields(cheque);
    if (cheque.alreadyDeducted) {
      ledger.addEntry({ ...entry, id: createUuid5('debt', id), type: 'debt' }, memberId);
    }
    ledger.addEntry({ ...entry, id, type: 'payment' }, memberId);
  },
};

export const clearCheque: KindModel = {
  route: 'POST /cheques/{id}/clear',
  weight: 1,
  generateWrites: (choices) => generateSettlement('clearCheque', choices),
  applyOperation(ledger, { targetId, fields }) {
    const cheque = getPendingCheque(ledger, targetId);
    Object.assign(cheque, { status: 'cleared', settledOn: fields.occurredOn });
  },
};

export const bounceCheque: KindModel = {
  route: 'POST /cheques/{id}/bounce',
  weight: 2,
  readsHistory: true,
  generateWrites: (choices) => generateSettlement('bounceCheque', choices),
  applyOperation(ledger, { clientId: id, memberId, targetId, fields: { occurredOn } }) {
    const cheque = getPendingCheque(ledger, targetId);
    Object.assign(cheque, { status: 'bounced', settledOn: occurredOn, bounceEntryId: id });
    ledger.addEntry({ ...getEntryFields(cheque), id, type: 'cheque_bounce', occurredOn }, memberId);
  },
};
