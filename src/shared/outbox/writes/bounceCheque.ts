import { z } from 'zod';

import { i18n } from '@/shared/i18n';
import { formatBounceReason } from '@/shared/lib/bounceReasons';
import { formatApiAmount, formatMoney, type MinorUnits } from '@/shared/lib/money';

import { chequeCopySchema } from './chequeCopy';
import { defineWrite } from './defineWrite';
import { buildChequeEntry, findChequeForStep, putChequeStep } from '../projection/chequeRules';
import {
  deriveId,
  recomputeCustomerDates,
  recordEntries,
  type NewEntry,
} from '../projection/entryRules';

function formatApiFee(feeAmount: MinorUnits | null | undefined): string | undefined {
  return feeAmount ? formatApiAmount(feeAmount) : undefined;
}

function buildFee(bounce: NewEntry, amount: MinorUnits): NewEntry {
  const id = deriveId(bounce.id, 'fee');
  return { ...bounce, id, type: 'debt', category: 'fee', amount, alreadyDeducted: false };
}

export const bounceCheque = defineWrite({
  schema: z.object({
    kind: z.literal('bounceCheque'),
    cheque: chequeCopySchema,
    occurredOn: z.string(),
    reason: z.string().nullish(),
    feeAmount: z.int().nullish(),
  }),
  getCustomerId: (write) => write.cheque.customerId,
  listRecordIds: (write) => [write.cheque.id],

  send: (api, { cheque, occurredOn, reason, feeAmount }, envelope) =>
    api.POST('/cheques/{id}/bounce', {
      params: { path: { id: cheque.id } },
      body: { ...envelope, occurredOn, reason, feeAmount: formatApiFee(feeAmount) },
    }),

  async project(write, ledger) {
    const { clientId: bounceEntryId, occurredOn, reason = null, feeAmount } = write;
    const cheque = await findChequeForStep(ledger, write.cheque.id, 'bounce');
    if (!cheque) return;
    putChequeStep(
      ledger,
      write,
      { ...cheque, status: 'bounced', settledOn: occurredOn, bounceEntryId, bounceReason: reason },
      { action: 'cheque_bounced', reason, feeAmount: formatApiFee(feeAmount) },
    );
    const bounce = { ...buildChequeEntry(cheque, bounceEntryId, 'cheque_bounce'), occurredOn };
    recordEntries(ledger, write, feeAmount ? [bounce, buildFee(bounce, feeAmount)] : [bounce]);
    await recomputeCustomerDates(ledger, cheque.customerId);
  },

  describe: ({ cheque: { number, amount }, reason, feeAmount }, currency) => ({
    label: i18n.t('writes:kinds.bounceCheque', { number }),
    icon: 'card-outline',
    tone: 'debt',
    amount,
    details: [
      reason && formatBounceReason(reason),
      feeAmount
        ? i18n.t('cheques:detail.feeAmount', { amount: formatMoney(feeAmount, currency) })
        : null,
    ],
  }),
});
