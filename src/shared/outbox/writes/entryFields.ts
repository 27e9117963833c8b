import { z } from 'zod';

import { i18n } from '@/shared/i18n';
import { CATEGORY_APPEARANCES } from '@/shared/lib/categoryAppearances';
import { ENTRY_CATEGORIES, getCategoryName, PAYMENT_METHODS } from '@/shared/lib/entryCategories';
import { formatApiAmount } from '@/shared/lib/money';

import { formatWriteDate } from './formatWriteDate';
import type { Entry } from '../model/rows';

export const entryFieldsSchema = z.object({
  customerId: z.string(),
  type: z.enum(['debt', 'payment']),
  amount: z.int(),
  occurredOn: z.string(),
  note: z.string(),
  category: z.enum(ENTRY_CATEGORIES).optional(),
  paymentMethod: z.enum(PAYMENT_METHODS).nullish(),
});

/** Enough of an entry to reverse it while the replica does not hold it. */
export const entryReferenceSchema = z.object({
  id: z.string(),
  customerId: z.string(),
  type: z.enum(['debt', 'payment', 'cheque_bounce']),
  amount: z.int(),
});

type EntryFields = z.infer<typeof entryFieldsSchema>;

export function buildEntryBody(fields: EntryFields) {
  const { customerId, type, occurredOn, note, category, paymentMethod } = fields;
  const amount = formatApiAmount(fields.amount);
  return { customerId, type, amount, occurredOn, note, category, paymentMethod };
}

type DescribedFields = Pick<Entry, 'type' | 'amount' | 'occurredOn' | 'note'> &
  Partial<Pick<Entry, 'category' | 'paymentMethod'>>;

export function describeEntryFields(fields: DescribedFields) {
  const categoryName = getCategoryName(fields);
  return {
    ...CATEGORY_APPEARANCES[categoryName],
    label: i18n.t(`entries:categories.${categoryName}`),
    amount: fields.amount,
    details: [
      formatWriteDate(fields.occurredOn),
      fields.paymentMethod && i18n.t(`entries:paymentMethods.${fields.paymentMethod}`),
      fields.note,
    ],
  };
}
