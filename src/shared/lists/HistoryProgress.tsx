import { useTranslation } from 'react-i18next';

import { useHistoryStatus, useSyncNow } from '@/shared/outbox';
import { Banner, Card, ProgressBar, Text } from '@/shared/ui';

/** Says that older records are missing until the history has been downloaded. */
export function HistoryProgress() {
  const { t } = useTranslation(['ledger', 'errors', 'common']);
  const { isComplete, progress, failure } = useHistoryStatus();
  const syncNow = useSyncNow();

  if (isComplete) return null;
  if (failure) {
    return (
      <Banner
        tone="info"
        title={t('history.incomplete')}
        message={t(`errors:${failure}`)}
        action={{ label: t('common:retry'), onPress: syncNow }}
      />
    );
  }
  return (
    <Card>
      <Text variant="control">{t('history.downloading')}</Text>
      <ProgressBar progress={progress} accessibilityLabel={t('history.downloading')} />
    </Card>
  );
}
