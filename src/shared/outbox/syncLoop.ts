import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, ConnectionError, hasErrorCode, type ApiClient } from '@/shared/api';
import { createMutex, type ScheduleTimeout } from '@/shared/async';
import { StorageError } from '@/shared/storage';

import { fetchChanges, fetchPage } from './api/fetchChanges';
import { sendWrite } from './api/sendWrite';
import type { LedgerStore } from './ledgerStore';
import type { OutboxWrite } from './model';

const POLL_INTERVAL_MS = 15_000;
const MIN_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;
const MAX_SERVER_ERROR_COUNT = 5;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export type SyncFailure = 'connection' | 'server' | 'storage';

export interface SyncStatus {
  /** Why the last attempt stopped, or null if it did not. */
  failure: SyncFailure | null;
  /** Why the download of the history stopped. The next successful run resumes it. */
  downloadFailure: SyncFailure | null;
  /** The write that keeps getting 500 from the API. The user may skip it. */
  blockingClientId: string | null;
}

export interface SyncLoop {
  status: StoreApi<SyncStatus>;
  /**
   * Resolves when a run that started after the call has sent and pulled. It does not wait for the
   * history, and never rejects.
   */
  syncNow(): Promise<void>;
  /** Moves the blocking write to the refused ones, so that those behind it can be sent. */
  skipBlockingWrite(): Promise<void>;
  stop(): void;
}

interface SyncLoopOptions {
  api: ApiClient;
  scheduleTimeout: ScheduleTimeout;
  random: () => number;
  isForeground: () => boolean;
}

/** Whether the API has refused the write itself, so that the error is not retryable. */
export function isRefusal({ status, code }: ApiError): boolean {
  return (
    status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status) && code !== 'membership_required'
  );
}

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof ConnectionError) return 'connection';
  return error instanceof StorageError ? 'storage' : 'server';
}

/** `jitter` is between 0 and 1, and spreads the delay over the upper half of its range. */
function getBackoffMs(failureCount: number, jitter: number): number {
  const maxDelayMs = Math.min(MAX_BACKOFF_MS, MIN_BACKOFF_MS * 2 ** failureCount);
  return (maxDelayMs * (1 + jitter)) / 2;
}

export function createSyncLoop(
  store: LedgerStore,
  { api, scheduleTimeout, random, isForeground }: SyncLoopOptions,
): SyncLoop {
  const status = createStore<SyncStatus>(() => ({
    failure: null,
    downloadFailure: null,
    blockingClientId: null,
  }));
  const runExclusive = createMutex();
  const getSnapshot = () => store.state.getState().snapshot;
  let nextRun: Promise<void> | undefined;
  let cancelTimeout: (() => void) | undefined;
  let failureCount = 0;
  /** The number of 500s that the write at the head of the queue has had. */
  let serverErrorCount = 0;
  let wasRestored = false;
  let isDownloading = false;
  let isStopped = false;

  function resetServerErrors(): void {
    serverErrorCount = 0;
    status.setState({ failure: null, blockingClientId: null });
  }

  async function deliverWrite(write: OutboxWrite): Promise<void> {
    try {
      await store.acknowledge(write, await sendWrite(api, write));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.status === 500) serverErrorCount += 1;
      if (serverErrorCount >= MAX_SERVER_ERROR_COUNT) {
        status.setState({ blockingClientId: write.clientId });
      }
      if (!isRefusal(error)) throw error;
      await store.refuse(write, error);
    }
    resetServerErrors();
  }

  /**
   * The pull starts only with an empty queue. Otherwise it could bring in a write whose response
   * was lost, and the view would count that write twice.
   */
  async function sendThenPull(): Promise<void> {
    for (let write = await store.getNextWrite(); write; write = await store.getNextWrite()) {
      await deliverWrite(write);
    }
    const state = store.state.getState();
    const changes = await fetchChanges(api, state);
    await store.applyChanges(state.snapshot, changes);
    // The acknowledged writes are queued again. If the report repeats, they wait for the next poll.
    if (changes.isRestored && !wasRestored) void syncNow();
    wasRestored = changes.isRestored;
  }

  /**
   * A page is read at the replica's own checkpoint. At any other it could lack a row that no delta
   * brings, since a restore can discard the change that moved the row out of the page's range.
   */
  async function downloadPages(): Promise<void> {
    while (!isStopped && isForeground()) {
      const checkpoint = getSnapshot()?.checkpoint;
      const download = getSnapshot()?.downloads[0];
      if (!checkpoint || !download) return;
      try {
        await store.applyPage(download, await fetchPage(api, download, checkpoint));
      } catch (error) {
        if (!hasErrorCode(error, 'checkpoint_mismatch')) throw error;
        await syncNow();
        if (getSnapshot()?.checkpoint === checkpoint) return;
      }
    }
  }

  /** Runs beside the loop, so that no write waits for a page. */
  async function downloadHistory(): Promise<void> {
    if (isDownloading || !getSnapshot()?.downloads.length) return;
    isDownloading = true;
    status.setState({ downloadFailure: null });
    status.setState({ downloadFailure: await downloadPages().then(() => null, classifyFailure) });
    isDownloading = false;
  }

  function scheduleRun(): void {
    const delayMs = failureCount === 0 ? POLL_INTERVAL_MS : getBackoffMs(failureCount, random());
    cancelTimeout = scheduleTimeout(() => {
      if (isForeground()) void syncNow();
    }, delayMs);
  }

  async function runOnce(): Promise<void> {
    nextRun = undefined;
    if (isStopped) return;
    cancelTimeout?.();
    const failure = await sendThenPull().then(() => null, classifyFailure);
    if (isStopped) return;
    failureCount = failure ? failureCount + 1 : 0;
    status.setState({ failure });
    scheduleRun();
    if (!failure) void downloadHistory();
  }

  function syncNow(): Promise<void> {
    // Every call made during a run shares one further run.
    nextRun ??= runExclusive(runOnce);
    return nextRun;
  }

  return {
    status,
    syncNow,
    // Under the mutex, because a write must not leave the queue while its request is in flight.
    skipBlockingWrite: () =>
      runExclusive(async () => {
        const write = await store.getNextWrite();
        if (write?.clientId !== status.getState().blockingClientId) return;
        await store.refuse(write, { status: 500, code: 'internal_error' });
        resetServerErrors();
        void syncNow();
      }),
    stop() {
      isStopped = true;
      cancelTimeout?.();
    },
  };
}
