import { useEffect, useState } from 'react';

import { usePendingDrafts } from '@/features/drafts';
import { ignoreError } from '@/shared/async';
import { useMemberCache } from '@/shared/session';

import { NO_EDITS, reviewEditsSchema } from '../model/reviewEdits';

const CACHE_NAME = 'importEdits';
const EDITS_FORMAT = { version: 1, schema: reviewEditsSchema };

/** State that is written to the device at every change, so that it survives a restart. */
export function useStoredEdits(draftId: string) {
  const { storage, keyPrefix } = useMemberCache(CACHE_NAME);
  const key = keyPrefix + draftId;
  const [edits, setEdits] = useState(NO_EDITS);
  const [isRestored, setIsRestored] = useState(false);
  const [storageError, setStorageError] = useState<Error | null>(null);

  useEffect(() => {
    void storage
      .read(EDITS_FORMAT, [key])
      .then(([storedEdits]) => setEdits(storedEdits ?? NO_EDITS), setStorageError)
      .finally(() => setIsRestored(true));
  }, [storage, key]);

  useEffect(() => {
    if (edits === NO_EDITS) return;
    storage.write(EDITS_FORMAT, [[key, edits]]).then(() => setStorageError(null), setStorageError);
  }, [storage, key, edits]);

  const eraseEdits = () => storage.remove([key]).catch(ignoreError);
  return { edits, setEdits, eraseEdits, isRestored, storageError };
}

/** Erases the edits of drafts that were settled in the assistant or on another phone. */
export function useSettledEditsCleanup() {
  const { storage, keyPrefix } = useMemberCache(CACHE_NAME);
  const { drafts, query } = usePendingDrafts();
  const isListComplete = query.isFetchedAfterMount && query.isSuccess && !query.hasNextPage;

  useEffect(() => {
    if (!isListComplete) return;
    const pendingKeys = new Set(drafts.map((draft) => keyPrefix + draft.id));
    storage
      .listKeys(keyPrefix)
      .then((keys) => storage.remove(keys.filter((key) => !pendingKeys.has(key))))
      .catch(ignoreError);
  }, [storage, keyPrefix, drafts, isListComplete]);
}
