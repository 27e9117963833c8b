import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/shared/api';

import { Banner } from './Banner';

interface ErrorBannerProps {
  error: Error;
  onRetry?: () => void;
}

export function ErrorBanner({ error, onRetry }: ErrorBannerProps) {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();

  return (
    <Banner
      tone="error"
      message={getErrorMessage(error)}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
