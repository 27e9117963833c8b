import type { MinorUnits } from '@/shared/lib/money';
import type { ColorName } from '@/shared/theme';

import { ListRow, type ListRowProps } from './ListRow';
import { useIsAmountBelow } from './useIsAmountBelow';
import { Amount } from '../text/Amount';

interface AmountRowProps extends ListRowProps {
  amount: MinorUnits | null;
  currency: string;
  amountColor?: ColorName;
}

/** A ListRow that ends in an amount and then `trailing`. A long amount moves below the text. */
export function AmountRow({
  amount,
  currency,
  amountColor,
  trailing,
  ...rowProps
}: AmountRowProps) {
  const isBelow = useIsAmountBelow(amount ?? 0, currency);
  const align = isBelow ? 'start' : 'end';

  return (
    <ListRow
      titleLineCount={2}
      {...rowProps}
      isTrailingBelow={isBelow}
      trailing={
        <>
          {amount !== null && (
            <Amount amount={amount} currency={currency} color={amountColor} align={align} />
          )}
          {trailing}
        </>
      }
    />
  );
}
