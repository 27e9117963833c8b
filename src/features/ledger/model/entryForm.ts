import { z } from 'zod';

import { createEntryDateField } from '@/features/entries';
import { i18n } from '@/shared/i18n';
import type { CalendarDate } from '@/shared/lib/dates';
import {
  DEFAULT_CATEGORIES,
  ENTRY_CATEGORIES,
  getBalanceChange,
  getCategoryRule,
  PAYMENT_METHODS,
  type EntryCategory,
} from '@/shared/lib/entryCategories';
import { createAmountField, createTextField, MAX_NOTE_LENGTH } from '@/shared/lib/formFields';
import { MAX_AMOUNT, type MinorUnits } from '@/shared/lib/money';
import type { Entry, WriteOfKind } from '@/shared/outbox/model';

import { createResultExpression, evaluateExpression } from './calculator';

export const ENTRY_TYPES = ['debt', 'payment'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

/** What "Other" offers. */
export const OTHER_CATEGORIES = {
  debt: ['fee', 'refund'],
  payment: ['return', 'discount', 'write_off'],
} as const satisfies Record<EntryType, EntryCategory[]>;

/** One form field, since `type` limits `category`, and `category` limits `paymentMethod`. */
const classificationSchema = z.object({
  type: z.enum(ENTRY_TYPES),
  category: z.enum(ENTRY_CATEGORIES),
  paymentMethod: z.enum(PAYMENT_METHODS).nullable(),
});
export type Classification = z.infer<typeof classificationSchema>;

interface EntryContext {
  currency: string;
  /** The customer's balance, without the entry that the form corrects. */
  baseBalance: MinorUnits;
  today: CalendarDate;
}

/** The input of `amount` is the keypad's expression. */
export function createEntrySchema({ currency, baseBalance, today }: EntryContext) {
  return z
    .object({
      classification: classificationSchema,
      amount: createAmountField(currency, evaluateExpression),
      note: createTextField(MAX_NOTE_LENGTH),
      occurredOn: createEntryDateField(today),
    })
    .transform(({ classification, ...fields }) => ({ ...classification, ...fields }))
    .refine((entry) => Math.abs(baseBalance + getBalanceChange(entry)) <= MAX_AMOUNT, {
      path: ['amount'],
      error: () => i18n.t('ledger:quickEntry.balanceTooLarge'),
    });
}

type EntrySchema = ReturnType<typeof createEntrySchema>;
export type EntryFormInput = z.input<EntrySchema>;
export type EntryFormOutput = z.output<EntrySchema>;

export function createClassification(
  type: EntryType,
  category: EntryCategory = DEFAULT_CATEGORIES[type],
): Classification {
  const paymentMethod = getCategoryRule({ type, category }).hasPaymentMethod ? 'cash' : null;
  return { type, category, paymentMethod };
}

export function convertToFormInput(
  source: Entry | WriteOfKind<'createEntry' | 'correctEntry'>,
): EntryFormInput {
  const { note, occurredOn, paymentMethod = null } = source;
  const type = source.type === 'payment' ? 'payment' : 'debt';
  return {
    classification: { type, category: source.category ?? DEFAULT_CATEGORIES[type], paymentMethod },
    amount: createResultExpression(source.amount),
    note,
    occurredOn,
  };
}
