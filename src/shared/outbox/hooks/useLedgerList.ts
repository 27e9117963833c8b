import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { LEDGER_QUERY_KEY } from '@/shared/api';

import { useLedgerContext, useLedgerState } from './LedgerContext';
import type { OutboxWrite } from '../model';
import { isPendingAt } from '../model/writes';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface LedgerList<Item> {
  items: Item[];
  /**
   * This device's writes that `items` may lack, oldest first. One whose response was lost can be
   * in both, so drop those whose `clientId` is among the items.
   */
  localWrites: OutboxWrite[];
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
}

/** Reads a paged list that is cached for offline use and refetched when the ledger changes. */
export function useLedgerList<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): LedgerList<Item> {
  const { state } = useLedgerContext();
  const outbox = useLedgerState((current) => current.outbox);
  const query = useInfiniteQuery({
    queryKey: [LEDGER_QUERY_KEY, ...queryKey],
    queryFn: async ({ pageParam }) => {
      // Read before the request, so that the page is at least as new as this revision.
      const minRevision = state.getState().snapshot?.revision ?? 0;
      return { ...(await fetchPage(pageParam ?? undefined)), minRevision };
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });

  const pages = query.data?.pages;
  const minRevision = pages?.[0]?.minRevision ?? 0;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const localWrites = useMemo(
    () => outbox.filter((write) => isPendingAt(write, minRevision)),
    [outbox, minRevision],
  );
  return { items, localWrites, query };
}
