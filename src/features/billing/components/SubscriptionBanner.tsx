import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBusiness, useIsOwner } from '@/shared/session';
import { Banner } from '@/shared/ui';

import { useSetupDayCount } from '../hooks/useSetupDayCount';
import { useStatusText } from '../hooks/useStatusText';

const COUNTDOWN_DAY_COUNT = 7;

/** Counts down the last days of setup for the owner, and tells everyone once it is read-only. */
export function SubscriptionBanner() {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const { subscriptionStatus } = useBusiness();
  const isOwner = useIsOwner();
  const dayCount = useSetupDayCount();
  const statusText = useStatusText();
  const action = { label: t('subscribe'), onPress: () => navigation.navigate('Paywall') };

  if (subscriptionStatus === 'expired') {
    return (
      <Banner
        tone="warning"
        icon="lock-closed"
        title={t('readOnly.title')}
        message={isOwner ? statusText : t('readOnly.askOwner')}
        action={isOwner ? action : undefined}
      />
    );
  }
  if (!isOwner || dayCount === null || dayCount > COUNTDOWN_DAY_COUNT) return null;
  return <Banner tone="info" icon="time" message={statusText} action={action} />;
}
