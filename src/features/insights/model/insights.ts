import type { Schemas } from '@/shared/api';
import type { CalendarDate } from '@/shared/lib/dates';
import { parseApiAmount, type MinorUnits } from '@/shared/lib/money';

/** In the order of the API's `ageingBuckets`. */
export const AGEING_BUCKETS = [
  { index: 0, name: 'upTo30', color: 'brand' },
  { index: 1, name: 'upTo60', color: 'chartCaution' },
  { index: 2, name: 'upTo90', color: 'chartWarning' },
  { index: 3, name: 'over90', color: 'debt' },
] as const;

export interface MonthTotals {
  month: CalendarDate;
  sales: MinorUnits;
  collected: MinorUnits;
  adjustments: MinorUnits;
}

export interface Insights {
  ageingBuckets: MinorUnits[];
  months: MonthTotals[];
  today: CalendarDate;
  firstEntryOn: CalendarDate | null;
}

export function parseMonthTotals(totals: Schemas['MonthTotals']): MonthTotals {
  return {
    month: totals.month,
    sales: parseApiAmount(totals.debts),
    collected: parseApiAmount(totals.payments),
    adjustments: parseApiAmount(totals.adjustments),
  };
}

export function parseInsights(insights: Schemas['Insights']): Insights {
  return {
    ...insights,
    ageingBuckets: insights.ageingBuckets.map(parseApiAmount),
    months: insights.months.map(parseMonthTotals),
  };
}
