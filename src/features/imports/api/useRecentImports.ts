import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { hasErrorCode, LEDGER_QUERY_KEY, unwrapResponse, useApi } from '@/shared/api';
import { useSyncNow } from '@/shared/outbox';
import { useServices } from '@/shared/services';

/** Undoing 10,000 lines takes longer than an ordinary request. */
const UNDO_TIMEOUT_MS = 120_000;

/** Returns the imports that can still be undone, newest first, and the mutation that does it. */
export function useRecentImports() {
  const api = useApi();
  const syncNow = useSyncNow();
  const { createId } = useServices();

  const query = useInfiniteQuery({
    queryKey: [LEDGER_QUERY_KEY, 'imports'],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/imports', { params: { query: { cursor } } })),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });

  const undo = useMutation({
    async mutationFn(id: string) {
      const request = { params: { path: { id } }, body: { clientId: createId() } };
      try {
        await unwrapResponse(api.withTimeout(UNDO_TIMEOUT_MS).POST('/drafts/{id}/undo', request));
      } catch (error) {
        // An earlier attempt succeeded, and only its response was lost.
        if (!hasErrorCode(error, 'already_undone')) throw error;
      }
      await Promise.all([syncNow(), query.refetch()]);
    },
  });

  return { imports: query.data?.pages.flatMap((page) => page.items) ?? [], query, undo };
}
