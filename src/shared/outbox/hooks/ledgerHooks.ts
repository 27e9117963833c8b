import { useStore } from 'zustand';

import type { Cheque, Customer, LedgerView } from '../model';
import type { SyncFailure } from '../syncLoop';
import { useLedgerContext, useLedgerState } from './LedgerContext';

export function useLedger(): LedgerView {
  return useLedgerState((state) => state.view);
}

export function useCustomer(customerId: string | undefined): Customer | undefined {
  return useLedgerState(({ view }) =>
    customerId ? view.customersById.get(customerId) : undefined,
  );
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
  const isComplete = useLedgerState(({ snapshot }) => snapshot?.isHistoryComplete ?? false);
  const isDownloaded = useLedgerState(({ snapshot }) => snapshot?.downloads.length === 0);
  const download = useLedgerState(({ snapshot }) =>
    snapshot?.downloads.find(({ table }) => table === 'entries'),
  );
  const failure = useStore(useLedgerContext().status, (status) =>
    isComplete ? null : (status.failure ?? status.downloadFailure),
  );
  const progress = isDownloaded ? 1 : (download?.progress ?? 0);
  return { isComplete, entryCount: download?.rowCount ?? 0, progress, failure };
}
