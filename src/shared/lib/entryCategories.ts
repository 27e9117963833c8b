import type { MinorUnits } from './money';

export const PAYMENT_METHODS = ['cash', 'transfer', 'card'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

const DEBT_CATEGORIES = ['sale', 'opening', 'fee', 'refund'] as const;
const PAYMENT_CATEGORIES = ['payment', 'return', 'discount', 'write_off', 'opening'] as const;
export const ENTRY_CATEGORIES = [...new Set([...DEBT_CATEGORIES, ...PAYMENT_CATEGORIES])];
export type EntryCategory = (typeof ENTRY_CATEGORIES)[number];

export const DEFAULT_CATEGORIES = { debt: 'sale', payment: 'payment' } as const;

/** An entry or a write. A missing `category` is the default of its `type`; a bounce has none. */
export interface Categorized {
  type: 'debt' | 'payment' | 'cheque_bounce';
  category?: EntryCategory | null;
}

export type ReportColumn = 'sales' | 'collected' | 'adjustments';

interface CategoryRule {
  /** The direction in which the entry moves the balance. */
  sign: 1 | -1;
  reportColumn: ReportColumn;
  setsLastPayment?: true;
  hasPaymentMethod?: true;
  isLimited?: true;
  isOwnerOnly?: true;
}

/** A type and its category as one name. It is also the key of the label in `entries:categories`. */
export type CategoryName =
  Exclude<EntryCategory, 'opening'> | 'opening_debt' | 'opening_payment' | 'cheque_bounce';

export const CATEGORY_RULES: Record<CategoryName, CategoryRule> = {
  sale: { sign: 1, reportColumn: 'sales', isLimited: true },
  opening_debt: { sign: 1, reportColumn: 'adjustments', isLimited: true },
  fee: { sign: 1, reportColumn: 'adjustments', isLimited: true },
  refund: { sign: 1, reportColumn: 'collected', isLimited: true, hasPaymentMethod: true },
  payment: { sign: -1, reportColumn: 'collected', setsLastPayment: true, hasPaymentMethod: true },
  return: { sign: -1, reportColumn: 'adjustments' },
  discount: { sign: -1, reportColumn: 'adjustments' },
  write_off: { sign: -1, reportColumn: 'adjustments', isOwnerOnly: true },
  opening_payment: { sign: -1, reportColumn: 'adjustments' },
  cheque_bounce: { sign: 1, reportColumn: 'collected' },
};

export function getCategoryName({ type, category }: Categorized): CategoryName {
  if (type === 'cheque_bounce') return type;
  return category === 'opening' ? `opening_${type}` : (category ?? DEFAULT_CATEGORIES[type]);
}

export function getCategoryRule(entry: Categorized): CategoryRule {
  return CATEGORY_RULES[getCategoryName(entry)];
}

export function getBalanceChange(entry: Categorized & { amount: MinorUnits }): MinorUnits {
  return getCategoryRule(entry).sign * entry.amount;
}

type RecordedEntry = Categorized & { alreadyDeducted: boolean };

/** Whether `entry` is an already deducted cheque's payment or matching debt, which cancel out. */
export function isOffsetEntry({ type, alreadyDeducted }: RecordedEntry): boolean {
  return alreadyDeducted && type !== 'cheque_bounce';
}

/** Returns null for an entry that is in no total. */
export function getReportColumn(entry: RecordedEntry): ReportColumn | null {
  if (isOffsetEntry(entry)) return null;
  return entry.alreadyDeducted ? 'adjustments' : getCategoryRule(entry).reportColumn;
}
