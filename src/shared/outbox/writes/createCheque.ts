import { z } from 'zod';

import { i18n } from '@/shared/i18n';

import {
  buildChequeBody,
  buildProjectedCheque,
  chequeFieldsSchema,
  describeChequeFields,
} from './chequeFields';
import { defineWrite } from './defineWrite';
import { findChequeForStep, listPaymentEntries, putChequeStep } from '../projection/chequeRules';
import { recordEntries } from '../projection/entryRules';

export const createCheque = defineWrite({
  schema: chequeFieldsSchema.extend({
    kind: z.literal('createCheque'),
    replacesChequeId: z.string().optional(),
    seriesId: z.string().optional(),
  }),
  getCustomerId: (write) => write.customerId,
  listRecordIds: (write) => [write.replacesChequeId],

  send: (api, { replacesChequeId, seriesId, ...fields }, envelope) =>
    api.POST('/cheques', {
      body: { ...envelope, ...buildChequeBody(fields), replacesChequeId, seriesId },
    }),

  async project(write, ledger) {
    const { replacesChequeId = null, seriesId = null, note = '' } = write;
    const cheque = buildProjectedCheque(ledger, write);
    if (!cheque) return;
    if (replacesChequeId) {
      const replaced = await findChequeForStep(ledger, replacesChequeId, 'replace');
      // Until the history has arrived, the replica can lack the bounced cheque.
      if (!replaced && ledger.isHistoryComplete) return;
      if (replaced) {
        const replacementCount = replaced.replacementCount + 1;
        putChequeStep(
          ledger,
          write,
          { ...replaced, replacementCount },
          { action: 'cheque_replaced' },
        );
      }
    }
    putChequeStep(
      ledger,
      write,
      { ...cheque, replacesChequeId, seriesId },
      { action: 'cheque_recorded' },
    );
    recordEntries(ledger, write, listPaymentEntries(cheque, { note }));
  },

  describe: (write) => ({
    label: i18n.t('writes:kinds.createCheque', { number: write.number }),
    icon: 'card-outline',
    tone: 'cheque',
    amount: write.amount,
    details: describeChequeFields(write),
  }),
});
