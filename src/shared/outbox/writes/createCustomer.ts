import { z } from 'zod';

import { i18n } from '@/shared/i18n';

import { customerFieldsSchema, describeCustomerFields, formatApiLimit } from './customerFields';
import { defineWrite } from './defineWrite';
import { CUSTOMER_DEFAULTS } from '../model/rows';

export const createCustomer = defineWrite({
  schema: z.object({ kind: z.literal('createCustomer'), fields: customerFieldsSchema }),
  getCustomerId: (write) => write.clientId,

  send: (api, { fields }, envelope) =>
    api.POST('/customers', {
      body: { ...envelope, ...fields, limitAmount: formatApiLimit(fields.limitAmount) },
    }),

  project({ clientId, createdAt, fields }, ledger) {
    ledger.putCustomer({ ...CUSTOMER_DEFAULTS, ...fields, id: clientId, createdAt });
  },

  describe: ({ fields }, currency) => ({
    label: i18n.t('writes:kinds.createCustomer'),
    icon: 'person-add-outline',
    tone: 'neutral',
    details: describeCustomerFields(
      { phoneE164: fields.phoneE164 ?? undefined, limitAmount: fields.limitAmount ?? undefined },
      currency,
    ),
  }),
});
