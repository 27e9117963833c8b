import { useEffect, useRef, useState } from 'react';

import { ignoreError } from '@/shared/async';
import { useEditStorage } from '@/shared/session';
import type { RecordFormat } from '@/shared/storage';

import { usePendingDrafts } from '../api/draftQueries';

/** Above this count, a store keeps only the edits of the drafts in the loaded pages. */
const MAX_RECORD_COUNT = 100;

/** A part of the member's storage that holds one record of edits per draft. */
export interface EditsStore<Edits> {
  name: string;
  format: RecordFormat<Edits>;
  /** The state of a draft without a record. It is never stored. */
  initialEdits: Edits;
}

/** State that is written to the device at every change, so that it survives a restart and a 401. */
export function useStoredEdits<Edits>(store: EditsStore<Edits>, draftId: string) {
  const { name, format, initialEdits } = store;
  const { storage, keyPrefix } = useEditStorage(name);
  const key = keyPrefix + draftId;
  const [edits, setEdits] = useState(initialEdits);
  const lastStoredEdits = useRef(initialEdits);
  const [isRestored, setIsRestored] = useState(false);
  const [storageError, setStorageError] = useState<Error | null>(null);

  useEffect(() => {
    void storage
      .read(format, [key])
      .then(([storedEdits = initialEdits]) => {
        lastStoredEdits.current = storedEdits;
        setEdits(storedEdits);
      }, setStorageError)
      .finally(() => setIsRestored(true));
  }, [storage, format, key, initialEdits]);

  useEffect(() => {
    if (edits === lastStoredEdits.current) return;
    lastStoredEdits.current = edits;
    const operation =
      edits === initialEdits ? storage.remove([key]) : storage.write(format, [[key, edits]]);
    operation.then(() => setStorageError(null), setStorageError);
  }, [storage, format, key, initialEdits, edits]);

  const eraseEdits = () => storage.remove([key]).catch(ignoreError);
  return { edits, setEdits, eraseEdits, isRestored, storageError };
}

/** Erases the edits of drafts that were settled on another screen, another phone or WhatsApp. */
export function useSettledEditsCleanup(storeName: string) {
  const { storage, keyPrefix } = useEditStorage(storeName);
  const { drafts, query } = usePendingDrafts();
  const isListCurrent = query.isFetchedAfterMount && query.isSuccess;
  const isListComplete = !query.hasNextPage;

  useEffect(() => {
    async function eraseUnlistedEdits() {
      const keys = await storage.listKeys(keyPrefix);
      if (!isListComplete && keys.length <= MAX_RECORD_COUNT) return;
      const pendingKeys = new Set(drafts.map((draft) => keyPrefix + draft.id));
      await storage.remove(keys.filter((key) => !pendingKeys.has(key)));
    }

    if (isListCurrent) eraseUnlistedEdits().catch(ignoreError);
  }, [storage, keyPrefix, drafts, isListCurrent, isListComplete]);
}
