import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBusiness } from '@/shared/session';
import { SettingsRow } from '@/shared/ui';

import { useBackupStatus } from '../api/backupSchedule';

export function BackupSettingsRow() {
  const { t } = useTranslation('backups');
  const navigation = useNavigation();
  const { backupFrequency } = useBusiness();
  const { data: status } = useBackupStatus();
  const hasFailed = backupFrequency !== 'off' && Boolean(status?.failure);

  return (
    <SettingsRow
      icon={hasFailed ? 'warning-outline' : 'cloud-download-outline'}
      tone={hasFailed ? 'error' : undefined}
      label={t('title')}
      description={hasFailed ? t('status.lastFailed') : undefined}
      value={t(`frequencies.${backupFrequency}`)}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
