import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';

import { LEDGER_QUERY_KEY, unwrapResponse, useApi } from '@/shared/api';
import { useLedger } from '@/shared/outbox';
import { useBusiness, useToday } from '@/shared/session';

import { buildCollection } from '../model/collection';

/** Promises come from the phone's ledger, so they are listed even if `query` fails. */
export function useCollection({ isEnabled = true } = {}) {
  const api = useApi();
  const today = useToday();
  const timeZone = useBusiness().timezone;
  const ledger = useLedger();
  // Deferred, so that a saved entry is painted before the Ledger's bell is counted again.
  const customers = useDeferredValue(ledger.customers);
  const query = useQuery({
    queryKey: [LEDGER_QUERY_KEY, 'collection'],
    queryFn: () => unwrapResponse(api.GET('/reminders')),
    enabled: isEnabled && ledger.isLoaded,
  });
  const collection = useMemo(
    () => buildCollection(isEnabled ? customers : [], query.data, { today, timeZone }),
    [isEnabled, customers, query.data, today, timeZone],
  );
  return { ...collection, query };
}
