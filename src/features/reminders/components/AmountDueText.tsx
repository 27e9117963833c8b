import { useTranslation } from 'react-i18next';

import type { MinorUnits } from '@/shared/lib/money';
import { useFormatAmount } from '@/shared/session';
import { Text } from '@/shared/ui';

export function AmountDueText({ amount }: { amount: MinorUnits }) {
  const { t } = useTranslation('reminders');
  const formatAmount = useFormatAmount();

  return (
    <Text variant="label" color={amount > 0 ? 'debt' : 'textSecondary'}>
      {amount > 0 ? t('dueNow', { amount: formatAmount(amount) }) : t('nothingDue')}
    </Text>
  );
}
