import { CATEGORY_APPEARANCES } from '@/shared/lib/categoryAppearances';
import { getBalanceChange, getCategoryName, isOffsetEntry } from '@/shared/lib/entryCategories';
import type { MinorUnits } from '@/shared/lib/money';
import type { Cheque, Entry } from '@/shared/outbox/model';
import type { Tone } from '@/shared/theme';
import type { IconName } from '@/shared/ui';

export interface EntryWithCheque extends Entry {
  cheque: Cheque | null;
}

export const ENTRY_APPEARANCES = {
  debt: CATEGORY_APPEARANCES.sale,
  payment: CATEGORY_APPEARANCES.payment,
  cheque: { icon: 'card-outline', tone: 'cheque' },
  bouncedCheque: CATEGORY_APPEARANCES.cheque_bounce,
  undone: { icon: 'arrow-undo-outline', tone: 'neutral' },
} as const;

export function isChequePayment({ type, chequeId }: Pick<Entry, 'type' | 'chequeId'>): boolean {
  return type === 'payment' && chequeId !== null;
}

export function getEntryAppearance(entry: Entry): { icon: IconName; tone: Tone } {
  if (entry.undoneAt !== null) return ENTRY_APPEARANCES.undone;
  if (isOffsetEntry(entry)) return { ...ENTRY_APPEARANCES.cheque, tone: 'neutral' };
  if (isChequePayment(entry)) return ENTRY_APPEARANCES.cheque;
  return CATEGORY_APPEARANCES[getCategoryName(entry)];
}

/** Returns what `entry` adds to a running balance. */
export function getEffectiveChange(entry: Entry): MinorUnits {
  return entry.undoneAt !== null || isOffsetEntry(entry) ? 0 : getBalanceChange(entry);
}
