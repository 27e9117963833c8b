import { compareStrings } from '@/shared/lib/compareStrings';
import { addDays, countDaysBetween, getMonthStart, type CalendarDate } from '@/shared/lib/dates';
import type { MinorUnits } from '@/shared/lib/money';
import type { Cheque } from '@/shared/outbox/model';

const NEXT_WEEK_DAY_COUNT = 7;

export interface DueSection {
  /** `due`, `nextWeek`, or the first day of a month. */
  key: string;
  total: MinorUnits;
  data: Cheque[];
}

/** Whether the cheque is now due later than when it was recorded. */
export function isPostponed({ dueDate, events }: Cheque): boolean {
  const firstDueDate = events.find((event) => event.previousDueDate)?.previousDueDate;
  return dueDate > (firstDueDate ?? dueDate);
}

export function getDueTone(dueDate: CalendarDate, today: CalendarDate) {
  if (dueDate <= today) return 'debt';
  return countDaysBetween(today, dueDate) <= 1 ? 'warning' : 'cheque';
}

function compareByDueDate(first: Cheque, second: Cheque): number {
  return (
    compareStrings(first.dueDate, second.dueDate) || compareStrings(first.number, second.number)
  );
}

export function groupByDueDate(cheques: readonly Cheque[], today: CalendarDate): DueSection[] {
  const nextWeekEnd = addDays(today, NEXT_WEEK_DAY_COUNT);

  function getSectionKey({ dueDate }: Cheque): string {
    if (dueDate <= today) return 'due';
    return dueDate <= nextWeekEnd ? 'nextWeek' : getMonthStart(dueDate);
  }

  const sections = new Map<string, DueSection>();
  for (const cheque of [...cheques].sort(compareByDueDate)) {
    const key = getSectionKey(cheque);
    const section = sections.get(key) ?? { key, total: 0, data: [] };
    section.total += cheque.amount;
    section.data.push(cheque);
    sections.set(key, section);
  }
  return [...sections.values()];
}
