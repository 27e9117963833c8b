import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { REPLICA_QUERY_KEY } from '@/shared/api';

import { useLedgerContext, useLedgerState } from './LedgerContext';
import type { Ledger } from '../ledger';
import type { LedgerReader } from '../projection/types';

interface LedgerQueryOptions {
  /** Keeps the last result on screen while that of a new key is read, as during a search. */
  keepsPreviousData?: boolean;
}

interface Page<Item, Cursor> {
  items: Item[];
  nextCursor: Cursor | null;
}

type ReadPage<Item, Cursor> = (
  ledger: LedgerReader,
  cursor: Cursor | null,
) => Promise<Page<Item, Cursor>>;

/** How long a prefetched page stays in memory for its screen to mount. */
const PREFETCH_RETENTION_MS = 1_000;

/** Returns a function that reads the ledger once, for an event handler. */
export function useReadLedger(): Ledger['read'] {
  return useLedgerContext().read;
}

/** The result is read again after every change, and leaves memory with its last screen. */
function useQueryOptions(queryKey: QueryKey, { keepsPreviousData }: LedgerQueryOptions) {
  return {
    queryKey: [REPLICA_QUERY_KEY, ...queryKey],
    enabled: useLedgerState((state) => state.view.isLoaded),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    staleTime: Infinity,
    gcTime: 0,
  };
}

/** Reads wait for each other, so one that nobody needs by its turn is skipped. */
function useCancellableRead() {
  const read = useReadLedger();
  return <Result>(signal: AbortSignal, task: (ledger: LedgerReader) => Promise<Result>) =>
    read((ledger) => {
      if (signal.aborted) throw new Error('The query was cancelled');
      return task(ledger);
    });
}

/** Reads the replica with the pending writes applied. `queryKey` lists what `readData` depends on. */
export function useLedgerQuery<Data>(
  queryKey: QueryKey,
  readData: (ledger: LedgerReader) => Promise<Data>,
  options: LedgerQueryOptions = {},
): UseQueryResult<Data> {
  const read = useCancellableRead();
  return useQuery<Data>({
    ...useQueryOptions(queryKey, options),
    queryFn: ({ signal }) => read(signal, readData),
  });
}

function createPageOptions<Item, Cursor>(
  read: ReturnType<typeof useCancellableRead>,
  readPage: ReadPage<Item, Cursor>,
) {
  return {
    queryFn: ({ signal, pageParam }: { signal: AbortSignal; pageParam: unknown }) =>
      read(signal, (ledger) => readPage(ledger, pageParam as Cursor | null)),
    initialPageParam: null,
    getNextPageParam: (page: Page<Item, Cursor>) => page.nextCursor,
  };
}

/** Like `useLedgerQuery`, for a paged list. The first page's cursor is null. */
export function useLedgerPages<Item, Cursor>(
  queryKey: QueryKey,
  readPage: ReadPage<Item, Cursor>,
  options: LedgerQueryOptions = {},
): { items: Item[]; query: UseInfiniteQueryResult<InfiniteData<Page<Item, Cursor>>> } {
  const read = useCancellableRead();
  const query = useInfiniteQuery<Page<Item, Cursor>>({
    ...useQueryOptions(queryKey, options),
    ...createPageOptions(read, readPage),
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  return { items, query };
}

/** Returns a function that reads the first page of a `useLedgerPages` before it mounts. */
export function usePrefetchLedgerPages() {
  const queryClient = useQueryClient();
  const read = useCancellableRead();

  return <Item, Cursor>(queryKey: QueryKey, readPage: ReadPage<Item, Cursor>): Promise<void> =>
    queryClient.prefetchInfiniteQuery<Page<Item, Cursor>>({
      queryKey: [REPLICA_QUERY_KEY, ...queryKey],
      staleTime: Infinity,
      gcTime: PREFETCH_RETENTION_MS,
      ...createPageOptions(read, readPage),
    });
}
