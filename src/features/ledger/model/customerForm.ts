import { z } from 'zod';

import { createEntryDateField, findLimitViolation } from '@/features/entries';
import { REMINDER_TONES, TERM_STARTS, termDaysField } from '@/features/reminders';
import { i18n, LANGUAGES, type Language } from '@/shared/i18n';
import { parseNonNegativeAmount } from '@/shared/lib/amountParser';
import type { CalendarDate } from '@/shared/lib/dates';
import {
  createOptionalAmountField,
  createOptionalPhoneField,
  createRequiredTextField,
  MAX_NAME_LENGTH,
} from '@/shared/lib/formFields';
import { formatAmountInput } from '@/shared/lib/money';
import { parsePhone, splitPhone, type CountryCode } from '@/shared/lib/phone';
import type { CustomerFields } from '@/shared/outbox/model';

export const LIMIT_MODES = ['warn', 'block'] as const;

export function createCustomerSchema(currency: string, today: CalendarDate) {
  return z
    .object({
      name: createRequiredTextField(MAX_NAME_LENGTH),
      phoneE164: createOptionalPhoneField(),
      language: z.enum(LANGUAGES),
      tone: z.enum(REMINDER_TONES),
      limitAmount: createOptionalAmountField(currency, parseNonNegativeAmount),
      limitMode: z.enum(LIMIT_MODES),
      termDays: termDaysField,
      termStart: z.enum(TERM_STARTS),
      autoRemind: z.boolean(),
      openingDebt: createOptionalAmountField(currency, parseNonNegativeAmount),
      openingDebtDate: createEntryDateField(today),
    })
    .refine(
      (values) =>
        findLimitViolation({ ...values, balance: 0 }, values.openingDebt ?? 0)?.mode !== 'block',
      { path: ['limitAmount'], error: () => i18n.t('ledger:customerForm.limitBelowDebt') },
    );
}

type CustomerSchema = ReturnType<typeof createCustomerSchema>;
export type CustomerFormInput = z.input<CustomerSchema>;
export type CustomerFormOutput = z.output<CustomerSchema>;

/** `searchText` is what the user looked for and did not find: a name, a phone number or nothing. */
export function createDefaultFields(
  searchText: string,
  language: Language,
  country: CountryCode,
): CustomerFields {
  const phoneE164 = parsePhone(searchText, country);
  return {
    name: phoneE164 === null ? searchText : '',
    phoneE164,
    language,
    tone: 'friendly',
    limitAmount: null,
    limitMode: 'warn',
    autoRemind: false,
  };
}

export function convertToFormInput(
  fields: CustomerFields,
  defaultCountry: CountryCode,
  today: CalendarDate,
): CustomerFormInput {
  const { name, phoneE164, language, tone, limitAmount, limitMode, autoRemind } = fields;
  return {
    name,
    phoneE164: phoneE164 === null ? { country: defaultCountry, text: '' } : splitPhone(phoneE164),
    language,
    tone,
    limitAmount: limitAmount === null ? '' : formatAmountInput(limitAmount),
    limitMode,
    termDays: String(fields.termDays ?? ''),
    termStart: fields.termStart ?? 'entry_date',
    autoRemind,
    openingDebt: '',
    openingDebtDate: today,
  };
}
