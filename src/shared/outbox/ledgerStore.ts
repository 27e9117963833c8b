import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { createMutex, ignoreError } from '@/shared/async';

import type {
  Download,
  DownloadPage,
  LedgerChanges,
  OutboxWrite,
  Refusal,
  Snapshot,
  Write,
} from './model';
import { findSupersededEdits, type SupersededEdits } from './model/supersededEdits';
import {
  enqueueWrites,
  findObsoleteWrites,
  refuseWrite,
  requeueAcknowledgedWrites,
  retryWrites,
} from './model/transitions';
import { isAcknowledged, isQueued, isRefused, isUnpulledAt } from './model/writes';
import {
  createProjectedReplica,
  UNLOADED_ROWS,
  type ProjectedReplicaOptions,
  type ProjectedRows,
} from './projection/projectedReplica';
import type { LedgerReader } from './projection/types';
import { createOutboxStorage } from './storage/outboxStorage';

/** A delta with no rows, after which the next pull is a full one. */
const CHECKPOINT_RESET: LedgerChanges = {
  revision: 0,
  checkpoint: null,
  isFull: false,
  isRestored: false,
  customers: [],
  cheques: [],
  entries: [],
  members: [],
};

export interface LedgerState extends ProjectedRows {
  /** In ascending order of `sequence`. It holds only what storage holds. */
  outbox: readonly OutboxWrite[];
  isOutboxLoaded: boolean;
  /** The storage keys of outbox records that are corrupt or have an unknown format version. */
  unreadableKeys: string[];
}

/** Operations run one at a time, and each publishes its result as one change of `state`. */
export interface LedgerStore {
  state: StoreApi<LedgerState>;
  /** Nothing changes while `task` runs, so it must not wait for another operation. */
  read<Result>(task: (ledger: LedgerReader) => Promise<Result>): Promise<Result>;
  enqueue(writes: Write[]): Promise<void>;
  /** Requeues these refused writes and their dependents. */
  retry(clientIds: string[]): Promise<void>;
  /** Removes only these, so that a dependent which the user has not seen listed survives. */
  dismiss(clientIds: string[]): Promise<void>;
  discardUnreadableWrites(): Promise<void>;
  dismissLostEntries(): Promise<void>;
  getNextWrite(): Promise<OutboxWrite | undefined>;
  acknowledge(write: OutboxWrite, revision: number): Promise<void>;
  refuse(write: OutboxWrite, refusal: Refusal): Promise<void>;
  /** `base` is the snapshot with which `changes` were requested. */
  applyChanges(base: Snapshot | null, changes: LedgerChanges): Promise<void>;
  applyPage(download: Download, page: DownloadPage): Promise<void>;
  /** Waits for the operations already requested. Later ones reject and touch no storage. */
  close(): Promise<void>;
}

