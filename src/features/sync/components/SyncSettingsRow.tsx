import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '@/shared/outbox';
import { SettingsRow } from '@/shared/ui';

import { useSyncCounts } from '../hooks/useSyncCounts';
import { getBannerContent } from '../model/bannerContent';

export function SyncSettingsRow() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { failure } = useSyncStatus();
  const content = getBannerContent({ ...useSyncCounts(), failure, showsSending: true }, t);

  return (
    <SettingsRow
      icon={content?.icon ?? 'cloud-done-outline'}
      tone={content ? 'warning' : undefined}
      label={t('title')}
      description={content?.message ?? t('status.synced')}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
