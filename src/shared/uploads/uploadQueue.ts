import { ApiError, hasErrorCode, type ApiClient } from '@/shared/api';
import { ignoreError, type ScheduleTimeout } from '@/shared/async';
import { isRefusal, isRefused, type Ledger, type OutboxWrite } from '@/shared/outbox';

import {
  getUploadError,
  isAttachment,
  isQuotaError,
  MissingFileError,
  type SubmissionResult,
  type Upload,
  type UploadContent,
} from './model';
import { createUploadSender, type UploadSenderDependencies } from './uploadSender';
import { createUploadStorage, type UploadStorageDependencies } from './uploadStorage';
import { createUploadStore, type UploadStore } from './uploadStore';

const RETRY_DELAY_MS = 30_000;

export type UploadEvent =
  | { type: 'sent'; upload: Upload; result: SubmissionResult | null }
  | { type: 'refused' | 'storageFailed'; upload: Upload };

/** An upload keeps its state until the result has settled, so a screen can fetch what replaces it. */
export type UploadListener = (event: UploadEvent) => unknown;

export interface UploadDependencies extends UploadSenderDependencies, UploadStorageDependencies {
  createId: () => string;
  scheduleTimeout: ScheduleTimeout;
  isForeground: () => boolean;
}

/** One member's photos, voice notes, messages and import files that the server does not have. */
export interface UploadQueue extends Pick<
  UploadStore,
  'state' | 'reserve' | 'commit' | 'remove' | 'close'
> {
  /** It never rejects: an upload that cannot be stored is sent all the same. */
  add(content: UploadContent): Promise<void>;
  /** Queues the upload again, with the given `content`. */
  retry(upload: Upload): void;
  retryRefused(code: string): void;
  /** Resolves when every upload that can be sent has had an attempt. It never rejects. */
  sendNow(): Promise<void>;
  addListener(listener: UploadListener): () => void;
}

function collectClientIds(writes: readonly OutboxWrite[]): Set<string> {
  return new Set(writes.map(({ clientId }) => clientId));
}

