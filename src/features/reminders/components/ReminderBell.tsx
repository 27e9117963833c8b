import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/shared/ui';

import { useReminderQueue } from '../api/useReminderQueue';

export function ReminderBell() {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const { customers } = useReminderQueue();

  return (
    <IconButton
      icon="notifications-outline"
      badgeCount={customers.length}
      accessibilityLabel={t('queue.title')}
      onPress={() => navigation.navigate('ReminderQueue')}
    />
  );
}