export async function openLedgerStore(
  options: ProjectedReplicaOptions & { now: () => Date },
): Promise<LedgerStore> {
  const { storage, keyPrefix, now } = options;
  const outboxStorage = createOutboxStorage(storage, keyPrefix);
  const replica = createProjectedReplica(options);
  const runExclusive = createMutex();
  let outbox: readonly OutboxWrite[] = [];
  let unreadableKeys: string[] = [];
  let isOutboxLoaded = false;
  let isClosed = false;
  const state = createStore<LedgerState>(() => ({
    ...UNLOADED_ROWS,
    outbox,
    unreadableKeys,
    isOutboxLoaded,
  }));

  async function publishState(): Promise<void> {
    const rows = await replica.projectOutbox(outbox);
    const nextState = { ...rows, outbox, unreadableKeys, isOutboxLoaded };
    if (!shallow(nextState, state.getState())) state.setState(nextState);
  }

  /** Nothing is saved, sent or pulled until the stored outbox has been read. */
  function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return runExclusive(async () => {
      if (isClosed) throw new Error('The ledger store is closed');
      try {
        if (!isOutboxLoaded) ({ outbox, unreadableKeys } = await outboxStorage.load());
        isOutboxLoaded = true;
        return await operation();
      } finally {
        await publishState();
      }
    });
  }

  function getOutboxWithout(writes: OutboxWrite[]): OutboxWrite[] {
    const clientIds = new Set(writes.map((write) => write.clientId));
    return outbox.filter((write) => !clientIds.has(write.clientId));
  }

  async function saveWrites(writes: OutboxWrite[]): Promise<void> {
    if (writes.length === 0) return;
    await outboxStorage.save(writes);
    outbox = [...getOutboxWithout(writes), ...writes].sort(
      (first, second) => first.sequence - second.sequence,
    );
  }

  async function removeWrites(writes: OutboxWrite[]): Promise<void> {
    if (writes.length === 0) return;
    await outboxStorage.remove(writes);
    outbox = getOutboxWithout(writes);
  }

  async function trimEdits({ trimmed, obsolete }: SupersededEdits): Promise<void> {
    await saveWrites(trimmed);
    await removeWrites(obsolete);
  }

  /** Keeps a retry of a refused edit from overwriting a later edit of the same field. */
  function trimRefusedEdits(): Promise<void> {
    return trimEdits(findSupersededEdits(outbox, isRefused));
  }

  async function enqueue(writes: Write[]): Promise<void> {
    const { customersById } = state.getState().view;
    const records = enqueueWrites(outbox, writes, {
      createdAt: now().toISOString(),
      customersById,
    });
    try {
      await saveWrites(records);
    } catch (error) {
      // On iOS, AsyncStorage keeps a failed batch in memory and flushes it with the next one.
      const storedIds = new Set(outbox.map((write) => write.clientId));
      const newRecords = records.filter((write) => !storedIds.has(write.clientId));
      await outboxStorage.remove(newRecords).catch(ignoreError);
      throw error;
    }
    await trimRefusedEdits().catch(ignoreError);
  }

  function acknowledge(write: OutboxWrite, serverRevision: number): Promise<void> {
    // After a restore, `serverRevision` can be at or below the replica's revision although the
    // replica lacks `write`. Raising it to `minRevision` keeps the write unpulled.
    const minRevision = (state.getState().snapshot?.revision ?? 0) + 1;
    const revision = Math.max(serverRevision, minRevision);
    return saveWrites([{ ...write, status: 'acknowledged', revision }]);
  }

  /** The replica keeps its rows until the writes have been sent again, so no balance omits one. */
  async function prepareReload(base: Snapshot | null): Promise<void> {
    // The restored server may have an unpulled edit already, which an earlier one would overwrite.
    const isUnpulled = (write: OutboxWrite) => isUnpulledAt(write, base?.revision ?? 0);
    await trimEdits(findSupersededEdits(outbox, isAcknowledged, isUnpulled));
    // Without `base`, a replica that failed to open can contain any of the writes.
    await saveWrites(requeueAcknowledgedWrites(outbox, base?.revision ?? Infinity));
    // This comes last, since the restore is not detected again without the checkpoint.
    if (base) await replica.applyChanges(base, CHECKPOINT_RESET);
  }

  /** A pull at `revision` contains every acknowledged write, so none may stay unpulled. */
  function capAcknowledgedRevisions(revision: number): Promise<void> {
    const writes = outbox.filter((write) => isAcknowledged(write) && isUnpulledAt(write, revision));
    return saveWrites(writes.map((write) => ({ ...write, revision })));
  }

  async function applyChanges(base: Snapshot | null, changes: LedgerChanges): Promise<void> {
    if (changes.isRestored) return prepareReload(base);
    await capAcknowledgedRevisions(changes.revision);
    const snapshot = await replica.applyChanges(base, changes);
    if (snapshot) await removeWrites(findObsoleteWrites(outbox, snapshot.revision));
  }

  await runOperation(async () => undefined).catch(ignoreError);

  return {
    state,
    read: (task) => runOperation(() => replica.read(task)),
    enqueue: (writes) => runOperation(() => enqueue(writes)),
    retry: (clientIds) =>
      runOperation(async () => {
        await trimRefusedEdits();
        await saveWrites(retryWrites(outbox, clientIds));
      }),
    dismiss: (clientIds) =>
      runOperation(() =>
        removeWrites(
          outbox.filter(isRefused).filter(({ clientId }) => clientIds.includes(clientId)),
        ),
      ),
    discardUnreadableWrites: () =>
      runOperation(async () => {
        await storage.remove(unreadableKeys);
        unreadableKeys = [];
      }),
    dismissLostEntries: () => runOperation(replica.dismissLostEntries),
    getNextWrite: () => runOperation(async () => outbox.find(isQueued)),
    acknowledge: (write, revision) => runOperation(() => acknowledge(write, revision)),
    refuse: (write, refusal) =>
      runOperation(async () => {
        // The server has the edit with all of its fields.
        if (write.isTrimmed && refusal.code === 'client_id_reused') return removeWrites([write]);
        await saveWrites(refuseWrite(outbox, write, refusal));
        await trimRefusedEdits();
      }),
    applyChanges: (base, changes) => runOperation(() => applyChanges(base, changes)),
    applyPage: (download, page) => runOperation(() => replica.applyPage(download, page)),
    close: () =>
      runExclusive(async () => {
        isClosed = true;
      }),
  };
}
