import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SyncFailure } from '@/shared/outbox';
import { useSessionActions } from '@/shared/session';
import { sizes } from '@/shared/theme';
import { Button, Card, IconBadge, Row, Text } from '@/shared/ui';

import { STATUS_APPEARANCES } from '../model/bannerContent';

interface SyncStatusCardProps {
  status: SyncFailure | 'sending';
  hasWaitingChanges: boolean;
}

export function SyncStatusCard({ status, hasWaitingChanges }: SyncStatusCardProps) {
  const { t } = useTranslation('sync');
  const sync = useMutation({ mutationFn: useSessionActions().syncNow });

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
