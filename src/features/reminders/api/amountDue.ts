import { useCallback, useMemo } from 'react';

import type { CalendarDate } from '@/shared/lib/dates';
import type { MinorUnits } from '@/shared/lib/money';
import {
  useHistoryStatus,
  useLedgerQuery,
  type Customer,
  type LedgerReader,
} from '@/shared/outbox';
import { useToday } from '@/shared/session';

import { getFirstDateNotDue, hasTerms, type Terms } from '../model/terms';

const SALES_SINCE_DATE_SQL = `
  SELECT customerId, SUM(amount) AS amount FROM entries
  WHERE customerId IN (SELECT value FROM json_each(?)) AND occurredOn >= ?
    AND category = 'sale' AND NOT alreadyDeducted AND undoneAt IS NULL
  GROUP BY customerId`;

function groupByTerms(customers: readonly (Customer & Terms)[]) {
  const groups = new Map<string, { terms: Terms; customerIds: string[] }>();
  for (const customer of customers) {
    const key = `${customer.termStart} ${customer.termDays}`;
    const group = groups.get(key) ?? { terms: customer, customerIds: [] };
    group.customerIds.push(customer.id);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/**
 * Returns the balance less the sales that are not yet due, by customer id.
 * The server runs the same fixtures/amount-due-examples.json.
 */
export async function readAmountsDue(
  ledger: LedgerReader,
  customerIds: readonly string[],
  today: CalendarDate,
): Promise<Record<string, MinorUnits>> {
  const customers = customerIds.flatMap((id) => ledger.getCustomer(id) ?? []);
  const amountsNotDue = new Map<string, MinorUnits>();
  for (const group of groupByTerms(customers.filter(hasTerms))) {
    const rows = await ledger.selectRows<{ customerId: string; amount: MinorUnits }>(
      SALES_SINCE_DATE_SQL,
      JSON.stringify(group.customerIds),
      getFirstDateNotDue(today, group.terms),
    );
    for (const row of rows) amountsNotDue.set(row.customerId, row.amount);
  }
  return Object.fromEntries(
    customers.map(({ id, balance }) => [id, Math.max(balance - (amountsNotDue.get(id) ?? 0), 0)]),
  );
}

/** Returns a function that gives the amount due of any of `customers`, or null while unknown. */
export function useAmountsDue(
  customers: readonly Customer[],
): (customer: Customer) => MinorUnits | null {
  const today = useToday();
  const { isComplete } = useHistoryStatus();
  const customerIds = useMemo(() => customers.filter(hasTerms).map(({ id }) => id), [customers]);
  const { data: amountsDue } = useLedgerQuery(
    ['amountsDue', today, isComplete, customerIds],
    (ledger) => readAmountsDue(ledger, isComplete ? customerIds : [], today),
    { keepsPreviousData: true },
  );

  return useCallback(
    (customer) =>
      hasTerms(customer) ? (amountsDue?.[customer.id] ?? null) : Math.max(customer.balance, 0),
    [amountsDue],
  );
}
