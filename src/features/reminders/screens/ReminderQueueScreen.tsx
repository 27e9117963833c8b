import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { sumAmounts } from '@/shared/lib/money';
import { useRefreshControl } from '@/shared/lists';
import type { StackScreenProps } from '@/shared/navigation';
import { useIsOnline } from '@/shared/outbox';
import { useFormatAmount } from '@/shared/session';
import { spacing } from '@/shared/theme';
import {
  Banner,
  CardRow,
  EmptyState,
  ErrorBanner,
  Screen,
  ScreenHeader,
  SectionHeader,
  SkeletonRows,
  Text,
  useListContentStyle,
} from '@/shared/ui';

import { useReminderQueue } from '../api/useReminderQueue';
import { QueueRow } from '../components/QueueRow';

export function ReminderQueueScreen({ navigation }: StackScreenProps<'ReminderQueue'>) {
  const { t } = useTranslation(['reminders', 'common']);
  const { customers, query } = useReminderQueue();
  const formatAmount = useFormatAmount();
  const isOnline = useIsOnline();
  const listContentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(query.refetch);
  const hasCustomers = customers.length > 0;

  const header = (
    <>
      {!isOnline && (
        <Banner tone="info" icon="cloud-offline-outline" message={t('blockers.offline.message')} />
      )}
      {isOnline && query.error && (
        <ErrorBanner error={query.error} onRetry={() => query.refetch()} />
      )}
      {hasCustomers && (
        <SectionHeader
          title={t('queue.ready', { total: customers.length })}
          trailing={
            <Text variant="label" color="textSecondary">
              {formatAmount(sumAmounts(customers.map((customer) => customer.balance)))}
            </Text>
          }
        />
      )}
    </>
  );
  const emptyState = query.isSuccess ? (
    <EmptyState
      icon="notifications-outline"
      title={t('queue.emptyTitle')}
      message={t('queue.emptyMessage')}
      action={{ label: t('common:goToLedger'), onPress: navigation.goBack }}
    />
  ) : null;
  const hint = (
    <Text variant="secondary" color="textSecondary" style={styles.hint}>
      {t('queue.hint')}
    </Text>
  );

  return (
    <Screen>
      <ScreenHeader title={t('queue.title')} onBack={navigation.goBack} />
      <FlatList
        data={customers}
        contentContainerStyle={listContentStyle}
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        ListEmptyComponent={query.isPending ? <SkeletonRows /> : emptyState}
        ListFooterComponent={hasCustomers ? hint : null}
        renderItem={({ item, index }) => (
          <CardRow index={index} rowCount={customers.length}>
            <QueueRow customer={item} />
          </CardRow>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xxs, paddingTop: spacing.sm },
});
