import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { useRefreshControl } from '@/shared/lists';
import type { StackScreenProps } from '@/shared/navigation';
import { useIsOnline, useUnpulledWrites } from '@/shared/outbox';
import { useIsOwner } from '@/shared/session';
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
  useRowLayout,
} from '@/shared/ui';

import { useAmountsDue } from '../api/amountDue';
import { useCollection } from '../api/useCollection';
import { CollectionMenu } from '../components/CollectionMenu';
import { CollectionRow } from '../components/CollectionRow';
import { CollectionSummary } from '../components/CollectionSummary';
import { EnableAllCard } from '../components/EnableAllCard';
import { MissingPhonesBanner } from '../components/MissingPhonesBanner';
import { COLLECTION_REASONS } from '../model/collection';

export function CollectionScreen({ navigation }: StackScreenProps<'Collection'>) {
  const { t } = useTranslation(['reminders', 'common']);
  const { items, remindedTodayCount, query } = useCollection();
  const getAmountDue = useAmountsDue(useMemo(() => items.map((item) => item.customer), [items]));
  const isOnline = useIsOnline();
  const isOwner = useIsOwner();
  const listContentStyle = useListContentStyle();
  const dividerInset = useRowLayout() === 'regular' ? 'avatar' : 'text';
  const refreshControl = useRefreshControl(query.refetch);
  const isFillingQueue = useUnpulledWrites().some((write) => write.kind === 'enableAllReminders');
  // The refetch that follows the last reminder must not replace "All done" with skeletons.
  const isRefetching = query.isFetching && remindedTodayCount === 0;
  const isLoading = query.isPending || isRefetching || (isFillingQueue && isOnline);
  const sections = COLLECTION_REASONS.map((reason) => ({
    key: reason,
    data: items.filter((item) => item.reason === reason),
  })).filter((section) => section.data.length > 0);

  const header = (
    <View style={styles.header}>
      {!isOnline && (
        <Banner tone="info" icon="cloud-offline-outline" message={t('blockers.offline.message')} />
      )}
      {isOnline && query.error && (
        <ErrorBanner error={query.error} onRetry={() => query.refetch()} />
      )}
      {items.length > 0 ? (
        <CollectionSummary items={items} remindedTodayCount={remindedTodayCount} />
      ) : (
        <EnableAllCard />
      )}
      <MissingPhonesBanner />
    </View>
  );
  const emptyState =
    query.isSuccess && !isFillingQueue ? (
      <EmptyState
        icon={remindedTodayCount > 0 ? 'checkmark-done-outline' : 'notifications-outline'}
        title={t(remindedTodayCount > 0 ? 'collection.doneTitle' : 'collection.emptyTitle')}
        message={t('collection.emptyMessage')}
        secondaryAction={{ label: t('common:goToLedger'), onPress: navigation.goBack }}
      />
    ) : null;
  const footer = (
    <View style={styles.footer}>
      <Text variant="secondary" color="textSecondary" style={styles.hint}>
        {t('collection.hint')}
      </Text>
      <EnableAllCard />
    </View>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('collection.title')}
        actions={isOwner && <CollectionMenu />}
        onBack={navigation.goBack}
      />
      <SectionList
        sections={sections}
        keyExtractor={(item) => item.customer.id}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={listContentStyle}
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        ListEmptyComponent={isLoading ? <SkeletonRows /> : emptyState}
        ListFooterComponent={items.length > 0 ? footer : null}
        renderSectionHeader={({ section }) => (
          <SectionHeader
            title={t(`collection.reasons.${section.key}`)}
            trailing={
              section.key === 'monthly' && (
                <Text variant="label" color="textSecondary">
                  {t('collection.left', { customerCount: section.data.length })}
                </Text>
              )
            }
          />
        )}
        renderItem={({ item, index, section }) => (
          <CardRow index={index} rowCount={section.data.length} dividerInset={dividerInset}>
            <CollectionRow item={item} amountDue={getAmountDue(item.customer)} />
          </CardRow>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  footer: { gap: spacing.md, paddingTop: spacing.sm },
  hint: { paddingHorizontal: spacing.xxs },
});
