import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { ConnectionError } from '@/shared/api';
import { ignoreError } from '@/shared/async';
import { updatePreferences, usePreferences } from '@/shared/preferences';
import { useServices } from '@/shared/services';
import { Banner } from '@/shared/ui';

import { useDeviceRegistration } from '../api/useDeviceRegistration';
import { useNotificationPermission } from '../api/useNotificationPermission';

function dismissOffer(): void {
  updatePreferences({ isNotificationOfferDismissed: true }).catch(ignoreError);
}

/** Says why this device would miss a cheque's notification, with the action that fixes it. */
export function NotificationBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation(['cheques', 'common']);
  const { links } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  const registration = useDeviceRegistration();
  const isDismissed = usePreferences((preferences) => preferences.isNotificationOfferDismissed);

  if (isDismissed && permission !== 'granted') return null;
  if (permission === 'requestable') {
    return (
      <Banner
        tone="info"
        icon="notifications-outline"
        message={t('notifications.banner.offer')}
        action={{ label: t('notifications.banner.turnOn'), onPress: requestPermission }}
        onDismiss={dismissOffer}
        style={style}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="notifications-off-outline"
        message={t('notifications.banner.denied')}
        action={{ label: t('common:openSettings'), onPress: links.openSettings }}
        onDismiss={dismissOffer}
        style={style}
      />
    );
  }
  // Registration is retried on reconnection, and the sync banner already reports being offline.
  if (!registration.error || registration.error instanceof ConnectionError) return null;
  return (
    <Banner
      tone="warning"
      message={t('notifications.banner.registrationFailed')}
      action={{ label: t('common:retry'), onPress: registration.refetch }}
      style={style}
    />
  );
}
