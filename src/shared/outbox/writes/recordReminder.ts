import { z } from 'zod';

import { i18n } from '@/shared/i18n';

import { defineWrite } from './defineWrite';

export const recordReminder = defineWrite({
  schema: z.object({ kind: z.literal('recordReminder'), customerId: z.string() }),
  getCustomerId: (write) => write.customerId,

  send: (api, { customerId }, envelope) =>
    api.POST('/customers/{id}/reminders', { params: { path: { id: customerId } }, body: envelope }),

  project({ customerId, createdAt }, ledger) {
    const customer = ledger.getCustomer(customerId);
    if (!customer) return;
    const isLatest = Date.parse(createdAt) >= Date.parse(customer.lastRemindedAt ?? createdAt);
    if (isLatest) ledger.putCustomer({ ...customer, lastRemindedAt: createdAt });
  },

  describe: () => ({
    label: i18n.t('writes:kinds.recordReminder'),
    icon: 'notifications-outline',
    tone: 'neutral',
  }),
});
