import type { MinorUnits } from '@/shared/lib/money';
import { Text } from '@/shared/ui';

import { useCustomerLabels } from '../hooks/useCustomerLabels';

/** While `amount` is unknown, the line is blank, so that nothing moves when it arrives. */
export function AmountDueText({ amount }: { amount: MinorUnits | null }) {
  const { describeAmountDue } = useCustomerLabels();

  if (amount === null) return <Text variant="label"> </Text>;
  return (
    <Text variant="label" color={amount > 0 ? 'debt' : 'textSecondary'}>
      {describeAmountDue(amount)}
    </Text>
  );
}
