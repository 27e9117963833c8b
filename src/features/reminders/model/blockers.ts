import { getRecordIds, type Write } from '@/shared/outbox/model';

/** Why the server's balance may not be the customer's true one. */
export type SyncBlocker = 'offline' | 'notSaved' | 'unsent';
export type ReminderBlocker = SyncBlocker | 'nothingOwed';

interface SyncState {
  isOnline: boolean;
  pendingWrites: readonly Write[];
  refusedWrites: readonly Write[];
  unreadableWriteCount: number;
}

/** No message or statement depends on these. */
const INTERNAL_FIELDS = ['autoRemind', 'privateNote', 'promisedPaymentDate'];

function isInternalWrite(write: Write): boolean {
  if (write.kind !== 'updateCustomer') return write.kind === 'recordReminder';
  return Object.keys(write.changes).every((field) => INTERNAL_FIELDS.includes(field));
}

export function findSyncBlocker(customerId: string, state: SyncState): SyncBlocker | null {
  const affectsMessage = (write: Write) =>
    getRecordIds(write).includes(customerId) && !isInternalWrite(write);

  if (!state.isOnline) return 'offline';
  // A write that cannot be read may be this customer's.
  if (state.unreadableWriteCount > 0) return 'notSaved';
  if (state.refusedWrites.some(affectsMessage)) return 'notSaved';
  if (state.pendingWrites.some(affectsMessage)) return 'unsent';
  return null;
}
