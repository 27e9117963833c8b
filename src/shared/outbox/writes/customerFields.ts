import { z } from 'zod';

import { i18n, LANGUAGES } from '@/shared/i18n';
import { isolateLeftToRight } from '@/shared/lib/bidi';
import { formatApiAmount, formatMoney, type MinorUnits } from '@/shared/lib/money';

import { formatWriteDate } from './formatWriteDate';

export const customerFieldsSchema = z.object({
  name: z.string(),
  phoneE164: z.string().nullable(),
  language: z.enum(LANGUAGES),
  tone: z.enum(['friendly', 'neutral', 'formal']),
  limitAmount: z.int().nullable(),
  limitMode: z.enum(['warn', 'block']),
  autoRemind: z.boolean(),
  privateNote: z.string().nullish(),
  promisedPaymentDate: z.string().nullish(),
  termDays: z.int().nullish(),
  termStart: z.enum(['entry_date', 'month_end']).optional(),
});

export type CustomerFields = z.infer<typeof customerFieldsSchema>;
type FieldValues = { [Name in keyof CustomerFields]-?: NonNullable<CustomerFields[Name]> };

const VALUE_FORMATTERS: {
  [Name in keyof FieldValues]: (value: FieldValues[Name], currency: string) => string;
} = {
  name: String,
  phoneE164: isolateLeftToRight,
  language: (language) => i18n.t(`common:languages.${language}`),
  tone: (tone) => i18n.t(`common:tones.${tone}`),
  limitAmount: formatMoney,
  limitMode: (limitMode) => i18n.t(`writes:limitModes.${limitMode}`),
  autoRemind: (isOn) => i18n.t(isOn ? 'writes:on' : 'writes:off'),
  privateNote: String,
  promisedPaymentDate: formatWriteDate,
  termDays: String,
  termStart: (termStart) => i18n.t(`writes:termStarts.${termStart}`),
};

/** Formats the value of a customer's field in the active language. */
function formatCustomerField<Name extends keyof FieldValues>(
  name: Name,
  value: FieldValues[Name] | null,
  currency: string,
): string {
  return value === null ? i18n.t('writes:none') : VALUE_FORMATTERS[name](value, currency);
}

export function describeCustomerFields(
  fields: Partial<CustomerFields>,
  currency: string,
): string[] {
  return customerFieldsSchema.keyof().options.flatMap((name) => {
    const fieldValue = fields[name];
    if (fieldValue === undefined) return [];
    const value = formatCustomerField(name, fieldValue, currency);
    return i18n.t('writes:field', { label: i18n.t(`writes:customerFields.${name}`), value });
  });
}

export function formatApiLimit(
  limitAmount: MinorUnits | null | undefined,
): string | null | undefined {
  return typeof limitAmount === 'number' ? formatApiAmount(limitAmount) : limitAmount;
}
