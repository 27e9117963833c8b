import { QueryClient } from '@tanstack/react-query';

/** A query whose key starts with this is persisted, and refetched when the revision changes. */
export const LEDGER_QUERY_KEY = 'ledger';
/** A query whose key starts with this reads the replica, and runs again when that changes. */
export const REPLICA_QUERY_KEY = 'replica';
export const CAPABILITIES_QUERY_KEY = 'capabilities';

export function createQueryClient(): QueryClient {
  // A request fails at once when offline, so that a screen can say so instead of waiting. Unused
  // data stays for offline reading until the member's session ends.
  const options = { networkMode: 'always', retry: false, gcTime: Infinity } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

async function refetchQueries(queryClient: QueryClient, rootKey: string): Promise<void> {
  const filters = { queryKey: [rootKey] };
  // Invalidation alone would keep a first fetch that started before the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

export function refetchLedgerQueries(queryClient: QueryClient): Promise<void> {
  return refetchQueries(queryClient, LEDGER_QUERY_KEY);
}

export function refetchReplicaQueries(queryClient: QueryClient): Promise<void> {
  return refetchQueries(queryClient, REPLICA_QUERY_KEY);
}

export function refetchFailedQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ predicate: (query) => query.state.status === 'error' });
}

export function removeMemberQueries(queryClient: QueryClient): void {
  queryClient.removeQueries({ predicate: (query) => query.queryKey[0] !== CAPABILITIES_QUERY_KEY });
  queryClient.getMutationCache().clear();
}