/** Restores the uploads stored under `keyPrefix` and starts to send them. */
export function openUploadQueue(
  dependencies: UploadDependencies,
  { api, ledger, keyPrefix }: { api: ApiClient; ledger: Ledger; keyPrefix: string },
): UploadQueue {
  const { scheduleTimeout, isForeground, now } = dependencies;
  const store = createUploadStore(createUploadStorage(dependencies, keyPrefix), {
    ...dependencies,
    onStorageFailure: (upload) => void emitEvent({ type: 'storageFailed', upload }),
  });
  const sendUpload = createUploadSender(dependencies, api, ledger);
  const listeners = new Set<UploadListener>();
  /** One attempt runs per kind, so that a slow photo does not hold up a text. */
  const attempts = new Map<UploadContent['kind'], Promise<void>>();
  let cancelRetry: (() => void) | undefined;
  let isStopped = false;

  const getUploads = () => store.state.getState().uploads;

  async function emitEvent(event: UploadEvent): Promise<void> {
    await Promise.allSettled([...listeners].map(async (listener) => listener(event)));
  }

  function findReadyUpload(): Upload | undefined {
    const candidates = getUploads().filter(
      ({ content, delivery }) => delivery.status === 'queued' && !attempts.has(content.kind),
    );
    if (candidates.length === 0) return undefined;
    const { outbox, isOutboxLoaded } = ledger.state.getState();
    const unsentIds = collectClientIds(outbox.filter(({ status }) => status !== 'acknowledged'));
    return candidates.find(
      (upload) =>
        !isAttachment(upload) || (isOutboxLoaded && !unsentIds.has(upload.content.entryId)),
    );
  }

  function requeueInterrupted(): void {
    for (const upload of getUploads()) {
      if (upload.delivery.status !== 'interrupted') continue;
      // An attempt before the quota renews would transfer the whole file and be refused.
      if ((upload.delivery.quotaRenewsAtMs ?? 0) > now().getTime()) scheduleRetry();
      else store.setDelivery(upload, { status: 'queued' });
    }
  }

  function scheduleRetry(): void {
    cancelRetry ??= scheduleTimeout(() => {
      cancelRetry = undefined;
      if (isForeground()) requeueInterrupted();
    }, RETRY_DELAY_MS);
  }

  async function recordFailure(upload: Upload, error: Error): Promise<void> {
    if (isStopped) return;
    if (error instanceof MissingFileError || (error instanceof ApiError && isRefusal(error))) {
      await emitEvent({ type: 'refused', upload });
      await store.update(upload, { delivery: { status: 'refused', error } }).catch(ignoreError);
      return;
    }
    const quotaRenewsAtMs = isQuotaError(error)
      ? now().getTime() + error.retryAfterSeconds * 1000
      : undefined;
    store.setDelivery(upload, { status: 'interrupted', error, quotaRenewsAtMs });
    scheduleRetry();
  }

  async function deliverUpload(upload: Upload): Promise<void> {
    let isSettled = false;
    // A native progress event can arrive after the result, and must not overwrite a failure.
    const result = await sendUpload(upload, (progress) => {
      if (!isSettled) store.setDelivery(upload, { status: 'sending', progress });
    }).finally(() => (isSettled = true));
    await emitEvent({ type: 'sent', upload, result });
    await store.remove(upload);
  }

  async function runAttempt(upload: Upload): Promise<void> {
    await deliverUpload(upload).catch((error: Error) => recordFailure(upload, error));
    attempts.delete(upload.content.kind);
    if (isStopped) return;
    // This pulls what the upload changed, or finds that the device is offline.
    void ledger.syncNow();
    startNextAttempt();
  }

  function startNextAttempt(): void {
    if (isStopped || ledger.status.getState().failure === 'connection') return;
    const upload = findReadyUpload();
    if (!upload) return;
    attempts.set(upload.content.kind, runAttempt(upload));
    // The store notifies this function, which then starts an upload of another kind.
    store.setDelivery(upload, { status: 'sending', progress: 0 });
  }

  /** A refused write leaves the outbox only when it is dismissed, and its photo goes with it. */
  function removeDismissedPhotos(
    outbox: readonly OutboxWrite[],
    previousOutbox: readonly OutboxWrite[],
  ): void {
    const refusedIds = collectClientIds(previousOutbox.filter(isRefused));
    const remainingIds = collectClientIds(outbox);
    const photos = getUploads()
      .filter(isAttachment)
      .filter(({ content: { entryId } }) => refusedIds.has(entryId) && !remainingIds.has(entryId));
    store.remove(...photos).catch(ignoreError);
  }

  function retry(upload: Upload): void {
    const changes = { content: upload.content, delivery: { status: 'queued' } } as const;
    store.update(upload, changes).catch(ignoreError);
  }

  /** A restored server lacks an entry until the outbox has sent it again. */
  function retryPhotosOfQueuedEntries(outbox: readonly OutboxWrite[]): void {
    const queuedIds = collectClientIds(outbox.filter(({ status }) => status === 'queued'));
    getUploads()
      .filter(isAttachment)
      .filter((photo) => hasErrorCode(getUploadError(photo), 'not_found'))
      .filter((photo) => queuedIds.has(photo.content.entryId))
      .forEach(retry);
  }

  const unsubscribers = [
    store.state.subscribe(startNextAttempt),
    ledger.state.subscribe(({ outbox }, previous) => {
      removeDismissedPhotos(outbox, previous.outbox);
      retryPhotosOfQueuedEntries(previous.outbox);
      startNextAttempt();
    }),
    ledger.status.subscribe(({ failure }, previous) => {
      if (previous.failure !== 'connection' || failure === 'connection') return;
      requeueInterrupted();
      startNextAttempt();
    }),
  ];
  void store.load();

  return {
    state: store.state,
    reserve: store.reserve,
    commit: store.commit,
    remove: store.remove,
    add: async (content) => store.commit(await store.reserve(content)),
    retry,
    retryRefused(code) {
      const hasCode = (upload: Upload) => hasErrorCode(getUploadError(upload), code);
      void store.load().then(() => getUploads().filter(hasCode).forEach(retry));
    },
    async sendNow() {
      await store.load();
      requeueInterrupted();
      while (attempts.size > 0) await Promise.all(attempts.values());
    },
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close() {
      isStopped = true;
      cancelRetry?.();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      return store.close();
    },
  };
}
