import { memoizeByObject } from '@/shared/lib/memoizeByObject';
import type { Customer } from '@/shared/outbox/model';

import { analyzeName } from './similarCustomers';

/** Returns the groups of two or more customers with one key. An empty key groups nobody. */
export function groupDuplicates(
  customers: readonly Customer[],
  getKey: (customer: Customer) => string | null,
): Customer[][] {
  const groups = new Map<string, Customer[]>();
  for (const customer of customers) {
    const key = getKey(customer);
    if (key) groups.set(key, [...(groups.get(key) ?? []), customer]);
  }
  return [...groups.values()].filter((group) => group.length > 1);
}

export const groupNamesakes = memoizeByObject((customers: readonly Customer[]) =>
  groupDuplicates(customers, (customer) => analyzeName(customer).bareKey),
);

/** Returns the ids of the customers who share their name with another. */
export const findNamesakeIds = memoizeByObject(
  (customers: readonly Customer[]) =>
    new Set(
      groupNamesakes(customers)
        .flat()
        .map(({ id }) => id),
    ),
);
