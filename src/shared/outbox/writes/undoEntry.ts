import { z } from 'zod';

import { i18n } from '@/shared/i18n';

import { chequeCopySchema, convertChequeCopy } from './chequeCopy';
import { defineWrite } from './defineWrite';
import { entryReferenceSchema } from './entryFields';
import { cancelCheque, reopenCheque } from '../projection/chequeRules';
import { reverseEntries } from '../projection/entryRules';

const schema = z.object({
  kind: z.literal('undoEntry'),
  entry: entryReferenceSchema,
  cheque: chequeCopySchema.nullable(),
});

function getLabel({ entry: { type }, cheque }: z.infer<typeof schema>): string {
  if (type === 'debt') return i18n.t('writes:kinds.undoDebt');
  if (!cheque) return i18n.t('writes:kinds.undoPayment');
  const kind = type === 'cheque_bounce' ? 'undoBounce' : 'undoCheque';
  return i18n.t(`writes:kinds.${kind}`, { number: cheque.number });
}

export const undoEntry = defineWrite({
  schema,
  getCustomerId: (write) => write.entry.customerId,
  listRecordIds: (write) => [write.cheque?.id, write.entry.id],
  getDeduplicationKey: (write) => write.entry.id,

  send: (api, write, envelope) =>
    api.POST('/entries/{id}/undo', { params: { path: { id: write.entry.id } }, body: envelope }),

  async project(write, ledger) {
    const storedEntry = await ledger.findEntry(write.entry.id);
    // Until the history has arrived, the write's copy stands in for a missing entry.
    const isLive = storedEntry ? storedEntry.undoneAt === null : !ledger.isHistoryComplete;
    if (!isLive) return;
    const entry = storedEntry ?? { ...write.entry, chequeId: write.cheque?.id, category: null };
    if (!entry.chequeId || entry.category === 'fee') return reverseEntries(ledger, write, [entry]);

    const cheque =
      (await ledger.findCheque(entry.chequeId)) ??
      (write.cheque && convertChequeCopy(write.cheque));
    if (!cheque) return;
    if (entry.type !== 'cheque_bounce') await cancelCheque(ledger, write, cheque);
    else if (entry.id === cheque.bounceEntryId) await reopenCheque(ledger, write, cheque);
  },

  describe: (write) => ({
    label: getLabel(write),
    icon: 'arrow-undo-outline',
    tone: 'neutral',
    amount: write.entry.amount,
  }),
});
