import { usePendingWrites, useRefusedWrites, useUnreadableWriteCount } from '@/shared/outbox';
import type { Delivery } from '@/shared/uploads';

import { useListedUploads } from './useListedUploads';
import type { SyncCounts } from '../model/bannerContent';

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
