import {
  useHistoryStatus,
  useLostEntryCount,
  usePendingWrites,
  useRefusedWrites,
  useSyncStatus,
  useUnreadableWriteCount,
} from '@/shared/outbox';
import type { Delivery } from '@/shared/uploads';

import { useListedUploads } from './useListedUploads';
import type { SyncSummary } from '../model/bannerContent';

function useUploadCount(isCounted: (delivery: Delivery) => boolean): number {
  return useListedUploads(
    (uploads) => uploads.filter(({ delivery }) => isCounted(delivery)).length,
  );
}

export function useSyncSummary(): SyncSummary {
  const refusedUploadCount = useUploadCount(({ status }) => status === 'refused');
  const deferredUploadCount = useUploadCount(
    (delivery) => delivery.status === 'interrupted' && delivery.quotaRenewsAtMs !== undefined,
  );
  const history = useHistoryStatus();
  return {
    failure: useSyncStatus().failure ?? history.failure,
    historyProgress: history.isComplete ? null : history.progress,
    waitingWriteCount: usePendingWrites().length,
    waitingUploadCount: useUploadCount(({ status }) => status !== 'refused') - deferredUploadCount,
    deferredUploadCount,
    notSavedCount:
      useRefusedWrites().length +
      useUnreadableWriteCount() +
      refusedUploadCount +
      useLostEntryCount(),
  };
}
