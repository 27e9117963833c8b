import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConnectionError, useErrorMessage } from '@/shared/api';
import { spacing } from '@/shared/theme';
import { Banner } from '@/shared/ui';

interface QueryErrorBannerProps {
  error: Error;
  /** Says what is missing without a connection. */
  offlineMessage?: string;
  onRetry: () => void;
}

export function QueryErrorBanner({ error, offlineMessage, onRetry }: QueryErrorBannerProps) {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  const isOffline = error instanceof ConnectionError;

  return (
    <Banner
      tone={isOffline ? 'info' : 'error'}
      icon={isOffline ? 'cloud-offline-outline' : undefined}
      message={(isOffline && offlineMessage) || getErrorMessage(error)}
      action={{ label: t('retry'), onPress: onRetry }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.sm },
});
