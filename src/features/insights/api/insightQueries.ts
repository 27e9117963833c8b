import { useQuery } from '@tanstack/react-query';

import { LEDGER_QUERY_KEY, unwrapResponse, useApi } from '@/shared/api';

import { parseInsights } from '../model/insights';

export function useInsights() {
  const api = useApi();
  return useQuery({
    queryKey: [LEDGER_QUERY_KEY, 'insights'],
    queryFn: () => unwrapResponse(api.GET('/insights')),
    select: parseInsights,
    // Debt also ages while the ledger's revision stays the same.
    refetchOnMount: 'always',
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
