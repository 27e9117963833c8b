import { z } from 'zod';

import { i18n } from '@/shared/i18n';

import { chequeCopySchema } from './chequeCopy';
import {
  buildChequeBody,
  buildProjectedCheque,
  chequeFieldsSchema,
  describeChequeFields,
} from './chequeFields';
import { defineWrite } from './defineWrite';
import { findChequeForStep, listPaymentEntries, putChequeStep } from '../projection/chequeRules';
import { replaceEntries } from '../projection/entryRules';

export const correctCheque = defineWrite({
  schema: chequeFieldsSchema.extend({ kind: z.literal('correctCheque'), cheque: chequeCopySchema }),
  getCustomerId: (write) => write.customerId,
  listRecordIds: ({ cheque }) => [cheque.id, cheque.customerId],

  send: (api, write, envelope) =>
    api.POST('/cheques/{id}/correct', {
      params: { path: { id: write.cheque.id } },
      body: { ...envelope, ...buildChequeBody(write) },
    }),

  async project(write, ledger) {
    const original = await findChequeForStep(ledger, write.cheque.id, 'correct');
    const cheque = buildProjectedCheque(ledger, write);
    if (!original || !cheque) return;

    const { location, endorseeName, replacesChequeId, seriesId, events } = original;
    const inheritedFields = { location, endorseeName, replacesChequeId, seriesId, events };
    const event = { action: 'cheque_corrected' } as const;
    putChequeStep(ledger, write, { ...original, isCancelled: true }, event);
    putChequeStep(
      ledger,
      write,
      { ...cheque, ...inheritedFields, correctsChequeId: original.id },
      event,
    );

    const payment = await ledger.findEntry(original.id);
    const newEntries = listPaymentEntries(cheque, {
      note: write.note ?? '',
      correctsEntryId: original.id,
      firstCreatedBy: payment?.firstCreatedBy ?? original.createdBy,
      firstCreatedAt: payment?.firstCreatedAt ?? original.createdAt,
    });
    await replaceEntries(ledger, write, listPaymentEntries(original), newEntries);
  },

  describe: (write) => ({
    label: i18n.t('cheques:correct.done', { number: write.number }),
    icon: 'create-outline',
    tone: 'cheque',
    amount: write.amount,
    details: describeChequeFields(write),
  }),
});
