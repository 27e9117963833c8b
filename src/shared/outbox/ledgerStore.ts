import { createStore, type StoreApi } from 'zustand/vanilla';

import { createMutex, ignoreError } from '@/shared/async';
import type { RecordStorage } from '@/shared/storage';

import type { LedgerView, OutboxWrite, Refusal, Snapshot, Write } from './model';
import { applyPendingWrites } from './model/applyPendingWrites';
import { mergeChanges, type LedgerChanges } from './model/snapshot';
import { enqueueWrites, findObsoleteWrites, refuseWrite, retryWrites } from './model/transitions';
import { isQueued, isRefused } from './model/writes';
import { createOutboxStorage } from './storage/outboxStorage';
import { createSnapshotStorage } from './storage/snapshotStorage';

export interface LedgerState {
  snapshot: Snapshot | null;
  /** In ascending order of `sequence`. It holds only what storage holds. */
  outbox: readonly OutboxWrite[];
  isOutboxLoaded: boolean;
  /** The storage keys of outbox records that are corrupt or have another format version. */
  unreadableKeys: string[];
  view: LedgerView;
}

/** Operations run one at a time. One that rejects with `StorageError` has changed nothing. */
export interface LedgerStore {
  state: StoreApi<LedgerState>;
  enqueue(writes: Write[]): Promise<void>;
  /** Requeues these refused writes and their dependents. */
  retry(clientIds: string[]): Promise<void>;
  /** Removes only these, so that a dependent which the user has not seen listed survives. */
  dismiss(clientIds: string[]): Promise<void>;
  discardUnreadableWrites(): Promise<void>;
  getNextWrite(): Promise<OutboxWrite | undefined>;
  acknowledge(write: OutboxWrite, revision: number): Promise<void>;
  refuse(write: OutboxWrite, refusal: Refusal): Promise<void>;
  applyChanges(changes: LedgerChanges): Promise<void>;
  /** Waits for the operations already requested. Later ones reject and touch no storage. */
  close(): Promise<void>;
}

interface LedgerStoreOptions {
  storage: RecordStorage;
  keyPrefix: string;
  now: () => Date;
}

export async function openLedgerStore({
  storage,
  keyPrefix,
  now,
}: LedgerStoreOptions): Promise<LedgerStore> {
  const outboxStorage = createOutboxStorage(storage, keyPrefix);
  const snapshotStorage = createSnapshotStorage(storage, keyPrefix);
  const runExclusive = createMutex();
  const state = createStore<LedgerState>(() => ({
    snapshot: null,
    outbox: [],
    isOutboxLoaded: false,
    unreadableKeys: [],
    view: applyPendingWrites(null, []),
  }));
  let isClosed = false;

  function updateState(changes: Partial<LedgerState>): void {
    const { snapshot, outbox, view } = { ...state.getState(), ...changes };
    state.setState({ ...changes, view: applyPendingWrites(snapshot, outbox, view) });
  }

  async function loadOutbox(): Promise<void> {
    updateState({ ...(await outboxStorage.load()), isOutboxLoaded: true });
  }

  /** Nothing is saved, sent or pulled until the stored outbox has been read. */
  function runOperation<Result>(
    operation: (current: LedgerState) => Promise<Result>,
  ): Promise<Result> {
    return runExclusive(async () => {
      if (isClosed) throw new Error('The ledger store is closed');
      if (!state.getState().isOutboxLoaded) await loadOutbox();
      return operation(state.getState());
    });
  }

  function getOutboxWithout(writes: OutboxWrite[]): OutboxWrite[] {
    const clientIds = new Set(writes.map((write) => write.clientId));
    return state.getState().outbox.filter((write) => !clientIds.has(write.clientId));
  }

  async function saveWrites(writes: OutboxWrite[]): Promise<void> {
    await outboxStorage.save(writes);
    const outbox = [...getOutboxWithout(writes), ...writes];
    updateState({ outbox: outbox.sort((first, second) => first.sequence - second.sequence) });
  }

  async function removeWrites(writes: OutboxWrite[]): Promise<void> {
    if (writes.length === 0) return;
    await outboxStorage.remove(writes);
    updateState({ outbox: getOutboxWithout(writes) });
  }

  async function enqueue({ outbox, view }: LedgerState, writes: Write[]): Promise<void> {
    const context = { createdAt: now().toISOString(), customersById: view.customersById };
    const records = enqueueWrites(outbox, writes, context);
    try {
      await saveWrites(records);
    } catch (error) {
      // On iOS, AsyncStorage keeps a failed batch in memory and flushes it with the next one.
      const storedIds = new Set(outbox.map((write) => write.clientId));
      const newRecords = records.filter((write) => !storedIds.has(write.clientId));
      await outboxStorage.remove(newRecords).catch(ignoreError);
      throw error;
    }
  }

  async function applyChanges(current: LedgerState, changes: LedgerChanges): Promise<void> {
    if (changes.revision === current.snapshot?.revision) return;
    const snapshot = mergeChanges(current.snapshot, changes);
    updateState({ snapshot });
    // If this fails, storage keeps the earlier snapshot and every write acknowledged after it.
    await snapshotStorage
      .save(snapshot)
      .then(() => removeWrites(findObsoleteWrites(current.outbox, snapshot.revision)))
      .catch(ignoreError);
  }

  updateState({ snapshot: await snapshotStorage.load().catch(() => null) });
  await loadOutbox().catch(ignoreError);

  return {
    state,
    enqueue: (writes) => runOperation((current) => enqueue(current, writes)),
    retry: (clientIds) => runOperation(({ outbox }) => saveWrites(retryWrites(outbox, clientIds))),
    dismiss: (clientIds) =>
      runOperation(({ outbox }) =>
        removeWrites(
          outbox.filter((write) => isRefused(write) && clientIds.includes(write.clientId)),
        ),
      ),
    discardUnreadableWrites: () =>
      runOperation(async ({ unreadableKeys }) => {
        await storage.remove(unreadableKeys);
        state.setState({ unreadableKeys: [] });
      }),
    getNextWrite: () => runOperation(async ({ outbox }) => outbox.find(isQueued)),
    acknowledge: (write, revision) =>
      runOperation(() => saveWrites([{ ...write, status: 'acknowledged', revision }])),
    refuse: (write, refusal) =>
      runOperation(({ outbox }) => saveWrites(refuseWrite(outbox, write, refusal))),
    applyChanges: (changes) => runOperation((current) => applyChanges(current, changes)),
    close: () =>
      runExclusive(async () => {
        isClosed = true;
      }),
  };
}
