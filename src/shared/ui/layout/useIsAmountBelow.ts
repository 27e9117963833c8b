import { formatMoney, type MinorUnits } from '@/shared/lib/money';

import { useRowLayout } from './useRowLayout';

/** The most characters of an amount that leave room for a name beside it. */
const MAX_AMOUNT_LENGTHS = { regular: 14, narrow: 11, stacked: 0 };

/** Returns whether `amount` is too long to stand beside the text of a row. */
export function useIsAmountBelow(amount: MinorUnits, currency: string): boolean {
  return formatMoney(amount, currency).length > MAX_AMOUNT_LENGTHS[useRowLayout()];
}
