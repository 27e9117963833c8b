import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/services';
import { SettingsRow } from '@/shared/ui';

import { useNotificationPermission } from '../api/useNotificationPermission';

export function NotificationSettingsRow() {
  const { t } = useTranslation('cheques');
  const { links } = useServices();
  const { permission, requestPermission } = useNotificationPermission();

  return (
    <SettingsRow
      icon="notifications-outline"
      label={t('notifications.setting.label')}
      value={permission && t(`notifications.setting.${permission === 'granted' ? 'on' : 'off'}`)}
      onPress={permission === 'requestable' ? requestPermission : links.openSettings}
    />
  );
}
