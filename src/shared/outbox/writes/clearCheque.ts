import { z } from 'zod';

import { i18n } from '@/shared/i18n';

import { chequeCopySchema } from './chequeCopy';
import { defineWrite } from './defineWrite';
import { findChequeForStep, putChequeStep } from '../projection/chequeRules';

export const clearCheque = defineWrite({
  schema: z.object({
    kind: z.literal('clearCheque'),
    cheque: chequeCopySchema,
    occurredOn: z.string(),
  }),
  getCustomerId: (write) => write.cheque.customerId,
  listRecordIds: (write) => [write.cheque.id],

  send: (api, { cheque, occurredOn }, envelope) =>
    api.POST('/cheques/{id}/clear', {
      params: { path: { id: cheque.id } },
      body: { ...envelope, occurredOn },
    }),

  async project(write, ledger) {
    const cheque = await findChequeForStep(ledger, write.cheque.id, 'clear');
    if (!cheque) return;
    putChequeStep(
      ledger,
      write,
      { ...cheque, status: 'cleared', settledOn: write.occurredOn },
      { action: 'cheque_cleared' },
    );
  },

  describe: ({ cheque: { number, amount } }) => ({
    label: i18n.t('writes:kinds.clearCheque', { number }),
    icon: 'card-outline',
    tone: 'cheque',
    amount,
  }),
});
