import { z } from 'zod';

import { i18n } from '@/shared/i18n';

import { defineWrite } from './defineWrite';
import {
  buildEntryBody,
  describeEntryFields,
  entryFieldsSchema,
  entryReferenceSchema,
} from './entryFields';
import { replaceEntries } from '../projection/entryRules';

/** Undoes `entry`, and records the other fields as its replacement. */
export const correctEntry = defineWrite({
  schema: entryFieldsSchema.extend({
    kind: z.literal('correctEntry'),
    entry: entryReferenceSchema,
  }),
  getCustomerId: (write) => write.customerId,
  listRecordIds: ({ entry }) => [entry.customerId, entry.id],

  send: (api, write, envelope) =>
    api.POST('/entries/{id}/correct', {
      params: { path: { id: write.entry.id } },
      body: { ...envelope, ...buildEntryBody(write) },
    }),

  async project(write, ledger) {
    const original = await ledger.findEntry(write.entry.id);
    const isLive = original ? original.undoneAt === null : !ledger.isHistoryComplete;
    if (!isLive || !ledger.getCustomer(write.customerId)) return;
    const replacement = {
      ...write,
      ...(original && {
        firstCreatedBy: original.firstCreatedBy,
        firstCreatedAt: original.firstCreatedAt,
      }),
      id: write.clientId,
      correctsEntryId: write.entry.id,
    };
    await replaceEntries(ledger, write, [original ?? write.entry], [replacement]);
  },

  describe(write) {
    const description = describeEntryFields(write);
    return {
      ...description,
      label: i18n.t('writes:kinds.correctEntry', { category: description.label }),
    };
  },
});
