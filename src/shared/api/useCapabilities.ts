import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from './ApiContext';
import { unwrapResponse } from './client';
import { CAPABILITIES_QUERY_KEY } from './queryClient';
import type { ResponseBody, Schemas } from './types';

const STALE_TIME_MS = 60 * 60 * 1000;

/** Returns the services that the server has configured. */
export function useCapabilities(): UseQueryResult<ResponseBody<'/capabilities'>> {
  const api = useApi();
  return useQuery({
    queryKey: [CAPABILITIES_QUERY_KEY],
    queryFn: () => unwrapResponse(api.GET('/capabilities')),
    staleTime: STALE_TIME_MS,
  });
}

export function getCachedCapabilities(
  queryClient: QueryClient,
): ResponseBody<'/capabilities'> | undefined {
  return queryClient.getQueryData([CAPABILITIES_QUERY_KEY]);
}

/** Returns false until the capabilities are loaded. */
export function useHasCapability(capability: Schemas['Capability']): boolean {
  return useCapabilities().data?.services.includes(capability) ?? false;
}
