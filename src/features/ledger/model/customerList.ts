import { compareStrings } from '@/shared/lib/compareStrings';
import { getNameKey, searchCustomers } from '@/shared/lib/customerSearch';
import type { CalendarDate } from '@/shared/lib/dates';
import type { MinorUnits } from '@/shared/lib/money';
import type { Customer } from '@/shared/outbox/model';

import { getLimitStatus, getUnpaidSince, isStale } from './customerStatus';

export const CUSTOMER_FILTERS = [
  'all',
  'due',
  'promised',
  'stale',
  'overLimit',
  'archived',
] as const;
type CustomerFilter = (typeof CUSTOMER_FILTERS)[number];

export const CUSTOMER_SORT_ORDERS = ['balance', 'longestUnpaid', 'name'] as const;
type CustomerSortOrder = (typeof CUSTOMER_SORT_ORDERS)[number];

export interface ListOptions {
  query: string;
  filter: CustomerFilter;
  sortOrder: CustomerSortOrder;
}

export const DEFAULT_LIST_OPTIONS: ListOptions = { query: '', filter: 'all', sortOrder: 'balance' };

interface FilterOptions extends Pick<ListOptions, 'filter' | 'query'> {
  today: CalendarDate;
  /** Returns null while the amount is unknown. */
  getAmountDue: (customer: Customer) => MinorUnits | null;
}

/** Sorts a customer who owes nothing after everyone who does. */
const MAX_DATE: CalendarDate = '9999-12-31';

const COMPARATORS: Record<CustomerSortOrder, (first: Customer, second: Customer) => number> = {
  balance: (first, second) => second.balance - first.balance,
  longestUnpaid: (first, second) =>
    compareStrings(getUnpaidSince(first) ?? MAX_DATE, getUnpaidSince(second) ?? MAX_DATE),
  name: (first, second) => compareStrings(getNameKey(first), getNameKey(second)),
};

export function sortCustomers(
  customers: readonly Customer[],
  order: CustomerSortOrder,
): Customer[] {
  const compare = COMPARATORS[order];
  return [...customers].sort(
    (first, second) => compare(first, second) || COMPARATORS.name(first, second),
  );
}

function matchesFilter(
  customer: Customer,
  { filter, query, today, getAmountDue }: FilterOptions,
): boolean {
  switch (filter) {
    case 'all':
      // A search finds archived customers too, or they would be added a second time.
      return !customer.archived || query !== '';
    case 'due':
      return !customer.archived && (getAmountDue(customer) ?? 0) > 0;
    case 'promised':
      return !customer.archived && customer.promisedPaymentDate !== null;
    case 'stale':
      return !customer.archived && isStale(customer, today);
    case 'overLimit':
      return !customer.archived && getLimitStatus(customer) === 'over';
    case 'archived':
      return customer.archived;
  }
}

export function filterCustomers(
  customers: readonly Customer[],
  options: FilterOptions,
): Customer[] {
  const filteredCustomers = customers.filter((customer) => matchesFilter(customer, options));
  return options.query === ''
    ? filteredCustomers
    : searchCustomers(filteredCustomers, options.query);
}
