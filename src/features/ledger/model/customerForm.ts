import { z } from 'zod';

import { i18n, LANGUAGES, type Language } from '@/shared/i18n';
import { getNameKey } from '@/shared/lib/customerSearch';
import {
  createOptionalAmountField,
  createRequiredTextField,
  MAX_NAME_LENGTH,
} from '@/shared/lib/formFields';
import { formatAmountInput } from '@/shared/lib/money';
import { parsePhone, splitPhone, type CountryCode } from '@/shared/lib/phone';
import { normalizeSearchText } from '@/shared/lib/search';
import type { Customer, CustomerFields } from '@/shared/outbox/model';

export const TONES = ['friendly', 'neutral', 'formal'] as const;
export const LIMIT_MODES = ['warn', 'block'] as const;

export function createCustomerSchema(currency: string) {
  return z
    .object({
      name: createRequiredTextField(MAX_NAME_LENGTH),
      country: z.custom<CountryCode>(),
      phone: z.string().trim(),
      language: z.enum(LANGUAGES),
      tone: z.enum(TONES),
      limitAmount: createOptionalAmountField(currency),
      limitMode: z.enum(LIMIT_MODES),
      autoRemind: z.boolean(),
    })
    .refine(({ phone, country }) => phone === '' || parsePhone(phone, country) !== null, {
      path: ['phone'],
      error: () => i18n.t('validation.phone'),
      // Report it together with the other fields' errors.
      when: () => true,
    })
    .transform(
      ({ phone, country, ...fields }): CustomerFields => ({
        ...fields,
        phoneE164: parsePhone(phone, country),
      }),
    );
}

export type CustomerFormValues = z.input<ReturnType<typeof createCustomerSchema>>;

export function createDefaultFields(name: string, language: Language): CustomerFields {
  return {
    name,
    phoneE164: null,
    language,
    tone: 'friendly',
    limitAmount: null,
    limitMode: 'warn',
    autoRemind: false,
  };
}

export function convertToFormValues(fields: CustomerFields, defaultCountry: CountryCode): CustomerFormValues {
  const phone = fields.phoneE164 === null ? null : splitPhone(fields.phoneE164);
  return {
    name: fields.name,
    country: phone?.country ?? defaultCountry,
    phone: phone?.text ?? '',
    language: fields.language,
    tone: fields.tone,
    limitAmount: fields.limitAmount === null ? '' : formatAmountInput(fields.limitAmount),
    limitMode: fields.limitMode,
    autoRemind: fields.autoRemind,
  };
}

/** An edit sends only these, so that another member's edit of a different field survives. */
export function getChangedFields(original: CustomerFields, edited: CustomerFields): Partial<CustomerFields> {
  return Object.fromEntries(
    Object.entries(edited).filter(([key, value]) => value !== original[key as keyof CustomerFields]),
  );
}

export function findCustomerByName(customers: readonly Customer[], name: string): Customer | undefined {
  const nameKey = normalizeSearchText(name);
  return nameKey === '' ? undefined : customers.find((customer) => getNameKey(customer) === nameKey);
}

export function findCustomerByPhone(customers: readonly Customer[], phoneE164: string | null): Customer | undefined {
  return phoneE164 === null ? undefined : customers.find((customer) => customer.phoneE164 === phoneE164);
}
