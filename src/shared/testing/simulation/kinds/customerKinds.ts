import type { KindModel } from './kindModel';
import { buildCustomerUpdate, buildCustomerWrite } from '../../builders';
import { requireCondition } from '../referenceLedger';

export const createCustomer: KindModel = {
  route: 'POST /customers',
  weight: 1,
  generateWrites: () => [buildCustomerWrite()],
  applyOperation(ledger, { clientId: id, fields }) {
    ledger.customers.set(id, { ...fields, id, archived: false });
  },
};

export const updateCustomer: KindModel = {
  route: 'PATCH /customers/{id}',
  weight: 2,
  generateWrites({ customer, amount, date, pickItem }) {
    const changes = pickItem([
      { limitAmount: amount, limitMode: 'block' as const },
      { name: `Customer ${amount}` },
      { archived: true },
      { promisedPaymentDate: date },
    ]);
    return [buildCustomerUpdate(customer.id, { ...changes })];
  },
  applyOperation(ledger, { targetId, fields }) {
    Object.assign(ledger.getCustomer(targetId), fields);
  },
};

export const mergeCustomers: KindModel = {
  route: 'POST /customers/{id}/merge',
  weight: 1,
  readsHistory: true,
  generateWrites({ clientId, customer: { id, name }, customers, pickItem }) {
    const target = pickItem(customers.filter((customer) => customer.id !== id));
    return target
      ? [
          {
            kind: 'mergeCustomers',
            clientId,
            customerId: id,
            duplicateName: name,
            targetId: target.id,
          },
        ]
      : [];
  },
  applyOperation(ledger, { targetId, fields }) {
    const duplicate = ledger.getCustomer(targetId);
    const kept = ledger.getCustomer(fields.targetId);
    requireCondition(duplicate !== kept, 'validation_failed');

    kept.archived &&= duplicate.archived && ledger.getBalance(duplicate.id) === 0;
    kept.promisedPaymentDate ??= duplicate.promisedPaymentDate ?? null;
    if (kept.limitAmount === null && duplicate.limitAmount !== null) {
      Object.assign(kept, { limitAmount: duplicate.limitAmount, limitMode: duplicate.limitMode });
    }
    for (const row of [...ledger.entries.values(), ...ledger.cheques.values()]) {
      if (row.customerId === duplicate.id) row.customerId = kept.id;
    }
    Object.assign(duplicate, { mergedIntoId: kept.id, archived: true });
    ledger.changedCustomerIds.add(kept.id).add(duplicate.id);
  },
};
