import { getLanguage } from '@/shared/i18n';
import { formatDate, type CalendarDate } from '@/shared/lib/dates';

export function formatWriteDate(date: CalendarDate): string {
  return formatDate(date, getLanguage());
}
