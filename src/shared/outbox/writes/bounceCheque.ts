import { z } from 'zod';

import { i18n } from '@/shared/i18n';

import { chequeCopySchema } from './chequeCopy';
import { defineWrite } from './defineWrite';
import { buildChequeEntry, findPendingCheque } from '../projection/chequeRules';
import { recomputeCustomerDates, recordEntries } from '../projection/entryRules';

export const bounceCheque = defineWrite({
  schema: z.object({
    kind: z.literal('bounceCheque'),
    cheque: chequeCopySchema,
    occurredOn: z.string(),
  }),
  getCustomerId: (write) => write.cheque.customerId,
  listRecordIds: (write) => [write.cheque.id],

  send: (api, { cheque, occurredOn }, envelope) =>
    api.POST('/cheques/{id}/bounce', {
      params: { path: { id: cheque.id } },
      body: { ...envelope, occurredOn },
    }),

  async project(write, ledger) {
    const { clientId: bounceEntryId, occurredOn } = write;
    const cheque = await findPendingCheque(ledger, write.cheque.id);
    if (!cheque) return;
    ledger.putCheque({ ...cheque, status: 'bounced', settledOn: occurredOn, bounceEntryId });
    const bounce = { ...buildChequeEntry(cheque, bounceEntryId, 'cheque_bounce'), occurredOn };
    recordEntries(ledger, write, [bounce]);
    await recomputeCustomerDates(ledger, cheque.customerId);
  },

  describe: ({ cheque: { number, amount } }) => ({
    label: i18n.t('writes:kinds.bounceCheque', { number }),
    icon: 'card-outline',
    tone: 'debt',
    amount,
  }),
});
