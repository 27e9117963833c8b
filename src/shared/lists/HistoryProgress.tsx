import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHistoryStatus, useSyncNow } from '@/shared/outbox';
import { Banner, Card, ProgressBar, Text } from '@/shared/ui';

/** Says that older records are missing until the history has been downloaded. */
export function HistoryProgress() {
  const { t } = useTranslation(['ledger', 'errors', 'common']);
  const { isComplete, progress, failure } = useHistoryStatus();
  const syncNow = useSyncNow();
  const navigation = useNavigation();

  // The card stays until the screen is covered, so that no row below it moves under a finger.
  const [isVisible, setIsVisible] = useState(false);
  if (!isComplete && !isVisible) setIsVisible(true);
  useEffect(() => navigation.addListener('blur', () => setIsVisible(false)), [navigation]);

  if (!isVisible) return null;
  if (failure && !isComplete) {
    return (
      <Banner
        tone="info"
        title={t('history.incomplete')}
        message={t(`errors:${failure}`)}
        action={{ label: t('common:retry'), onPress: syncNow }}
      />
    );
  }
  const label = t(isComplete ? 'history.downloaded' : 'history.downloading');
  return (
    <Card>
      <Text variant="control">{label}</Text>
      <ProgressBar progress={isComplete ? 1 : progress} accessibilityLabel={label} />
    </Card>
  );
}
