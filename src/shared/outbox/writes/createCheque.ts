import { z } from 'zod';

import { i18n } from '@/shared/i18n';
import { formatApiAmount } from '@/shared/lib/money';

import { defineWrite } from './defineWrite';
import { formatWriteDate } from './formatWriteDate';
import { CHEQUE_DEFAULTS, type Cheque } from '../model/rows';
import { recordCheque } from '../projection/chequeRules';

const schema = z.object({
  kind: z.literal('createCheque'),
  customerId: z.string(),
  amount: z.int(),
  bank: z.string(),
  number: z.string(),
  dueDate: z.string(),
  occurredOn: z.string(),
  alreadyDeducted: z.boolean(),
});

/** Returns the cheque that `write` creates, without its author. */
export function buildCheque(write: z.infer<typeof schema> & { clientId: string }): Cheque {
  const { customerId, amount, bank, number, dueDate, occurredOn, alreadyDeducted } = write;
  const fields = { customerId, amount, bank, number, dueDate, occurredOn, alreadyDeducted };
  return { ...CHEQUE_DEFAULTS, ...fields, id: write.clientId, createdBy: '', createdAt: '' };
}

export const createCheque = defineWrite({
  schema,
  getCustomerId: (write) => write.customerId,

  send(api, write, envelope) {
    const { customerId, bank, number, dueDate, occurredOn, alreadyDeducted } = write;
    const amount = formatApiAmount(write.amount);
    return api.POST('/cheques', {
      body: { ...envelope, customerId, amount, bank, number, dueDate, occurredOn, alreadyDeducted },
    });
  },

  project(write, ledger) {
    const { createdAt } = write;
    recordCheque(ledger, write, { ...buildCheque(write), createdBy: ledger.memberId, createdAt });
  },

  describe: ({ number, amount, bank, dueDate }) => ({
    label: i18n.t('writes:kinds.createCheque', { number }),
    icon: 'card-outline',
    tone: 'cheque',
    amount,
    details: [
      bank,
      i18n.t('writes:field', { label: i18n.t('common:dueDate'), value: formatWriteDate(dueDate) }),
    ],
  }),
});
