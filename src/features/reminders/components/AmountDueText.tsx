import type { MinorUnits } from '@/shared/lib/money';
import { Text } from '@/shared/ui';

import { useCustomerLabels } from '../hooks/useCustomerLabels';

export function AmountDueText({ amount }: { amount: MinorUnits }) {
  const { describeAmountDue } = useCustomerLabels();

  return (
    <Text variant="label" color={amount > 0 ? 'debt' : 'textSecondary'}>
      {describeAmountDue(amount)}
    </Text>
  );
}
