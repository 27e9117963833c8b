import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { LEDGER_QUERY_KEY, unwrapResponse, useApi } from '@/shared/api';
import { getCustomerId, useLedgerList, usePendingWrites } from '@/shared/outbox';
import { useMember } from '@/shared/session';

import { applyLocalWrites, buildHistory, parseHistoryEntry } from '../model/history';

/** Reads a customer's paged history, with this device's unsynced writes applied. */
export function useHistory(customerId: string) {
  const api = useApi();
  const member = useMember();
  const isCustomerQueued = usePendingWrites().some((write) => write.clientId === customerId);

  async function fetchPage(cursor: string | undefined) {
    // The server would return 404 until the customer's creation is sent.
    if (isCustomerQueued) return { items: [], nextCursor: null };
    const params = { path: { id: customerId }, query: { cursor } };
    return unwrapResponse(api.GET('/customers/{id}/history', { params }));
  }

  const { items: rows, localWrites, query } = useLedgerList(['history', customerId], fetchPage);
  const isComplete = query.data !== undefined && !query.hasNextPage;
  const entries = useMemo(() => {
    const customerWrites = localWrites.filter((write) => getCustomerId(write) === customerId);
    return buildHistory({ rows, isComplete, localWrites: customerWrites, member });
  }, [rows, isComplete, localWrites, member, customerId]);

  return { entries, localWrites, query };
}

/** Takes an entry from the loaded history, which works offline, and fetches only an older one. */
export function useEntry(customerId: string, entryId: string) {
  const api = useApi();
  const member = useMember();
  const history = useHistory(customerId);
  const loadedEntry = history.entries.find((entry) => entry.id === entryId);
  const query = useQuery({
    queryKey: [LEDGER_QUERY_KEY, 'entry', entryId],
    queryFn: () => unwrapResponse(api.GET('/entries/{id}', { params: { path: { id: entryId } } })),
    enabled: !loadedEntry && !history.query.isLoading,
  });
  const fetchedEntry =
    query.data && applyLocalWrites(parseHistoryEntry(query.data), history.localWrites, member);

  return { entry: loadedEntry ?? fetchedEntry, query };
}
