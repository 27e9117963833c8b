import type { ComponentProps } from 'react';

import type { MinorUnits } from '@/shared/lib/money';
import { useBusiness } from '@/shared/session';
import type { ColorName } from '@/shared/theme';
import { Amount } from '@/shared/ui';

interface BalanceAmountProps extends Pick<ComponentProps<typeof Amount>, 'variant' | 'align'> {
  balance: MinorUnits;
}

function getBalanceColor(balance: MinorUnits): ColorName {
  if (balance === 0) return 'textSecondary';
  return balance > 0 ? 'text' : 'payment';
}

/** A balance without its sign. The caller labels a negative one as credit. */
export function BalanceAmount({ balance, ...textProps }: BalanceAmountProps) {
  const { currency } = useBusiness();
  return (
    <Amount
      {...textProps}
      amount={Math.abs(balance)}
      currency={currency}
      color={getBalanceColor(balance)}
    />
  );
}
