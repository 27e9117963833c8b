import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SubscriptionRow } from '@/features/billing';
import { useImportAction } from '@/features/imports';
import { useHasCapability } from '@/shared/api';
import { useBusiness } from '@/shared/session';
import { SettingsGroup, SettingsRow } from '@/shared/ui';

export function ManagementGroup() {
  const { t } = useTranslation(['settings', 'assistant', 'backups', 'team']);
  const navigation = useNavigation();
  const importAction = useImportAction();
  const { backupFrequency } = useBusiness();
  const hasWhatsAppChat = useHasCapability('whatsapp_chat');

  return (
    <SettingsGroup title={t('groups.management')}>
      <SettingsRow
        icon="people-outline"
        label={t('team:title')}
        onPress={() => navigation.navigate('Team')}
      />
      <SettingsRow {...importAction} />
      <SettingsRow
        icon="cloud-download-outline"
        label={t('backups:title')}
        value={t(`backups:frequencies.${backupFrequency}`)}
        onPress={() => navigation.navigate('Backup')}
      />
      {hasWhatsAppChat && (
        <SettingsRow
          icon="logo-whatsapp"
          label={t('assistant:whatsapp.title')}
          onPress={() => navigation.navigate('WhatsAppLink')}
        />
      )}
      <SubscriptionRow />
    </SettingsGroup>
  );
}
