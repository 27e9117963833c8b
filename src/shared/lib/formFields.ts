import { z } from 'zod';

import { i18n } from '@/shared/i18n';

import { parseAmount, type ParsedAmount } from './amountParser';
import type { MinorUnits } from './money';
import { parsePhone, type CountryCode } from './phone';

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 500;

/** Anything but a space, a control character or a direction mark. */
const VISIBLE_CHARACTER = /[^\p{C}\p{Z}]/u;

function unwrapAmount(parsed: ParsedAmount, context: z.RefinementCtx): MinorUnits {
  if (parsed.error !== null) {
    context.addIssue({ code: 'custom', message: i18n.t(`amountErrors.${parsed.error}`) });
    return z.NEVER;
  }
  return parsed.amount;
}

/** A text input whose value is the amount that `parse` returns. */
export function createAmountField(currency: string, parse = parseAmount) {
  return z.string().transform((text, context) => unwrapAmount(parse(text, currency), context));
}

/** A text input whose value is an amount, or `null` when it is left empty. */
export function createOptionalAmountField(currency: string, parse = parseAmount) {
  return z.string().transform((text, context) => {
    const parsed = parse(text, currency);
    return parsed.error === 'empty' ? null : unwrapAmount(parsed, context);
  });
}

/** A PhoneField whose value is an E.164 number, or `null` when it is left empty. */
export function createOptionalPhoneField() {
  return z
    .object({ country: z.custom<CountryCode>(), text: z.string().trim() })
    .refine(({ text, country }) => text === '' || parsePhone(text, country) !== null, {
      error: () => i18n.t('validation.phone'),
    })
    .transform(({ text, country }) => parsePhone(text, country));
}

/** A trimmed text input that may be empty. */
export function createTextField(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => i18n.t('validation.tooLong', { max: maxLength }) });
}

export function createRequiredTextField(maxLength: number) {
  return createTextField(maxLength).regex(VISIBLE_CHARACTER, {
    error: () => i18n.t('validation.required'),
  });
}
