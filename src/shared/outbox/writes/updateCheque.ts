import { z } from 'zod';

import { i18n } from '@/shared/i18n';

import { chequeCopySchema } from './chequeCopy';
import { chequeFieldsSchema, describeChequeFields } from './chequeFields';
import { defineWrite } from './defineWrite';
import { CHEQUE_LOCATIONS, type Cheque } from '../model/rows';
import { findChequeForStep, putChequeStep, type NewChequeEvent } from '../projection/chequeRules';

const DETAIL_FIELDS = ['bank', 'number', 'drawerName'] as const;
const ACTIONS_BY_LOCATION = {
  in_hand: 'cheque_retrieved',
  deposited: 'cheque_deposited',
  endorsed: 'cheque_endorsed',
} as const;

const changesSchema = chequeFieldsSchema
  .pick({ dueDate: true, bank: true, number: true, drawerName: true })
  .extend({ location: z.enum(CHEQUE_LOCATIONS), endorseeName: z.string().nullable() })
  .partial();

export type ChequeChanges = z.infer<typeof changesSchema>;

function listEvents(original: Cheque, updated: Cheque): NewChequeEvent[] {
  const { dueDate, location, endorseeName } = updated;
  const events: NewChequeEvent[] = [];
  if (DETAIL_FIELDS.some((name) => updated[name] !== original[name])) {
    events.push({ action: 'cheque_updated' });
  }
  if (dueDate !== original.dueDate) {
    events.push({ action: 'cheque_rescheduled', previousDueDate: original.dueDate, dueDate });
  }
  if (location !== original.location || endorseeName !== original.endorseeName) {
    events.push({ action: ACTIONS_BY_LOCATION[location], endorseeName });
  }
  return events;
}

function getLabel(number: string, { location, endorseeName }: ChequeChanges): string {
  switch (location) {
    case 'in_hand':
      return i18n.t('cheques:retrieve.done', { number });
    case 'deposited':
      return i18n.t('cheques:deposit.done', { number });
    case 'endorsed':
      return i18n.t('cheques:endorse.done', { number, name: endorseeName ?? '' });
    case undefined:
      return i18n.t('writes:kinds.updateCheque', { number });
  }
}

export const updateCheque = defineWrite({
  schema: z.object({
    kind: z.literal('updateCheque'),
    cheque: chequeCopySchema,
    changes: changesSchema,
  }),
  getCustomerId: (write) => write.cheque.customerId,
  listRecordIds: (write) => [write.cheque.id],
  getEditedId: (write) => write.cheque.id,

  send: (api, { cheque, changes }, envelope) =>
    api.PATCH('/cheques/{id}', {
      params: { path: { id: cheque.id } },
      body: { ...envelope, ...changes },
    }),

  async project(write, ledger) {
    const original = await findChequeForStep(ledger, write.cheque.id, 'update');
    if (!original) return;
    const updated = { ...original, ...write.changes };
    if (updated.location !== 'endorsed') updated.endorseeName = null;
    putChequeStep(ledger, write, updated, ...listEvents(original, updated));
  },

  describe: ({ cheque, changes }) => ({
    label: getLabel(changes.number ?? cheque.number, changes),
    icon: 'card-outline',
    tone: 'cheque',
    amount: cheque.amount,
    details: describeChequeFields(changes),
  }),
});
