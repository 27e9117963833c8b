import type { KindModel } from './kindModel';
import { buildCustomerUpdate, buildCustomerWrite } from '../../builders';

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
  generateWrites({ customer, amount, pickItem }) {
    const changes = pickItem([
      { limitAmount: amount, limitMode: 'block' as const },
      { name: `Customer ${amount}` },
      { archived: true },
    ]);
    return [buildCustomerUpdate(customer.id, { ...changes })];
  },
  applyOperation(ledger, { targetId, fields }) {
    Object.assign(ledger.getCustomer(targetId), fields);
  },
};
