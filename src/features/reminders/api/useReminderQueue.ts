import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { LEDGER_QUERY_KEY, unwrapResponse, useApi } from '@/shared/api';
import { useLedger } from '@/shared/outbox';

/** Returns the server's queue, less those whom unsent writes have settled or archived. */
export function useReminderQueue() {
  const api = useApi();
  const { customersById, isLoaded } = useLedger();
  const query = useQuery({
    queryKey: [LEDGER_QUERY_KEY, 'reminderQueue'],
    queryFn: () => unwrapResponse(api.GET('/reminders')),
    enabled: isLoaded,
  });
  const items = query.data?.items;
  const customers = useMemo(
    () =>
      (items ?? [])
        .flatMap((item) => customersById.get(item.customerId) ?? [])
        .filter((customer) => customer.balance > 0 && !customer.archived),
    [items, customersById],
  );
  return { customers, query };
}
