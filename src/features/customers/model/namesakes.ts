import { memoizeByObject } from '@/shared/lib/memoizeByObject';
import type { Customer } from '@/shared/outbox/model';

import { getBareKey } from './similarCustomers';

export interface DuplicatePair {
  older: Customer;
  newer: Customer;
}

/** Pairs each customer with the next older one that has its key. An empty key pairs nobody. */
function pairByKey(
  customers: readonly Customer[],
  getKey: (customer: Customer) => string | null,
): DuplicatePair[] {
  const groups = new Map<string, Customer[]>();
  for (const customer of customers) {
    const key = getKey(customer);
    if (!key) continue;
    const group = groups.get(key);
    if (group) group.push(customer);
    else groups.set(key, [customer]);
  }

  return [...groups.values()]
    .filter((group) => group.length > 1)
    .flatMap((group) => {
      group.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
      return group.flatMap((older, index) => {
        const newer = group[index + 1];
        return newer ? [{ older, newer }] : [];
      });
    });
}

const pairNamesakes = memoizeByObject((customers: readonly Customer[]) =>
  pairByKey(customers, getBareKey),
);

/** Returns the ids of the customers who share their name with another. */
export const findNamesakeIds = memoizeByObject(
  (customers: readonly Customer[]) =>
    new Set(pairNamesakes(customers).flatMap(({ older, newer }) => [older.id, newer.id])),
);

/** Returns the pairs that share a phone, or share a name and have no phones that tell them apart. */
export const findDuplicatePairs = memoizeByObject((customers: readonly Customer[]) => [
  ...pairByKey(customers, (customer) => customer.phoneE164),
  ...pairNamesakes(customers).filter(({ older, newer }) => !older.phoneE164 || !newer.phoneE164),
]);
