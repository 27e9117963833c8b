import { skipToken, useQuery } from '@tanstack/react-query';

import { LEDGER_QUERY_KEY, unwrapResponse, useApi } from '@/shared/api';
import type { CalendarDate } from '@/shared/lib/dates';

import { parseInsights, parseMonthTotals } from '../model/insights';

export function useInsights() {
  const api = useApi();
  return useQuery({
    queryKey: [LEDGER_QUERY_KEY, 'insights', 'summary'],
    queryFn: () => unwrapResponse(api.GET('/insights')),
    select: parseInsights,
    // Debt also ages while the ledger's revision stays the same.
    refetchOnMount: 'always',
  });
}

/** Fetches the months that end with that of `lastDate`, unless it is null. */
export function useMonths(lastDate: CalendarDate | null) {
  const api = useApi();
  return useQuery({
    queryKey: [LEDGER_QUERY_KEY, 'insights', 'months', lastDate],
    queryFn: lastDate
      ? () => unwrapResponse(api.GET('/insights/months', { params: { query: { to: lastDate } } }))
      : skipToken,
    select: ({ items }) => items.map(parseMonthTotals),
  });
}

export function useAgeingBucket(index: number) {
  const api = useApi();
  return useQuery({
    queryKey: [LEDGER_QUERY_KEY, 'ageingBucket', index],
    queryFn: () =>
      unwrapResponse(api.GET('/insights/ageing/{index}', { params: { path: { index } } })),
    refetchOnMount: 'always',
  });
}
