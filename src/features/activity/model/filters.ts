import { getCalendarDate, type CalendarDate } from '@/shared/lib/dates';

/** Both dates are inclusive. An absent value does not filter. */
export interface ActivityFilters {
  memberId?: string;
  from?: CalendarDate;
  to?: CalendarDate;
}

export function matchesFilters(
  { memberId, at }: { memberId: string; at: string },
  filters: ActivityFilters,
  timeZone: string,
): boolean {
  const date = getCalendarDate(at, timeZone);
  const { from = date, to = date } = filters;
  return (filters.memberId ?? memberId) === memberId && from <= date && date <= to;
}

/** Sets one end of the range, and moves the other end too if it would be passed. */
export function setDateFilter(
  filters: ActivityFilters,
  end: 'from' | 'to',
  date: CalendarDate,
): ActivityFilters {
  const updated = { ...filters, [end]: date };
  const { from = date, to = date } = updated;
  return from <= to ? updated : { ...filters, from: date, to: date };
}
