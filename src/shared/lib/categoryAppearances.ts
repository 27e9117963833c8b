import type { CategoryName } from './entryCategories';

/** An adjustment is grey, since no money moved. */
export const CATEGORY_APPEARANCES = {
  sale: { icon: 'arrow-up', tone: 'debt' },
  opening_debt: { icon: 'flag-outline', tone: 'neutral' },
  fee: { icon: 'receipt-outline', tone: 'neutral' },
  refund: { icon: 'cash-outline', tone: 'debt' },
  payment: { icon: 'arrow-down', tone: 'payment' },
  return: { icon: 'return-down-back', tone: 'neutral' },
  discount: { icon: 'pricetag-outline', tone: 'neutral' },
  write_off: { icon: 'remove-circle-outline', tone: 'neutral' },
  opening_payment: { icon: 'flag-outline', tone: 'neutral' },
  cheque_bounce: { icon: 'card-outline', tone: 'debt' },
} as const satisfies Record<CategoryName, object>;
