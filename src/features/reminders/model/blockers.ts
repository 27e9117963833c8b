import { getCustomerId, type Write } from '@/shared/outbox/model';

/** Why the server's balance may not be the customer's true one. */
export type SyncBlocker = 'offline' | 'notSaved' | 'unsent';
export type ReminderBlocker = SyncBlocker | 'nothingOwed';

interface SyncState {
  isOnline: boolean;
  pendingWrites: readonly Write[];
  refusedWrites: readonly Write[];
  unreadableWriteCount: number;
}

/** The preview's own switch, which changes nothing in a message. */
function isMonthlyToggle(write: Write): boolean {
  return (
    write.kind === 'updateCustomer' &&
    Object.keys(write.changes).every((field) => field === 'autoRemind')
  );
}

export function findSyncBlocker(customerId: string, state: SyncState): SyncBlocker | null {
  const affectsMessage = (write: Write) =>
    getCustomerId(write) === customerId && !isMonthlyToggle(write);

  if (!state.isOnline) return 'offline';
  // A write that cannot be read may be this customer's.
  if (state.unreadableWriteCount > 0) return 'notSaved';
  if (state.refusedWrites.some(affectsMessage)) return 'notSaved';
  if (state.pendingWrites.some(affectsMessage)) return 'unsent';
  return null;
}
