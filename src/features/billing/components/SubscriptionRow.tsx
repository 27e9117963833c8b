import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useHasCapability } from '@/shared/api';
import { useIsSubscriptionExpired } from '@/shared/session';
import { SettingsRow } from '@/shared/ui';

import { useStatusText } from '../hooks/useStatusText';

export function SubscriptionRow() {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const statusText = useStatusText();
  const isExpired = useIsSubscriptionExpired();
  const hasBilling = useHasCapability('billing');

  return (
    <SettingsRow
      icon="ribbon-outline"
      tone={isExpired ? 'warning' : 'brand'}
      label={t('title')}
      description={statusText}
      onPress={hasBilling ? () => navigation.navigate('Paywall') : undefined}
    />
  );
}
