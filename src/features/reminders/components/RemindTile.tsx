import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Customer } from '@/shared/outbox';
import { ActionTile } from '@/shared/ui';

export function RemindTile({ customer }: { customer: Customer }) {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();

  return (
    <ActionTile
      icon="logo-whatsapp"
      label={t('remind')}
      onPress={() => navigation.navigate('Reminder', { customerId: customer.id })}
    />
  );
}
