import { usePendingWrites, useRefusedWrites } from '@/shared/outbox';

/** Returns the ids of this device's writes, and so of their records, that the server lacks. */
export function useUnsentIds(): ReadonlySet<string> {
  const writes = [...usePendingWrites(), ...useRefusedWrites()];
  return new Set(writes.map((write) => write.clientId));
}
