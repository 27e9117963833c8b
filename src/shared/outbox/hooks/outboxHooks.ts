import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Ledger } from '../ledger';
import type { OutboxWrite, RefusedWrite } from '../model';
import { isQueued, isRefused, isUnpulledAt } from '../model/writes';
import type { SyncStatus } from '../syncLoop';
import { useLedgerContext, useLedgerState } from './LedgerContext';

/** A form creates its `clientId` once, so that a double tap or a second attempt saves once. */
export function useEnqueue(): Ledger['enqueue'] {
  return useLedgerContext().enqueue;
}

/** Returns the writes that wait to be sent, oldest first. */
export function usePendingWrites(): OutboxWrite[] {
  const outbox = useLedgerState((state) => state.outbox);
  return useMemo(() => outbox.filter(isQueued), [outbox]);
}

/** Returns the writes that are queued, or acknowledged and not pulled yet, oldest first. */
export function useUnpulledWrites(): OutboxWrite[] {
  return useLedgerState(
    useShallow(({ outbox, snapshot }) =>
      outbox.filter((write) => isUnpulledAt(write, snapshot?.revision ?? 0)),
    ),
  );
}

export function useRefusedWrites(): RefusedWrite[] {
  return useLedgerState(useShallow((state) => state.outbox.filter(isRefused)));
}

export function useRefusedWrite(clientId: string | undefined): RefusedWrite | undefined {
  return useRefusedWrites().find((write) => write.clientId === clientId);
}

export function useUnreadableWriteCount(): number {
  return useLedgerState((state) => state.unreadableKeys.length);
}

export function useLostEntryCount(): number {
  return useLedgerState((state) => state.snapshot?.lostEntryCount ?? 0);
}

export function useOutboxActions(): Pick<
  Ledger,
  'retry' | 'dismiss' | 'skipBlockingWrite' | 'discardUnreadableWrites' | 'dismissLostEntries'
> {
  return useLedgerContext();
}

export function useSyncNow(): Ledger['syncNow'] {
  return useLedgerContext().syncNow;
}

export function useSyncStatus(): SyncStatus {
  return useStore(
    useLedgerContext().status,
    useShallow((status) => status),
  );
}

/** Whether the API was reachable at the last attempt. Behind a captive portal it is false. */
export function useIsOnline(): boolean {
  return useSyncStatus().failure !== 'connection';
}
