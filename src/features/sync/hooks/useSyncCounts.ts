import { usePendingWrites, useRefusedWrites, useUnreadableWriteCount } from '@/shared/outbox';
import type { Delivery } from '@/shared/uploads';

import { useListedUploads } from './useListedUploads';

export interface SyncCounts {
  waitingWriteCount: number;
  waitingUploadCount: number;
  /** Refused and unreadable writes, and refused uploads. */
  notSavedCount: number;
}

function useUploadCount(isCounted: (delivery: Delivery) => boolean): number {
  return useListedUploads(
    (uploads) => uploads.filter(({ delivery }) => isCounted(delivery)).length,
  );
}

export function useSyncCounts(): SyncCounts {
  const refusedUploadCount = useUploadCount(({ status }) => status === 'refused');
  return {
    waitingWriteCount: usePendingWrites().length,
    waitingUploadCount: useUploadCount(({ status }) => status !== 'refused'),
    notSavedCount: useRefusedWrites().length + useUnreadableWriteCount() + refusedUploadCount,
  };
}
