import type { Cheque, Customer, LedgerView } from '../model';
import { useLedgerState } from './LedgerContext';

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

/** Returns the entries that were recently undone, although a cached list may not show it. */
export function useUndoneEntryIds(): readonly string[] {
  return useLedgerState((state) => state.snapshot?.undoneEntryIds) ?? [];
}
