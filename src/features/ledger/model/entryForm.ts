import { z } from 'zod';

import { createEntryDateField } from '@/features/entries';
import { i18n } from '@/shared/i18n';
import type { CalendarDate } from '@/shared/lib/dates';
import { getBalanceChange } from '@/shared/lib/entryCategories';
import { createAmountField, createTextField, MAX_NOTE_LENGTH } from '@/shared/lib/formFields';
import { MAX_AMOUNT, type MinorUnits } from '@/shared/lib/money';

import { evaluateExpression } from './calculator';

export const ENTRY_TYPES = ['debt', 'payment'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

interface EntryContext {
  currency: string;
  balance: MinorUnits;
  today: CalendarDate;
}

/** The input of `amount` is the keypad's expression. */
export function createEntrySchema({ currency, balance, today }: EntryContext) {
  return z
    .object({
      type: z.enum(ENTRY_TYPES),
      amount: createAmountField(currency, evaluateExpression),
      note: createTextField(MAX_NOTE_LENGTH),
      occurredOn: createEntryDateField(today),
    })
    .refine((entry) => Math.abs(balance + getBalanceChange(entry)) <= MAX_AMOUNT, {
      path: ['amount'],
      error: () => i18n.t('ledger:quickEntry.balanceTooLarge'),
    });
}

type EntrySchema = ReturnType<typeof createEntrySchema>;
export type EntryFormInput = z.input<EntrySchema>;
export type EntryFormOutput = z.output<EntrySchema>;
