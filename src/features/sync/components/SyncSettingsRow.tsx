import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/shared/ui';

import { useSyncSummary } from '../hooks/useSyncSummary';
import { getBannerContent } from '../model/bannerContent';

export function SyncSettingsRow() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const content = getBannerContent({ ...useSyncSummary(), showsSending: true }, t);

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
