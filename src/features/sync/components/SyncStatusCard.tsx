import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSessionActions } from '@/shared/session';
import { sizes } from '@/shared/theme';
import { Button, Card, IconBadge, ProgressBar, Row, Text } from '@/shared/ui';

import { STATUS_APPEARANCES, type SyncSummary } from '../model/bannerContent';

interface SyncStatusCardProps extends Pick<SyncSummary, 'failure' | 'historyProgress'> {
  hasWaitingChanges: boolean;
}

export function SyncStatusCard({
  failure,
  historyProgress,
  hasWaitingChanges,
}: SyncStatusCardProps) {
  const { t } = useTranslation('sync');
  const sync = useMutation({ mutationFn: useSessionActions().syncNow });
  const status = failure ?? (hasWaitingChanges ? 'sending' : 'downloading');

  return (
    <Card>
      <Row gap="sm" align="flex-start">
        <IconBadge {...STATUS_APPEARANCES[status]} size={sizes.avatar} />
        <View accessible role="status" style={styles.texts}>
          <Text variant="row">{t(`status.${status}`)}</Text>
          <Text variant="secondary" color="textSecondary">
            {t(`status.${status}Message`)}
          </Text>
        </View>
      </Row>
      {status === 'downloading' && (
        <ProgressBar progress={historyProgress ?? 0} accessibilityLabel={t('status.downloading')} />
      )}
      <Button
        label={t(hasWaitingChanges ? 'sendNow' : 'status.checkNow')}
        isLoading={sync.isPending}
        onPress={() => sync.mutate()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
