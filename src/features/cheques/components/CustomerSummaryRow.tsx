import { useTranslation } from 'react-i18next';

import { useFormatBalance } from '@/features/entries';
import type { Customer } from '@/shared/outbox';
import { Avatar, ListRow } from '@/shared/ui';

interface CustomerSummaryRowProps {
  customer: Customer;
  onPress?: () => void;
}

export function CustomerSummaryRow({ customer, onPress }: CustomerSummaryRowProps) {
  const { t } = useTranslation('cheques');
  const formatBalance = useFormatBalance();

  return (
    <ListRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={t('form.customerBalance', { balance: formatBalance(customer.balance) })}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
