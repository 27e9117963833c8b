import type { KindModel } from './kindModel';

export const recordReminder: KindModel = {
  route: 'POST /customers/{id}/reminders',
  weight: 1,
  generateWrites: ({ clientId, customer }) => [
    { kind: 'recordReminder', clientId, customerId: customer.id },
  ],
  // The model has no clock, so it only refuses an unknown customer.
  applyOperation(ledger, { targetId }) {
    ledger.getCustomer(targetId);
  },
};

export const enableAllReminders: KindModel = {
  route: 'POST /reminders/enable-all',
  weight: 1,
  generateWrites: ({ clientId }) => [{ kind: 'enableAllReminders', clientId }],
  applyOperation(ledger) {
    for (const customer of ledger.customers.values()) {
      if (ledger.getBalance(customer.id) > 0) customer.autoRemind = true;
    }
  },
};
