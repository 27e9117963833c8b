import { addMonths, getMonthStart, type CalendarDate } from '@/shared/lib/dates';
import { sumAmounts, type MinorUnits } from '@/shared/lib/money';
import type { Cheque } from '@/shared/outbox/model';

const MONTH_COUNT = 6;

type ForecastCheque = Pick<Cheque, 'amount' | 'dueDate' | 'location'>;

export interface ForecastPeriod {
  /** `pastDue`, `deposited`, a month's first day, `later` or `endorsed`. */
  period: string;
  amount: MinorUnits;
}

/** Sums `cheques` by when they are due, in date order and without the periods that have none. */
export function buildChequeForecast(
  cheques: readonly ForecastCheque[],
  today: CalendarDate,
): ForecastPeriod[] {
  const months = Array.from({ length: MONTH_COUNT }, (_, index) =>
    addMonths(getMonthStart(today), index),
  );

  function getPeriod({ dueDate, location }: ForecastCheque): string {
    // The endorsee collects it, so it adds to no month.
    if (location === 'endorsed') return 'endorsed';
    if (dueDate < today) return location === 'deposited' ? 'deposited' : 'pastDue';
    const month = getMonthStart(dueDate);
    return months.includes(month) ? month : 'later';
  }

  return ['pastDue', 'deposited', ...months, 'later', 'endorsed']
    .map((period) => {
      const dueCheques = cheques.filter((cheque) => getPeriod(cheque) === period);
      return { period, amount: sumAmounts(dueCheques.map((cheque) => cheque.amount)) };
    })
    .filter(({ amount }) => amount > 0);
}
