import { z } from 'zod';

import { i18n } from '@/shared/i18n';

import { defineWrite } from './defineWrite';
import type { Customer } from '../model/rows';
import { recomputeCustomerDates } from '../projection/entryRules';

const CLOSED_DUPLICATE_FIELDS = {
  archived: true,
  balance: 0,
  bouncedChequeCount: 0,
  lastPaymentOn: null,
  lastPaymentBouncedOn: null,
  firstDebtOn: null,
  promisedPaymentDate: null,
} satisfies Partial<Customer>;

function sortDates(...dates: (string | null)[]): string[] {
  return dates.filter((date) => date !== null).sort();
}

/** Returns `kept` with the account of `duplicate`, and with its values in place of empty fields. */
export function buildMergedCustomer(kept: Customer, duplicate: Customer): Customer {
  const selectSource = (field: 'limitAmount' | 'termDays') =>
    kept[field] === null && duplicate[field] !== null ? duplicate : kept;
  const { limitAmount, limitMode } = selectSource('limitAmount');
  const { termDays, termStart } = selectSource('termDays');
  const lastPayer = (duplicate.lastPaymentOn ?? '') > (kept.lastPaymentOn ?? '') ? duplicate : kept;
  const balance = kept.balance + duplicate.balance;

  return {
    ...kept,
    limitAmount,
    limitMode,
    termDays,
    termStart,
    balance,
    phoneE164: kept.phoneE164 ?? duplicate.phoneE164,
    privateNote: kept.privateNote || duplicate.privateNote,
    promisedPaymentDate:
      balance > 0 ? (kept.promisedPaymentDate ?? duplicate.promisedPaymentDate) : null,
    archived: kept.archived && duplicate.archived && duplicate.balance === 0,
    bouncedChequeCount: kept.bouncedChequeCount + duplicate.bouncedChequeCount,
    lastPaymentOn: lastPayer.lastPaymentOn,
    lastPaymentBouncedOn: lastPayer.lastPaymentBouncedOn,
    firstDebtOn: sortDates(kept.firstDebtOn, duplicate.firstDebtOn).at(0) ?? null,
    lastRemindedAt: sortDates(kept.lastRemindedAt, duplicate.lastRemindedAt).at(-1) ?? null,
  };
}

/** Merges the duplicate `customerId` into the customer `targetId`. */
export const mergeCustomers = defineWrite({
  schema: z.object({
    kind: z.literal('mergeCustomers'),
    customerId: z.string(),
    targetId: z.string(),
    duplicateName: z.string(),
  }),
  getCustomerId: (write) => write.targetId,
  listRecordIds: (write) => [write.customerId],

  send: (api, { customerId, targetId }, envelope) =>
    api.POST('/customers/{id}/merge', {
      params: { path: { id: customerId } },
      body: { ...envelope, targetId },
    }),

  async project(write, ledger) {
    const duplicate = ledger.getCustomer(write.customerId);
    const kept = ledger.getCustomer(write.targetId);
    if (!duplicate || !kept || duplicate.id === kept.id) return;

    await ledger.moveEntries(duplicate.id, kept.id);
    for (const cheque of await ledger.selectCheques('WHERE customerId = ?', duplicate.id)) {
      ledger.putCheque({ ...cheque, customerId: kept.id });
    }
    ledger.putCustomer(buildMergedCustomer(kept, duplicate));
    ledger.putCustomer({ ...duplicate, ...CLOSED_DUPLICATE_FIELDS, mergedIntoId: kept.id });
    await recomputeCustomerDates(ledger, kept.id);
  },

  describe: ({ duplicateName }) => ({
    label: i18n.t('activity:actions.customer_merged'),
    icon: 'git-merge-outline',
    tone: 'neutral',
    details: [duplicateName],
  }),
});
