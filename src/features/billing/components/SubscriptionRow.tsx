import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCapabilities } from '@/shared/api';
import { useBusiness } from '@/shared/session';
import { SettingsRow } from '@/shared/ui';

import { useStatusText } from '../hooks/useStatusText';

export function SubscriptionRow() {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const statusText = useStatusText();
  const isExpired = useBusiness().subscriptionStatus === 'expired';
  const hasBilling = useCapabilities().data?.services.includes('billing');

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
