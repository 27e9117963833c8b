import { useCallback, useMemo, useState } from 'react';

import { useAmountsDue, useCustomerLabels } from '@/features/reminders';
import type { CalendarDate } from '@/shared/lib/dates';
import type { Customer } from '@/shared/outbox';

import {
  DEFAULT_LIST_OPTIONS,
  filterCustomers,
  sortCustomers,
  type ListOptions,
} from '../model/customerList';

/** More would push the entries and cheques that a search finds out of reach. */
const MAX_COLLAPSED_MATCH_COUNT = 10;

/** Holds the search, filter and sort order of the Ledger, and returns the customers to show. */
export function useCustomerList(customers: readonly Customer[], today: CalendarDate) {
  const [options, setOptions] = useState(DEFAULT_LIST_OPTIONS);
  const [expandedQuery, setExpandedQuery] = useState('');
  const { filter, sortOrder } = options;
  const query = options.query.trim();
  const getAmountDue = useAmountsDue(filter === 'due' ? customers : []);
  const { describeAmountDue, describePromise } = useCustomerLabels();

  // Sorted first, so that a keystroke costs one pass and no sort.
  const sortedCustomers = useMemo(
    () => sortCustomers(customers, sortOrder),
    [customers, sortOrder],
  );
  const matchingCustomers = useMemo(
    () => filterCustomers(sortedCustomers, { filter, query, today, getAmountDue }),
    [sortedCustomers, filter, query, today, getAmountDue],
  );

  const updateOptions = useCallback((changes: Partial<ListOptions>) => {
    setOptions((current) => ({ ...current, ...changes }));
  }, []);

  /** Returns why the filter lists `customer`, where the row would not show it. */
  function describeMatch(customer: Customer): string | null {
    if (filter === 'due') return describeAmountDue(getAmountDue(customer) ?? 0);
    const date = customer.promisedPaymentDate;
    return filter === 'promised' && date !== null ? describePromise(date) : null;
  }

  const searchesRecords = query !== '' && filter === 'all';
  const isCollapsed =
    searchesRecords &&
    query !== expandedQuery &&
    matchingCustomers.length > MAX_COLLAPSED_MATCH_COUNT;

  return {
    visibleCustomers: isCollapsed
      ? matchingCustomers.slice(0, MAX_COLLAPSED_MATCH_COUNT)
      : matchingCustomers,
    options,
    query,
    searchesRecords,
    describeMatch,
    updateOptions,
    showAllMatches: isCollapsed ? () => setExpandedQuery(query) : undefined,
  };
}
