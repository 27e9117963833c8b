import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ReminderRow } from '@/features/reminders';
import type { MinorUnits } from '@/shared/lib/money';
import type { Customer } from '@/shared/outbox';
import { useFormatAmount } from '@/shared/session';

interface DebtorRowProps {
  customer: Customer;
  /** The part of the customer's balance that is in the bucket. */
  amount: MinorUnits;
}

export function DebtorRow({ customer, amount }: DebtorRowProps) {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const formatAmount = useFormatAmount();
  const { id: customerId, name, balance } = customer;
  const subtitle =
    amount < balance
      ? t('ageing.share', { amount: formatAmount(amount), balance: formatAmount(balance) })
      : formatAmount(amount);

  return (
    <ReminderRow
      customerName={name}
      subtitle={subtitle}
      onPress={() => navigation.navigate('CustomerDetail', { customerId })}
      remindAction={{
        label: t('ageing.remind', { name }),
        onPress: () => navigation.navigate('Reminder', { customerId }),
      }}
    />
  );
}
