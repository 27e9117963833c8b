import { z } from 'zod';

import { defineWrite } from './defineWrite';
import { buildEntryBody, describeEntryFields, entryFieldsSchema } from './entryFields';
import { recordEntries } from '../projection/entryRules';

export const createEntry = defineWrite({
  schema: entryFieldsSchema.extend({ kind: z.literal('createEntry') }),
  getCustomerId: (write) => write.customerId,

  send: (api, write, envelope) =>
    api.POST('/entries', { body: { ...envelope, ...buildEntryBody(write) } }),

  project: (write, ledger) => recordEntries(ledger, write, [{ ...write, id: write.clientId }]),

  describe: (write) => describeEntryFields(write),
});
