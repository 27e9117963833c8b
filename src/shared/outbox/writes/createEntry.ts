import { z } from 'zod';

import { i18n } from '@/shared/i18n';
import { ENTRY_CATEGORIES, getCategoryName, PAYMENT_METHODS } from '@/shared/lib/entryCategories';
import { formatApiAmount } from '@/shared/lib/money';

import { defineWrite } from './defineWrite';
import { formatWriteDate } from './formatWriteDate';
import { recordEntries } from '../projection/entryRules';

export const createEntry = defineWrite({
  schema: z.object({
    kind: z.literal('createEntry'),
    customerId: z.string(),
    type: z.enum(['debt', 'payment']),
    amount: z.int(),
    occurredOn: z.string(),
    note: z.string(),
    category: z.enum(ENTRY_CATEGORIES).optional(),
    paymentMethod: z.enum(PAYMENT_METHODS).nullish(),
  }),
  getCustomerId: (write) => write.customerId,

  send(api, write, envelope) {
    const { customerId, type, occurredOn, note, category, paymentMethod } = write;
    const amount = formatApiAmount(write.amount);
    const fields = { customerId, type, amount, occurredOn, note, category, paymentMethod };
    return api.POST('/entries', { body: { ...envelope, ...fields } });
  },

  project: (write, ledger) => recordEntries(ledger, write, [{ ...write, id: write.clientId }]),

  describe: (write) => ({
    label: i18n.t(`entries:categories.${getCategoryName(write)}`),
    icon: write.type === 'debt' ? 'arrow-up' : 'arrow-down',
    tone: write.type,
    amount: write.amount,
    details: [
      formatWriteDate(write.occurredOn),
      write.paymentMethod && i18n.t(`entries:paymentMethods.${write.paymentMethod}`),
      write.note,
    ],
  }),
});
