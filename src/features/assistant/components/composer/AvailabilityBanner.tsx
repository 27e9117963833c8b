import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/shared/outbox';
import { useBusiness } from '@/shared/session';
import { Banner } from '@/shared/ui';

/** Says why the assistant cannot be used now, if it cannot. */
export function AvailabilityBanner() {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isExpired = useBusiness().subscriptionStatus === 'expired';

  if (isExpired) {
    const action = {
      label: t('composer.subscribe'),
      onPress: () => navigation.navigate('Paywall'),
    };
    return (
      <Banner tone="warning" icon="lock-closed" message={t('composer.expired')} action={action} />
    );
  }
  if (isOnline) return null;
  return <Banner tone="info" icon="cloud-offline-outline" message={t('composer.offline')} />;
}
