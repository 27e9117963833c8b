import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/shared/i18n';
import {
  countDaysBetween,
  formatDate,
  formatShortDate,
  getCalendarDate,
  type CalendarDate,
} from '@/shared/lib/dates';
import type { MinorUnits } from '@/shared/lib/money';
import type { Customer } from '@/shared/outbox';
import { useBusiness, useFormatAmount, useToday } from '@/shared/session';

/** Returns functions that describe a customer's amount due, terms, promise and last reminder. */
export function useCustomerLabels() {
  const { t } = useTranslation('reminders');
  const language = useLanguage();
  const today = useToday();
  const { timezone } = useBusiness();
  const formatAmount = useFormatAmount();

  function describeAmountDue(amount: MinorUnits): string {
    return amount > 0 ? t('dueNow', { amount: formatAmount(amount) }) : t('nothingDue');
  }

  function describeTerms({ termDays, termStart }: Customer): string | null {
    if (termDays === null) return null;
    if (termStart === 'entry_date') return t('terms.days', { count: termDays });
    return termDays === 0 ? t('terms.starts.month_end') : t('terms.monthEndPlus', { termDays });
  }

  function describePromise(date: CalendarDate): string {
    const missedDayCount = countDaysBetween(date, today);
    if (missedDayCount > 0) return t('promise.missed', { count: missedDayCount });
    if (missedDayCount === 0) return t('promise.today');
    return t('promise.upcoming', {
      weekday: formatDate(date, language, 'weekday'),
      date: formatShortDate(date, language, today),
    });
  }

  function describeLastReminder({ lastRemindedAt }: Customer): string {
    if (!lastRemindedAt) return t('neverReminded');
    const date = getCalendarDate(lastRemindedAt, timezone);
    if (date === today) return t('remindedToday');
    return t('lastReminded', { date: formatShortDate(date, language, today) });
  }

  return { describeAmountDue, describeTerms, describePromise, describeLastReminder };
}
