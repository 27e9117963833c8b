import { addMonths, getMonthStart, type CalendarDate } from '@/shared/lib/dates';
import { sumAmounts, type MinorUnits } from '@/shared/lib/money';
import type { Cheque } from '@/shared/outbox/model';

const MONTH_COUNT = 6;

export interface ForecastPeriod {
  /** `pastDue`, a month's first day, or `later`. */
  period: string;
  amount: MinorUnits;
}

/** Sums `cheques` by when they are due, in date order and without the periods that have none. */
export function buildChequeForecast(
  cheques: readonly Pick<Cheque, 'amount' | 'dueDate'>[],
  today: CalendarDate,
): ForecastPeriod[] {
  const months = Array.from({ length: MONTH_COUNT }, (_, index) =>
    addMonths(getMonthStart(today), index),
  );

  function getPeriod(dueDate: CalendarDate): string {
    if (dueDate < today) return 'pastDue';
    const month = getMonthStart(dueDate);
    return months.includes(month) ? month : 'later';
  }

  return ['pastDue', ...months, 'later']
    .map((period) => {
      const dueCheques = cheques.filter((cheque) => getPeriod(cheque.dueDate) === period);
      return { period, amount: sumAmounts(dueCheques.map((cheque) => cheque.amount)) };
    })
    .filter(({ amount }) => amount > 0);
}
