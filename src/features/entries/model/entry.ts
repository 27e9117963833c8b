import type { Schemas } from '@/shared/api';
import type { CalendarDate } from '@/shared/lib/dates';
import { parseApiAmount, type MinorUnits } from '@/shared/lib/money';
import { parseCheque, type Cheque } from '@/shared/outbox/model';

export interface Entry {
  id: string;
  customerId: string;
  type: Schemas['EntryType'];
  amount: MinorUnits;
  note: string;
  occurredOn: CalendarDate;
  source: Schemas['EntrySource'];
  createdBy: string;
  createdAt: string;
  undoneAt: string | null;
  cheque: Cheque | null;
}

/** What an entry is to the user. A `matchingDebt` offsets a cheque that was already deducted. */
export type EntryKind = 'debt' | 'payment' | 'cheque' | 'bouncedCheque' | 'matchingDebt';

export const ENTRY_APPEARANCES = {
  debt: { icon: 'arrow-up', tone: 'debt' },
  payment: { icon: 'arrow-down', tone: 'payment' },
  cheque: { icon: 'card-outline', tone: 'cheque' },
  bouncedCheque: { icon: 'card-outline', tone: 'debt' },
  matchingDebt: { icon: 'arrow-up', tone: 'cheque' },
  undone: { icon: 'arrow-undo-outline', tone: 'neutral' },
} as const;

export function getEntryKind({ type, cheque }: Pick<Entry, 'type' | 'cheque'>): EntryKind {
  if (type === 'cheque_bounce') {
    return 'bouncedCheque';
  }
  if (cheque === null) {
    return type;
  }
  return type === 'payment' ? 'cheque' : 'matchingDebt';
}

export function parseEntry(
  row: Schemas['EntryRead'],
  chequeRow: Schemas['ChequeRead'] | null,
): Entry {
  return {
    ...row,
    amount: parseApiAmount(row.amount),
    cheque: chequeRow && parseCheque(chequeRow),
  };
}
