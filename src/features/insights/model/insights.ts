import type { Schemas } from '@/shared/api';
import type { CalendarDate } from '@/shared/lib/dates';
import { parseApiAmount, type MinorUnits } from '@/shared/lib/money';

/** In the order of the API's `ageingBuckets`. */
export const AGEING_BUCKETS = [
  { index: 0, name: 'upTo30', color: 'brand' },
  { index: 1, name: 'upTo60', color: 'info' },
  { index: 2, name: 'upTo90', color: 'chartWarning' },
  { index: 3, name: 'over90', color: 'debt' },
] as const;

export interface MonthTotals {
  month: CalendarDate;
  debts: MinorUnits;
  payments: MinorUnits;
}

export interface MemberTotals {
  memberId: string;
  memberName: string;
  debts: MinorUnits;
  payments: MinorUnits;
  cheques: MinorUnits;
}

export interface Insights {
  ageingBuckets: MinorUnits[];
  months: MonthTotals[];
  today: CalendarDate;
  members: MemberTotals[];
}

export function parseInsights({
  ageingBuckets,
  months,
  today,
  members,
}: Schemas['Insights']): Insights {
  return {
    ageingBuckets: ageingBuckets.map(parseApiAmount),
    months: months.map(({ month, debts, payments }) => ({
      month,
      debts: parseApiAmount(debts),
      payments: parseApiAmount(payments),
    })),
    today,
    members: members.map((member) => ({
      ...member,
      debts: parseApiAmount(member.debts),
      payments: parseApiAmount(member.payments),
      cheques: parseApiAmount(member.cheques),
    })),
  };
}

export function hasAnyAmount({ ageingBuckets, months }: Insights): boolean {
  return (
    ageingBuckets.some((amount) => amount > 0) ||
    months.some(({ debts, payments }) => debts + payments > 0)
  );
}
