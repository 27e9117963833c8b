import { ENTRY_APPEARANCES, isChequePayment } from '@/features/entries';
import { CATEGORY_APPEARANCES } from '@/shared/lib/categoryAppearances';
import { getCategoryName, getReportColumn, type CategoryName } from '@/shared/lib/entryCategories';
import type { Entry } from '@/shared/outbox/model';

/**
 * The Daybook's figures, in the order shown. `sign` converts a change of balance to the figure: a
 * payment lowers the balance and raises the cash.
 */
export const LINES = {
  cash: { ...CATEGORY_APPEARANCES.payment, column: 'collected', sign: -1 },
  transfer: { ...CATEGORY_APPEARANCES.payment, column: 'collected', sign: -1 },
  card: { ...CATEGORY_APPEARANCES.payment, column: 'collected', sign: -1 },
  cheque: { ...ENTRY_APPEARANCES.cheque, column: 'collected', sign: -1 },
  noMethod: { ...CATEGORY_APPEARANCES.payment, column: 'collected', sign: -1 },
  bounce: { ...CATEGORY_APPEARANCES.cheque_bounce, column: 'collected', sign: 1 },
  sale: { ...CATEGORY_APPEARANCES.sale, column: 'sales', sign: 1 },
  reduction: { ...CATEGORY_APPEARANCES.return, column: 'adjustments', sign: -1 },
  writeOff: { ...CATEGORY_APPEARANCES.write_off, column: 'adjustments', sign: -1 },
  fee: { ...CATEGORY_APPEARANCES.fee, column: 'adjustments', sign: 1 },
  opening: { ...CATEGORY_APPEARANCES.opening_debt, column: 'adjustments', sign: 1 },
  deductedBounce: { ...ENTRY_APPEARANCES.cheque, tone: 'neutral', column: 'adjustments', sign: 1 },
} as const;

export type Line = keyof typeof LINES;
export const LINE_NAMES = Object.keys(LINES) as Line[];

const CATEGORY_LINES: Record<CategoryName, Line> = {
  sale: 'sale',
  opening_debt: 'opening',
  fee: 'fee',
  refund: 'noMethod',
  payment: 'noMethod',
  return: 'reduction',
  discount: 'reduction',
  write_off: 'writeOff',
  opening_payment: 'opening',
  cheque_bounce: 'bounce',
};

export type LineFields = Pick<
  Entry,
  'type' | 'category' | 'paymentMethod' | 'chequeId' | 'alreadyDeducted'
>;

/** Returns null for an entry that is in no figure. */
export function getLine(entry: LineFields): Line | null {
  if (getReportColumn(entry) === null) return null;
  if (entry.alreadyDeducted) return 'deductedBounce';
  if (isChequePayment(entry)) return 'cheque';
  return entry.paymentMethod ?? CATEGORY_LINES[getCategoryName(entry)];
}
