import {
  useIsOnline,
  usePendingWrites,
  useRefusedWrites,
  useUnreadableWriteCount,
} from '@/shared/outbox';

import { findSyncBlocker, type SyncBlocker } from '../model/blockers';

export function useSyncBlocker(customerId: string): SyncBlocker | null {
  return findSyncBlocker(customerId, {
    isOnline: useIsOnline(),
    pendingWrites: usePendingWrites(),
    refusedWrites: useRefusedWrites(),
    unreadableWriteCount: useUnreadableWriteCount(),
  });
}
