import { useLanguage } from '@/shared/i18n';
import { formatShortDate, formatTime, getCalendarDate } from '@/shared/lib/dates';
import { useBusiness, useToday } from '@/shared/session';

import type { Draft } from '../api/draftQueries';

/** Returns a formatter for a draft's `createdAt`: the time if it is today, or else the date. */
export function useFormatCreationTime(): (draft: Pick<Draft, 'createdAt'>) => string {
  const language = useLanguage();
  const { timezone } = useBusiness();
  const today = useToday();

  return ({ createdAt }) => {
    const date = getCalendarDate(createdAt, timezone);
    return date === today
      ? formatTime(createdAt, timezone)
      : formatShortDate(date, language, today);
  };
}
