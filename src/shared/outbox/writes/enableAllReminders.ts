import { z } from 'zod';

import { i18n } from '@/shared/i18n';

import { defineWrite } from './defineWrite';

export const enableAllReminders = defineWrite({
  schema: z.object({ kind: z.literal('enableAllReminders') }),
  getCustomerId: () => null,

  send: (api, _write, envelope) => api.POST('/reminders/enable-all', { body: envelope }),

  project(_write, ledger) {
    for (const customer of ledger.listCustomers()) {
      if (customer.balance > 0 && !customer.autoRemind) {
        ledger.putCustomer({ ...customer, autoRemind: true });
      }
    }
  },

  describe: () => ({
    label: i18n.t('writes:kinds.enableAllReminders'),
    icon: 'notifications-outline',
    tone: 'neutral',
  }),
});
