import type { MinorUnits } from '@/shared/lib/money';
import type { Customer } from '@/shared/outbox/model';

interface LimitViolation {
  mode: Customer['limitMode'];
  limitAmount: MinorUnits;
  excessAmount: MinorUnits;
}

/** Returns how a new debt would exceed the limit, or `null`. A balance equal to it is allowed. */
export function findLimitViolation(
  { balance, limitAmount, limitMode }: Pick<Customer, 'balance' | 'limitAmount' | 'limitMode'>,
  debtAmount: MinorUnits,
): LimitViolation | null {
  if (limitAmount === null || balance + debtAmount <= limitAmount) {
    return null;
  }
  return { mode: limitMode, limitAmount, excessAmount: balance + debtAmount - limitAmount };
}
