import { createStore, type StoreApi } from 'zustand/vanilla';

import { createMutex, ignoreError } from '@/shared/async';

import { hasFile, type Delivery, type Upload, type UploadContent } from './model';
import type { UploadStorage } from './uploadStorage';

export interface UploadState {
  /** Oldest first. */
  uploads: readonly Upload[];
}

/** The uploads in memory, and their records. One that cannot be stored can still be sent. */
export interface UploadStore {
  state: StoreApi<UploadState>;
  /** Reads storage unless an earlier call has. It never rejects. */
  load(): Promise<void>;
  /** Stores a record that points to the source file. The upload is not sent before `commit`. */
  reserve(content: UploadContent): Promise<Upload>;
  /** Copies the file of a reserved upload and queues it. It never rejects. */
  commit(upload: Upload): Promise<void>;
  /** They leave the state at once. One whose record cannot be removed returns to it. */
  remove(...uploads: Upload[]): Promise<void>;
  /** Changes only the state in memory. */
  setDelivery(upload: Upload, delivery: Delivery): void;
  /** Changes the state at once, and then the record. */
  update(upload: Upload, changes: Partial<Upload>): Promise<void>;
  /** Waits for the copies in progress. Later operations touch no storage. */
  close(): Promise<void>;
}

interface UploadStoreOptions {
  createId: () => string;
  now: () => Date;
  onStorageFailure: (upload: Upload) => void;
}

export function createUploadStore(
  storage: UploadStorage,
  { createId, now, onStorageFailure }: UploadStoreOptions,
): UploadStore {
  const state = createStore<UploadState>(() => ({ uploads: [] }));
  const runExclusive = createMutex();
  let isLoaded = false;
  let isClosed = false;

  function findCurrent({ clientId }: Upload): Upload | undefined {
    return state.getState().uploads.find((upload) => upload.clientId === clientId);
  }

  function insertUploads(newUploads: Upload[]): void {
    const uploads = [...state.getState().uploads, ...newUploads];
    uploads.sort((first, second) => first.createdAtMs - second.createdAtMs);
    state.setState({ uploads });
  }

  function applyChanges({ clientId }: Upload, changes: Partial<Upload>): void {
    state.setState(({ uploads }) => ({
      uploads: uploads.map((item) => (item.clientId === clientId ? { ...item, ...changes } : item)),
    }));
  }

  async function update(upload: Upload, changes: Partial<Upload>): Promise<void> {
    applyChanges(upload, changes);
    const current = findCurrent(upload);
    if (current && !isClosed) await storage.save(current);
  }

  function commit(upload: Upload): Promise<void> {
    return runExclusive(async () => {
      if (isClosed) return;
      try {
        await update(upload, hasFile(upload) ? { copyUri: await storage.copyFile(upload) } : {});
      } catch {
        onStorageFailure(upload);
      }
      applyChanges(upload, { delivery: { status: 'queued' } });
    });
  }

  async function removeRecord(upload: Upload): Promise<void> {
    try {
      await storage.remove(upload);
    } catch (error) {
      insertUploads([upload]);
      throw error;
    }
  }

  async function loadUploads(): Promise<void> {
    const storedUploads = await runExclusive(async () => {
      if (isLoaded || isClosed) return [];
      const uploads = (await storage.load()).filter((upload) => !findCurrent(upload));
      isLoaded = true;
      if (uploads.length > 0) insertUploads(uploads);
      return uploads;
    });
    const uncopiedUploads = storedUploads.filter(({ delivery }) => delivery.status === 'storing');
    await Promise.all(uncopiedUploads.map(commit));
  }

  return {
    state,
    commit,
    update,
    load: () => loadUploads().catch(ignoreError),
    setDelivery: (upload, delivery) => applyChanges(upload, { delivery }),
    async reserve(content) {
      const upload: Upload = {
        clientId: createId(),
        createdAtMs: now().getTime(),
        content,
        delivery: { status: 'storing' },
      };
      insertUploads([upload]);
      // `commit` saves the record again, and reports a failure.
      if (!isClosed) await storage.save(upload).catch(ignoreError);
      return upload;
    },
    async remove(...targets) {
      const removed = targets.map(findCurrent).filter((upload) => upload !== undefined);
      if (removed.length === 0 || isClosed) return;
      state.setState(({ uploads }) => ({
        uploads: uploads.filter((item) => !removed.includes(item)),
      }));
      await Promise.all(removed.map(removeRecord));
    },
    close: () =>
      runExclusive(async () => {
        isClosed = true;
      }),
  };
}
