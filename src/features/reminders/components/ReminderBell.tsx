import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useHasPainted } from '@/shared/lib/useHasPainted';
import { IconButton } from '@/shared/ui';

import { useCollection } from '../api/useCollection';

export function ReminderBell() {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  // The count takes a request and a pass over every customer, for which a launch does not wait.
  const { items } = useCollection({ isEnabled: useHasPainted() });

  return (
    <IconButton
      icon="notifications-outline"
      badgeCount={items.length}
      accessibilityLabel={t('collection.title')}
      onPress={() => navigation.navigate('Collection')}
    />
  );
}
