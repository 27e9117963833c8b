import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BackupSettingsRow } from '@/features/backups';
import { SubscriptionRow } from '@/features/billing';
import { useImportAction } from '@/features/imports';
import { useHasCapability } from '@/shared/api';
import { SettingsGroup, SettingsRow } from '@/shared/ui';

export function ManagementGroup() {
  const { t } = useTranslation(['settings', 'assistant', 'team']);
  const navigation = useNavigation();
  const importAction = useImportAction();
  const hasWhatsAppChat = useHasCapability('whatsapp_chat');

  return (
    <SettingsGroup title={t('groups.management')}>
      <SettingsRow
        icon="people-outline"
        label={t('team:title')}
        onPress={() => navigation.navigate('Team')}
      />
      <SettingsRow {...importAction} />
      <BackupSettingsRow />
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
