import { z } from 'zod';

import { i18n } from '@/shared/i18n';

import { customerFieldsSchema, describeCustomerFields, formatApiLimit } from './customerFields';
import { defineWrite } from './defineWrite';

function getLabel(archived: boolean | undefined): string {
  if (archived === undefined) return i18n.t('writes:kinds.updateCustomer');
  return i18n.t(archived ? 'writes:kinds.archiveCustomer' : 'writes:kinds.restoreCustomer');
}

export const updateCustomer = defineWrite({
  schema: z.object({
    kind: z.literal('updateCustomer'),
    customerId: z.string(),
    changes: customerFieldsSchema.extend({ archived: z.boolean() }).partial(),
  }),
  getCustomerId: (write) => write.customerId,
  getEditedId: (write) => write.customerId,

  send: (api, { customerId, changes }, envelope) =>
    api.PATCH('/customers/{id}', {
      params: { path: { id: customerId } },
      body: { ...envelope, ...changes, limitAmount: formatApiLimit(changes.limitAmount) },
    }),

  project({ customerId, changes }, ledger) {
    const customer = ledger.getCustomer(customerId);
    if (customer) ledger.putCustomer({ ...customer, ...changes });
  },

  describe: ({ changes }, currency) => ({
    label: getLabel(changes.archived),
    icon: 'create-outline',
    tone: 'neutral',
    details: describeCustomerFields(changes, currency),
  }),
});
