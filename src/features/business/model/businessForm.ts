import { z } from 'zod';

import { LANGUAGES } from '@/shared/i18n';
import { createRequiredTextField, MAX_NAME_LENGTH } from '@/shared/lib/formFields';
import { getTimeZoneCurrency } from '@/shared/lib/timeZones';

export const businessSetupSchema = z.object({
  displayName: createRequiredTextField(MAX_NAME_LENGTH),
  name: createRequiredTextField(MAX_NAME_LENGTH),
  currency: z.string(),
  timezone: z.string(),
  language: z.enum(LANGUAGES),
});

export type BusinessSetupValues = z.infer<typeof businessSetupSchema>;

/** Prefers the time zone: a phone set to English often reports a foreign region's currency. */
export function getDefaultCurrency(timeZone: string, localeCurrency: string | null): string {
  return getTimeZoneCurrency(timeZone) ?? localeCurrency ?? 'USD';
}
