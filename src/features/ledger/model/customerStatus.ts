import { countDaysBetween, type CalendarDate } from '@/shared/lib/dates';
import type { Customer } from '@/shared/outbox/model';

const STALE_AFTER_DAYS = 60;
const NEAR_LIMIT_RATIO = 0.9;

type LimitStatus = 'near' | 'reached' | 'over';

/** Returns the day from which the time without a payment is counted. */
export function getUnpaidSince(customer: Customer): CalendarDate | null {
  return customer.balance > 0 ? (customer.lastPaymentOn ?? customer.firstDebtOn) : null;
}

export function isStale(customer: Customer, today: CalendarDate): boolean {
  const unpaidSince = getUnpaidSince(customer);
  return unpaidSince !== null && countDaysBetween(unpaidSince, today) >= STALE_AFTER_DAYS;
}

export function getLimitStatus({ balance, limitAmount }: Customer): LimitStatus | null {
  if (limitAmount === null || balance < limitAmount * NEAR_LIMIT_RATIO) {
    return null;
  }
  if (balance === limitAmount) {
    return 'reached';
  }
  return balance > limitAmount ? 'over' : 'near';
}
