import { z } from 'zod';

import { i18n } from '@/shared/i18n';
import { addDays, type CalendarDate } from '@/shared/lib/dates';

export function getMaxEntryDate(today: CalendarDate): CalendarDate {
  return addDays(today, 1);
}

export function createEntryDateField(today: CalendarDate) {
  return z.string().refine((date) => date <= getMaxEntryDate(today), {
    error: () => i18n.t('entries:dateTooLate'),
  });
}
