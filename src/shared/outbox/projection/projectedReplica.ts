import { ignoreError } from '@/shared/async';
import type { Services } from '@/shared/services';
import { StorageError, type RecordStorage } from '@/shared/storage';

import { createProjection, type Projection } from './projection';
import type { LedgerReader } from './types';
import { UNLOADED_VIEW, updateRows, updateUnsyncedIds } from './view';
import type {
  Download,
  DownloadPage,
  LedgerChanges,
  LedgerView,
  OutboxWrite,
  Snapshot,
} from '../model';
import { isPendingAt } from '../model/writes';
import { CorruptReplicaError, createReplica } from '../replica/replica';
import { advanceDownload, mergeChanges } from '../replica/snapshot';
import { readChunkedSnapshot, removeChunkedSnapshot } from '../storage/chunkedSnapshot';

export interface ProjectedRows {
  snapshot: Snapshot | null;
  view: LedgerView;
  /** Changes whenever a query may have another result. */
  rowVersion: number;
}

export const UNLOADED_ROWS: ProjectedRows = { snapshot: null, view: UNLOADED_VIEW, rowVersion: 0 };

export interface ProjectedReplicaOptions extends Pick<Services, 'database' | 'reportError'> {
  storage: RecordStorage;
  keyPrefix: string;
  memberId: string;
}

/** The replica with an outbox projected onto it. Calls must not overlap. */
interface ProjectedReplica {
  /** It never rejects: writes are saved and sent without a replica, which it opens again next time. */
  projectOutbox(outbox: readonly OutboxWrite[]): Promise<ProjectedRows>;
  /** Reads the result of the last `projectOutbox`. */
  read<Result>(task: (ledger: LedgerReader) => Promise<Result>): Promise<Result>;
  /** Resolves to the stored snapshot. */
  applyChanges(base: Snapshot | null, changes: LedgerChanges): Promise<Snapshot | null>;
  applyPage(download: Download, page: DownloadPage): Promise<void>;
  dismissLostEntries(): Promise<void>;
}

function startsWith(writes: OutboxWrite[], prefix: OutboxWrite[]): boolean {
  return prefix.every((write, index) => write.clientId === writes[index]?.clientId);
}

export function createProjectedReplica(options: ProjectedReplicaOptions): ProjectedReplica {
  const { database, storage, keyPrefix, memberId, reportError } = options;
  const replica = createReplica(database, keyPrefix);
  let isOpen = false;
  let snapshot: Snapshot | null = null;
  let projection: Projection | null = null;
  let projectedOutbox: readonly OutboxWrite[] = [];
  let view = UNLOADED_VIEW;
  let rowVersion = 0;

  function unloadReplica(): void {
    isOpen = false;
    snapshot = null;
    projection = null;
    view = UNLOADED_VIEW;
  }

  async function saveChanges(changes: LedgerChanges): Promise<void> {
    const merged = mergeChanges(changes.isFull ? null : snapshot, changes);
    const entries = changes.entries ?? [];
    snapshot = await replica.save(merged, { ...changes, entries, replacesAll: changes.isFull });
  }

  async function openReplica(): Promise<void> {
    snapshot = await replica.open();
    if (!snapshot) {
      const changes = await readChunkedSnapshot(storage, keyPrefix);
      if (changes) await saveChanges(changes);
      await removeChunkedSnapshot(storage, keyPrefix);
    }
    isOpen = true;
  }

  /** A corrupt replica is erased, so that the next pull is a full one. */
  async function runOnReplica<Result>(task: () => Promise<Result>): Promise<Result> {
    try {
      if (!isOpen) await openReplica();
      return await task();
    } catch (error) {
      if (error instanceof CorruptReplicaError) {
        unloadReplica();
        await replica.erase().catch(ignoreError);
      }
      throw error;
    }
  }

  /** Applies only the new writes, unless the snapshot or the earlier writes have changed. */
  async function updateProjection(outbox: readonly OutboxWrite[]): Promise<void> {
    if (!snapshot || (projection?.snapshot === snapshot && outbox === projectedOutbox)) return;
    const { revision } = snapshot;
    const previousRowVersion = rowVersion;
    const writes = outbox.filter((write) => isPendingAt(write, revision));
    if (projection?.snapshot !== snapshot || !startsWith(writes, projection.writes)) {
      projection = createProjection(replica, snapshot, memberId);
      rowVersion += 1;
    }
    for (const write of writes.slice(projection.writes.length)) {
      await projection.applyWrite(write);
      rowVersion += 1;
    }
    if (rowVersion !== previousRowVersion) view = updateRows(view, projection);
    view = updateUnsyncedIds(view, projection, outbox);
    projectedOutbox = outbox;
  }

  return {
    async projectOutbox(outbox) {
      await runOnReplica(() => updateProjection(outbox)).catch((error: unknown) => {
        unloadReplica();
        if (!(error instanceof StorageError)) reportError?.(error);
      });
      return { snapshot, view, rowVersion };
    },

    read: (task) =>
      runOnReplica(() => {
        if (!projection) throw new StorageError('The replica has no ledger yet');
        return task(projection.reader);
      }),

    applyChanges: (base, changes) =>
      runOnReplica(async () => {
        // The replica can have been erased during the request.
        if (!changes.isFull && snapshot?.revision !== base?.revision) return null;
        if (changes.isFull || changes.revision !== base?.revision) await saveChanges(changes);
        return snapshot;
      }),

    applyPage: (download, page) =>
      runOnReplica(async () => {
        if (snapshot?.downloads[0] !== download) return;
        snapshot = await replica.save(advanceDownload(snapshot, page), page);
      }),

    dismissLostEntries: () =>
      runOnReplica(async () => {
        if (!snapshot?.lostEntryCount) return;
        snapshot = await replica.save(snapshot, { clearsLostEntries: true });
      }),
  };
}
