import type { Language } from '@/shared/i18n';

import { addDays, addMonths, formatDate, getMonthStart, type CalendarDate } from './dates';

export type PeriodUnit = 'month' | 'year';

/** Both dates are inclusive. `unit` is null for a range whose dates were chosen one by one. */
export interface Period {
  unit: PeriodUnit | null;
  startDate: CalendarDate;
  endDate: CalendarDate;
}

const MONTH_COUNTS: Record<PeriodUnit, number> = { month: 1, year: 12 };

function getYear(date: CalendarDate): string {
  return date.slice(0, 'YYYY'.length);
}

/** Returns the month or year of `date`, or the one that is `offset` units after it. */
export function getPeriod(unit: PeriodUnit, date: CalendarDate, offset = 0): Period {
  const unitStart = unit === 'month' ? getMonthStart(date) : `${getYear(date)}-01-01`;
  const startDate = addMonths(unitStart, offset * MONTH_COUNTS[unit]);
  return { unit, startDate, endDate: addDays(addMonths(startDate, MONTH_COUNTS[unit]), -1) };
}

/** Moves one end of `period` to `date`, and the other end too if it would be passed. */
export function movePeriodEnd(
  period: Period,
  end: 'startDate' | 'endDate',
  date: CalendarDate,
): Period {
  const range = { ...period, unit: null, [end]: date };
  return range.startDate <= range.endDate ? range : { ...range, startDate: date, endDate: date };
}

export function formatPeriod({ unit, startDate, endDate }: Period, language: Language): string {
  if (unit === 'year') return getYear(startDate);
  if (unit === 'month') return formatDate(startDate, language, 'monthYear');
  return `${formatDate(startDate, language)} – ${formatDate(endDate, language)}`;
}
