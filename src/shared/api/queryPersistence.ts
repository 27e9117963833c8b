import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { ignoreError, type ScheduleTimeout } from '@/shared/async';
import type { RecordStorage } from '@/shared/storage';

import { CAPABILITIES_QUERY_KEY, LEDGER_QUERY_KEY } from './queryClient';

/** In JSON characters. The bound leaves room for the outbox in Android's storage. */
const MAX_CACHE_LENGTH = 300_000;
const SAVE_DELAY_MS = 1_000;

const querySchema = z.object({
  queryKey: z.array(z.unknown()),
  data: z.unknown(),
  updatedAt: z.number(),
});
/** Raise the version when a cached response changes its shape. */
const CACHE_FORMAT = { version: 2, schema: z.array(querySchema) };

type StoredQuery = z.infer<typeof querySchema>;

interface QueryPersistenceOptions {
  queryClient: QueryClient;
  storage: RecordStorage;
  scheduleTimeout: ScheduleTimeout;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function keepFirstPage(data: unknown): unknown {
  return isInfiniteData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/** Selects the newest queries that fit. One whose refetch failed keeps its earlier data. */
function selectStoredQueries(queryClient: QueryClient): StoredQuery[] {
  const queries = [CAPABILITIES_QUERY_KEY, LEDGER_QUERY_KEY].flatMap((rootKey) =>
    queryClient
      .getQueryCache()
      .findAll({ queryKey: [rootKey], predicate: ({ state }) => state.data !== undefined })
      .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt),
  );

  const storedQueries: StoredQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const { queryKey, state } of queries) {
    const query = {
      queryKey: [...queryKey],
      data: keepFirstPage(state.data),
      updatedAt: state.dataUpdatedAt,
    };
    remainingLength -= JSON.stringify(query).length;
    if (remainingLength < 0) break;
    storedQueries.push(query);
  }
  return storedQueries;
}

/**
 * Restores the cache stored under `key`, then saves it after every change until the returned
 * function is called. A storage failure is ignored, because the data can be fetched again.
 */
export async function persistQueries(
  { queryClient, storage, scheduleTimeout }: QueryPersistenceOptions,
  key: string,
): Promise<() => void> {
  const records = await storage.read(CACHE_FORMAT, [key]).catch(ignoreError);
  for (const { queryKey, data, updatedAt } of records?.[0] ?? []) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }

  let cancelSave: (() => void) | undefined;
  function saveCache(): void {
    cancelSave = undefined;
    storage.write(CACHE_FORMAT, [[key, selectStoredQueries(queryClient)]]).catch(ignoreError);
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') {
      cancelSave ??= scheduleTimeout(saveCache, SAVE_DELAY_MS);
    }
  });
  return () => {
    unsubscribe();
    cancelSave?.();
  };
}
