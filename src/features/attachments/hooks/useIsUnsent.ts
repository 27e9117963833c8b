import { usePendingWrites, useRefusedWrites } from '@/shared/outbox';

/** Whether the write that creates the entry is still in this device's outbox. */
export function useIsUnsent(entryId: string): boolean {
  return [...usePendingWrites(), ...useRefusedWrites()].some((write) => write.clientId === entryId);
}
