import type { QueryClient } from '@tanstack/react-query';

import {
  persistQueries,
  refetchFailedQueries,
  refetchLedgerQueries,
  type ApiClient,
} from '@/shared/api';
import type { ScheduleTimeout } from '@/shared/async';
import type { RecordStorage } from '@/shared/storage';

import { openLedgerStore, type LedgerStore } from './ledgerStore';
import type { OutboxWrite, Write } from './model';
import { createOutboxStorage } from './storage/outboxStorage';
import { createSyncLoop, type SyncLoop } from './syncLoop';

export interface LedgerDependencies {
  storage: RecordStorage;
  queryClient: QueryClient;
  scheduleTimeout: ScheduleTimeout;
  now: () => Date;
  random: () => number;
  isForeground: () => boolean;
}

/** One member's copy of the business's ledger on this device. */
export interface Ledger
  extends
    Pick<LedgerStore, 'state' | 'retry' | 'dismiss' | 'discardUnreadableWrites' | 'close'>,
    Pick<SyncLoop, 'status' | 'syncNow' | 'skipBlockingWrite'> {
  /** Resolves once all the writes are in storage, or rejects with none of them there. */
  enqueue(...writes: Write[]): Promise<void>;
}

/** Restores the data stored under `keyPrefix`, with no request. `syncNow` starts the loop. */
export async function openLedger(
  dependencies: LedgerDependencies,
  api: ApiClient,
  keyPrefix: string,
): Promise<Ledger> {
  const { queryClient } = dependencies;
  const store = await openLedgerStore({ ...dependencies, keyPrefix });
  const stopPersistingQueries = await persistQueries(dependencies, `${keyPrefix}cache/queries`);
  const loop = createSyncLoop(store, { ...dependencies, api });

  store.state.subscribe(({ snapshot }, previous) => {
    if (snapshot !== previous.snapshot) void refetchLedgerQueries(queryClient);
  });
  loop.status.subscribe(({ failure }, previous) => {
    if (previous.failure && !failure) void refetchFailedQueries(queryClient);
  });

  return {
    state: store.state,
    status: loop.status,
    async enqueue(...writes) {
      await store.enqueue(writes);
      void loop.syncNow();
    },
    async retry(clientIds) {
      await store.retry(clientIds);
      void loop.syncNow();
    },
    dismiss: store.dismiss,
    discardUnreadableWrites: store.discardUnreadableWrites,
    skipBlockingWrite: loop.skipBlockingWrite,
    syncNow: loop.syncNow,
    close() {
      loop.stop();
      stopPersistingQueries();
      return store.close();
    },
  };
}

/** Erases what the server also has from a closed ledger. Unsent and refused writes stay. */
export async function eraseSyncedData(storage: RecordStorage, keyPrefix: string): Promise<void> {
  await storage.remove(await storage.listKeys(`${keyPrefix}cache/`));
  const outboxStorage = createOutboxStorage(storage, keyPrefix);
  const { outbox } = await outboxStorage.load();
  await outboxStorage.remove(outbox.filter((write) => write.status === 'acknowledged'));
}

/** Reads the writes of a closed ledger that the server has not acknowledged. */
export async function readUnsentWrites(
  storage: RecordStorage,
  keyPrefix: string,
): Promise<OutboxWrite[]> {
  const { outbox } = await createOutboxStorage(storage, keyPrefix).load();
  return outbox.filter((write) => write.status !== 'acknowledged');
}
