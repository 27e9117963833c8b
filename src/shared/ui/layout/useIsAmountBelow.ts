import { formatMoney, type MinorUnits } from '@/shared/lib/money';

import { useRowLayout } from './useRowLayout';

/** The maximum length, in characters, of an amount that fits beside a name. */
const MAX_AMOUNT_LENGTHS = { regular: 14, narrow: 11, stacked: 0 };

/** Returns whether `amount` is too long to fit beside the text of a row. */
export function useIsAmountBelow(amount: MinorUnits, currency: string): boolean {
  return formatMoney(amount, currency, 'en').length > MAX_AMOUNT_LENGTHS[useRowLayout()];
}
