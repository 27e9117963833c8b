import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Ledger } from '../ledger';
import type { LedgerState } from '../ledgerStore';

export const LedgerContext = createContext<Ledger | null>(null);

export function useLedgerContext(): Ledger {
  const ledger = use(LedgerContext);
  if (!ledger) {
    throw new Error('A ledger hook was called without a signed-in member');
  }
  return ledger;
}

export function useLedgerState<Selection>(select: (state: LedgerState) => Selection): Selection {
  return useStore(useLedgerContext().state, select);
}
