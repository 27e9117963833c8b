import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  LEDGER_QUERY_KEY,
  unwrapResponse,
  useApi,
  type ApiClient,
  type Schemas,
} from '@/shared/api';
import { memoizeByObject } from '@/shared/lib/memoizeByObject';
import { useIsOwner } from '@/shared/session';

export type Draft = Schemas['DraftRead'];

const PROCESSING_POLL_INTERVAL_MS = 1_000;

// Every change of a draft advances the ledger's revision, which refetches this query.
function buildPendingDraftsOptions(api: ApiClient) {
  return infiniteQueryOptions({
    queryKey: [LEDGER_QUERY_KEY, 'drafts'],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/drafts', { params: { query: { status: 'pending', cursor } } })),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** A draft that storage version 1 cached has no choices, category or payment method. */
const upgradeDraft = memoizeByObject((draft: Draft): Draft => {
  if (Object.hasOwn(draft, 'choices')) return draft;
  return {
    ...draft,
    parsed: { ...draft.parsed, category: null, paymentMethod: null },
    calculation: null,
    chequeId: null,
    choices: draft.suggestedCustomerIds.map((value) => ({
      field: 'customer_id',
      value,
      calculation: null,
      box: null,
    })),
  };
});

/** Returns the pending drafts, newest first. It polls while any of them is being recognised. */
export function usePendingDrafts() {
  const query = useInfiniteQuery({
    ...buildPendingDraftsOptions(useApi()),
    refetchInterval({ state }) {
      const drafts = state.data?.pages.flatMap((page) => page.items) ?? [];
      const shouldPoll = !state.error && drafts.some((draft) => draft.isProcessing);
      return shouldPoll && PROCESSING_POLL_INTERVAL_MS;
    },
  });
  const pages = query.data?.pages;
  const drafts = useMemo(
    () => pages?.flatMap((page) => page.items).map(upgradeDraft) ?? [],
    [pages],
  );
  return { drafts, query };
}

/** Returns 0 for a recorder, who cannot read drafts. */
export function usePendingDraftCount(): number {
  const { data: pendingCount } = useInfiniteQuery({
    ...buildPendingDraftsOptions(useApi()),
    enabled: useIsOwner(),
    select: ({ pages }) => pages[0]?.pendingCount,
  });
  return pendingCount ?? 0;
}

function getDraftQueryKey(draftId: string) {
  return ['draft', draftId];
}

/** Returns one draft with all its lines, which can be too many to persist. */
export function useDraft(draftId: string): UseQueryResult<Draft> {
  const api = useApi();
  return useQuery({
    queryKey: getDraftQueryKey(draftId),
    queryFn: () => unwrapResponse(api.GET('/drafts/{id}', { params: { path: { id: draftId } } })),
    refetchInterval: ({ state }) =>
      Boolean(state.data?.isProcessing) && PROCESSING_POLL_INTERVAL_MS,
    gcTime: 0,
  });
}

/** Returns functions that update the result of `useDraft`. */
export function useDraftCache(draftId: string) {
  const queryClient = useQueryClient();
  const queryKey = getDraftQueryKey(draftId);
  return {
    setDraft: (draft: Draft) => void queryClient.setQueryData(queryKey, draft),
    refetchDraft: () => void queryClient.invalidateQueries({ queryKey }),
  };
}

/** Returns functions that show a confirmed change in the pending list before it is refetched. */
export function usePendingDraftsCache() {
  const queryClient = useQueryClient();
  const { queryKey } = buildPendingDraftsOptions(useApi());

  async function updatePages(updateItems: (items: Draft[], pageIndex: number) => Draft[]) {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(
      queryKey,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page, index) => ({
            ...page,
            items: updateItems(page.items, index),
          })),
        },
    );
    void queryClient.invalidateQueries({ queryKey });
  }

  return {
    addDrafts: (drafts: Draft[]) =>
      updatePages((items, pageIndex) => [
        ...(pageIndex === 0 ? drafts : []),
        ...items.filter((item) => !drafts.some((draft) => draft.id === item.id)),
      ]),
    removeDraft: (draftId: string) =>
      updatePages((items) => items.filter((item) => item.id !== draftId)),
  };
}
