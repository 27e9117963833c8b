import type { ComponentProps } from 'react';

import type { MinorUnits } from '@/shared/lib/money';
import { useBusiness, useFormatAmount } from '@/shared/session';
import { Amount, ListRow, useRowLayout } from '@/shared/ui';

interface AmountRowProps extends ComponentProps<typeof ListRow> {
  amount: MinorUnits | null;
}

/** The most characters of an amount that leave room for a name and a cheque number beside it. */
const MAX_AMOUNT_LENGTHS = { regular: 14, narrow: 10, stacked: 0 };

/** A ListRow that ends in an amount, which moves below the text when it is long. */
export function AmountRow({ amount, ...rowProps }: AmountRowProps) {
  const { currency } = useBusiness();
  const formatAmount = useFormatAmount();
  const maxLength = MAX_AMOUNT_LENGTHS[useRowLayout()];
  if (amount === null) return <ListRow {...rowProps} />;

  const isBelow = formatAmount(amount).length > maxLength;
  return (
    <ListRow
      {...rowProps}
      isTrailingBelow={isBelow}
      trailing={<Amount amount={amount} currency={currency} align={isBelow ? 'start' : 'end'} />}
    />
  );
}
