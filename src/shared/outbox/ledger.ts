import type { QueryClient } from '@tanstack/react-query';

import {
  persistQueries,
  refetchFailedQueries,
  refetchLedgerQueries,
  refetchReplicaQueries,
  type ApiClient,
} from '@/shared/api';
import type { ScheduleTimeout } from '@/shared/async';
import type { Services } from '@/shared/services';
import type { RecordStorage } from '@/shared/storage';

import { openLedgerStore, type LedgerStore } from './ledgerStore';
import { isRefused, type OutboxWrite, type Write } from './model';
import { createOutboxStorage } from './storage/outboxStorage';
import { createSyncLoop, type SyncLoop } from './syncLoop';

export interface LedgerDependencies extends Pick<Services, 'database' | 'reportError'> {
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
    Pick<
      LedgerStore,
      | 'state'
      | 'read'
      | 'retry'
      | 'dismiss'
      | 'discardUnreadableWrites'
      | 'dismissLostEntries'
      | 'close'
    >,
    Pick<SyncLoop, 'status' | 'syncNow' | 'skipBlockingWrite'> {
  /** Resolves once all the writes are in storage, or rejects with none of them there. */
  enqueue(...writes: Write[]): Promise<void>;
  /** Retries every write that the API refused with `code`. */
  retryRefused(code: string): Promise<void>;
}

/** Restores the data stored under `keyPrefix`, with no request. `syncNow` starts the loop. */
export async function openLedger(
  dependencies: LedgerDependencies,
  api: ApiClient,
  { keyPrefix, memberId }: { keyPrefix: string; memberId: string },
): Promise<Ledger> {
  const { queryClient } = dependencies;
  const [store, stopPersistingQueries] = await Promise.all([
    openLedgerStore({ ...dependencies, keyPrefix, memberId }),
    persistQueries(dependencies, `${keyPrefix}cache/queries`),
  ]);
  const loop = createSyncLoop(store, { ...dependencies, api });

  store.state.subscribe(({ snapshot, rowVersion }, previous) => {
    if (rowVersion !== previous.rowVersion) void refetchReplicaQueries(queryClient);
    const hasServerChanged =
      snapshot?.revision !== previous.snapshot?.revision ||
      snapshot?.checkpoint !== previous.snapshot?.checkpoint;
    if (hasServerChanged) void refetchLedgerQueries(queryClient);
    // The replica was corrupt, and is downloaded again.
    if (!snapshot && previous.snapshot) void loop.syncNow();
  });
  loop.status.subscribe(({ failure }, previous) => {
    if (previous.failure && !failure) void refetchFailedQueries(queryClient);
  });

  async function retry(clientIds: string[]): Promise<void> {
    await store.retry(clientIds);
    void loop.syncNow();
  }

  return {
    state: store.state,
    read: store.read,
    status: loop.status,
    async enqueue(...writes) {
      await store.enqueue(writes);
      void loop.syncNow();
    },
    retry,
    async retryRefused(code) {
      const refusedWrites = store.state.getState().outbox.filter(isRefused);
      const writes = refusedWrites.filter((write) => write.refusal.code === code);
      if (writes.length > 0) await retry(writes.map((write) => write.clientId));
    },
    dismiss: store.dismiss,
    discardUnreadableWrites: store.discardUnreadableWrites,
    dismissLostEntries: store.dismissLostEntries,
    skipBlockingWrite: loop.skipBlockingWrite,
    syncNow: loop.syncNow,
    close() {
      loop.stop();
      stopPersistingQueries();
      return store.close();
    },
  };
}

export async function eraseCaches(storage: RecordStorage, keyPrefix: string): Promise<void> {
  await storage.remove(await storage.listKeys(`${keyPrefix}cache/`));
}

/** Erases a closed ledger's records that the server also has. Unsent and refused writes stay. */
export async function eraseSyncedData(storage: RecordStorage, keyPrefix: string): Promise<void> {
  await eraseCaches(storage, keyPrefix);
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
