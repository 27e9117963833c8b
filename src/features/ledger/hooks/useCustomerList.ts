import { useCallback, useMemo, useState } from 'react';

import { useAmountsDue } from '@/features/reminders';
import type { CalendarDate } from '@/shared/lib/dates';
import type { Customer } from '@/shared/outbox';

import {
  DEFAULT_LIST_OPTIONS,
  filterCustomers,
  sortCustomers,
  type ListOptions,
} from '../model/customerList';

/** Holds the search, filter and sort order of the Ledger, and returns the customers to show. */
export function useCustomerList(customers: readonly Customer[], today: CalendarDate) {
  const [options, setOptions] = useState(DEFAULT_LIST_OPTIONS);
  const { filter, sortOrder } = options;
  const query = options.query.trim();
  const getAmountDue = useAmountsDue(filter === 'due' ? customers : []);

  // Sorted first, so that a keystroke costs one pass and no sort.
  const sortedCustomers = useMemo(
    () => sortCustomers(customers, sortOrder),
    [customers, sortOrder],
  );
  const visibleCustomers = useMemo(
    () => filterCustomers(sortedCustomers, { filter, query, today, getAmountDue }),
    [sortedCustomers, filter, query, today, getAmountDue],
  );

  const updateOptions = useCallback((changes: Partial<ListOptions>) => {
    setOptions((current) => ({ ...current, ...changes }));
  }, []);

  return { visibleCustomers, options, updateOptions };
}
