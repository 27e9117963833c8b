import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteGuard } from '@/shared/session';
import { ActionMenu, IconButton } from '@/shared/ui';

import { useEnableAllReminders } from '../hooks/useEnableAllReminders';

/** The owner's options. */
export function CollectionMenu() {
  const { t } = useTranslation(['reminders', 'settings']);
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const enableAllReminders = useEnableAllReminders();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <IconButton
        icon="options-outline"
        accessibilityLabel={t('collection.options')}
        onPress={() => setIsVisible(true)}
      />
      <ActionMenu
        isVisible={isVisible}
        title={t('collection.options')}
        actions={[
          {
            icon: 'notifications-outline',
            label: t('enableAll.action'),
            description: t('enableAll.hint'),
            onPress: enableAllReminders,
          },
          {
            icon: 'wallet-outline',
            label: t('settings:howToPay.title'),
            description: t('settings:howToPay.description'),
            onPress: () => guardWrite(() => navigation.navigate('PaymentInstructions')),
          },
        ]}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}
