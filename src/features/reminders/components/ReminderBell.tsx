import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/shared/ui';

import { useCollection } from '../api/useCollection';

export function ReminderBell() {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const { items } = useCollection();

  return (
    <IconButton
      icon="notifications-outline"
      badgeCount={items.length}
      accessibilityLabel={t('collection.title')}
      onPress={() => navigation.navigate('Collection')}
    />
  );
}
