import { useDeferredValue } from 'react';

import { addDays } from '@/shared/lib/dates';
import { useLedger, type Customer } from '@/shared/outbox';
import { usePreferences } from '@/shared/preferences';
import { useToday } from '@/shared/session';

import { findDuplicatePairs, type DuplicatePair } from '../model/namesakes';

const RECENT_DAY_COUNT = 14;

/** Returns an undismissed pair with `customerId`, or without it any recently added duplicate. */
export function useMergeOffer(customerId?: string): DuplicatePair | undefined {
  // Deferred, so that a saved entry is painted before every customer is compared again.
  const customers = useDeferredValue(useLedger().customers);
  const recentDate = addDays(useToday(), -RECENT_DAY_COUNT);
  const distinctIds = usePreferences((preferences) => preferences.distinctCustomerIds);
  const isRecent = (customer: Customer) => customer.createdAt >= recentDate;

  // This spares the Ledger's first frame the comparison of every name.
  if (!customerId && !customers.some(isRecent)) return undefined;
  return findDuplicatePairs(customers).find(({ older, newer }) => {
    if (distinctIds.includes(newer.id)) return false;
    return customerId ? [older.id, newer.id].includes(customerId) : isRecent(newer);
  });
}
