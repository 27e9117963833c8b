import { z } from 'zod';

import { i18n } from '@/shared/i18n';
import { removeInvisibleMarks } from '@/shared/lib/bidi';
import { normalizeDigits } from '@/shared/lib/digits';

const MAX_TERM_DAYS = 365;

/** A text input whose value is a number of days, or `null` when it is left empty. */
export const termDaysField = z
  .string()
  .transform((text) => normalizeDigits(removeInvisibleMarks(text)).trim())
  .refine((text) => /^(\+?\d+)?$/.test(text) && Number(text) <= MAX_TERM_DAYS, {
    error: () => i18n.t('reminders:terms.invalidDays', { max: MAX_TERM_DAYS }),
  })
  .transform((text) => (text === '' ? null : Number(text)));
