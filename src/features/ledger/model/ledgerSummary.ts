import type { CalendarDate } from '@/shared/lib/dates';
import { sumAmounts, type MinorUnits } from '@/shared/lib/money';
import type { Customer } from '@/shared/outbox/model';

import { isStale } from './customerStatus';

export interface Subtotal {
  customerCount: number;
  /** The sum of positive balances: one customer's credit does not reduce what others owe. */
  amount: MinorUnits;
}

export interface LedgerSummary {
  /** Includes archived customers. */
  receivable: Subtotal;
  stale: Subtotal;
  archived: Subtotal;
}

function computeSubtotal(customers: Customer[]): Subtotal {
  return {
    customerCount: customers.length,
    amount: sumAmounts(customers.map(({ balance }) => Math.max(balance, 0))),
  };
}

export function summarizeLedger(
  customers: readonly Customer[],
  today: CalendarDate,
): LedgerSummary {
  return {
    receivable: computeSubtotal(customers.filter(({ balance }) => balance > 0)),
    stale: computeSubtotal(
      customers.filter((customer) => !customer.archived && isStale(customer, today)),
    ),
    archived: computeSubtotal(customers.filter(({ archived }) => archived)),
  };
}
