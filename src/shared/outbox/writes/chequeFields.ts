import { z } from 'zod';

import { i18n } from '@/shared/i18n';
import { formatApiAmount } from '@/shared/lib/money';

import { formatWriteDate } from './formatWriteDate';
import { CHEQUE_DEFAULTS, type Cheque } from '../model/rows';
import type { ProjectedWrite } from '../projection/entryRules';
import type { WorkingLedger } from '../projection/types';

export const chequeFieldsSchema = z.object({
  customerId: z.string(),
  amount: z.int(),
  bank: z.string(),
  number: z.string(),
  dueDate: z.string(),
  occurredOn: z.string(),
  alreadyDeducted: z.boolean(),
  drawerName: z.string().nullish(),
  note: z.string().optional(),
});

export type ChequeFields = z.infer<typeof chequeFieldsSchema>;
type ChequeWrite = ChequeFields & { kind: 'createCheque' | 'correctCheque'; clientId: string };

export function buildChequeBody(write: ChequeFields) {
  return { ...chequeFieldsSchema.parse(write), amount: formatApiAmount(write.amount) };
}

/** Returns the cheque that `write` records, without its author. */
export function buildCheque(write: ChequeWrite): Cheque {
  const { note, drawerName = null, ...fields } = chequeFieldsSchema.parse(write);
  return {
    ...CHEQUE_DEFAULTS,
    ...fields,
    drawerName,
    id: write.clientId,
    createdBy: '',
    createdAt: '',
  };
}

/** Returns null if the cheque's customer does not exist. */
export function buildProjectedCheque(
  ledger: WorkingLedger,
  write: ChequeWrite & ProjectedWrite,
): Cheque | null {
  const customer = ledger.getCustomer(write.customerId);
  if (!customer) return null;
  return {
    ...buildCheque(write),
    customerId: customer.id,
    createdBy: ledger.memberId,
    createdAt: write.createdAt,
  };
}

export function describeChequeFields({ bank, dueDate, drawerName, note }: Partial<ChequeFields>) {
  return [
    bank,
    dueDate &&
      i18n.t('writes:field', { label: i18n.t('common:dueDate'), value: formatWriteDate(dueDate) }),
    drawerName &&
      i18n.t('writes:field', { label: i18n.t('cheques:detail.drawerName'), value: drawerName }),
    note,
  ];
}
