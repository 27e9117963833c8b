import { useStore } from 'zustand';

import type { Cheque, Customer, LedgerView } from '../model';
import type { SyncFailure } from '../syncLoop';
import { useLedgerContext, useLedgerState } from './LedgerContext';

export function useLedger(): LedgerView {
  return useLedgerState((state) => state.view);
}

function resolveCustomer(view: LedgerView, customerId: string): Customer | undefined {
  const customer = view.customersById.get(customerId);
  return customer?.mergedIntoId ? resolveCustomer(view, customer.mergedIntoId) : customer;
}

/** For a merged duplicate, returns the customer that was kept. */
export function useCustomer(customerId: string | undefined): Customer | undefined {
  return useLedgerState(({ view }) => (customerId ? resolveCustomer(view, customerId) : undefined));
}

export function useMemberName(memberId: string | null): string {
  return useLedgerState(({ view }) => (memberId && view.memberNamesById.get(memberId)) ?? '');
}

/** Whether a queued write changes the customer, cheque or entry `recordId`. */
export function useIsUnsynced(recordId: string): boolean {
  return useLedgerState(({ view }) => view.unsyncedIds.has(recordId));
}

export function usePendingCheques(): readonly Cheque[] {
  return useLedgerState((state) => state.view.pendingCheques);
}

export interface HistoryStatus {
  /** Until this is true, entries and settled cheques can be missing or outdated. */
  isComplete: boolean;
  /** The number of entries that the running download has stored. */
  entryCount: number;
  /** From 0 to 1. */
  progress: number;
  /** Why the download has paused, or null if it has not. */
  failure: SyncFailure | null;
}

export function useHistoryStatus(): HistoryStatus {
  const isComplete = useLedgerState(({ snapshot }) => snapshot?.downloads.length === 0);
  const download = useLedgerState(({ snapshot }) =>
    snapshot?.downloads.find(({ table }) => table === 'entries'),
  );
  const failure = useStore(useLedgerContext().status, (status) =>
    isComplete ? null : (status.failure ?? status.downloadFailure),
  );
  const progress = isComplete ? 1 : (download?.progress ?? 0);
  return { isComplete, entryCount: download?.rowCount ?? 0, progress, failure };
}
