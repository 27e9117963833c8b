import { addDays, getMonthStart, type CalendarDate } from '@/shared/lib/dates';
import { getPeriod } from '@/shared/lib/periods';
import type { Customer } from '@/shared/outbox/model';

export const TERM_STARTS = ['entry_date', 'month_end'] as const;

export interface Terms {
  termDays: number;
  termStart: Customer['termStart'];
}

export function hasTerms(customer: Customer): customer is Customer & Terms {
  return customer.termDays !== null;
}

export function getDueDate(saleDate: CalendarDate, { termDays, termStart }: Terms): CalendarDate {
  const startDate = termStart === 'month_end' ? getPeriod('month', saleDate).endDate : saleDate;
  return addDays(startDate, termDays);
}

/** Returns the earliest sale date whose due date is after `today`. */
export function getFirstDateNotDue(today: CalendarDate, terms: Terms): CalendarDate {
  const date = addDays(today, 1 - terms.termDays);
  return terms.termStart === 'month_end' ? getMonthStart(date) : date;
}
