import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { QueryErrorBanner } from '@/shared/lists';
import type { StackScreenProps } from '@/shared/navigation';
import {
  usePendingWrites,
  useRefusedWrites,
  useUnreadableWriteCount,
  type OutboxWrite,
} from '@/shared/outbox';
import { useBusiness } from '@/shared/session';
import { spacing } from '@/shared/theme';
import {
  Banner,
  CardRow,
  EmptyState,
  Screen,
  ScreenHeader,
  SectionHeader,
  TextLink,
  useListContentStyle,
} from '@/shared/ui';

import { ChangeRow } from '../components/ChangeRow';
import { LostEntriesNotice } from '../components/LostEntriesNotice';
import { QueuedWriteRow } from '../components/QueuedWriteRow';
import { RefusedGroupCard } from '../components/RefusedGroupCard';
import { SyncStatusCard } from '../components/SyncStatusCard';
import { UploadList } from '../components/UploadList';
import { useLostChanges } from '../hooks/useLostChanges';
import { useRefusalContext } from '../hooks/useRefusalContext';
import { useRefusedWriteActions } from '../hooks/useRefusedWriteActions';
import { useSyncSummary } from '../hooks/useSyncSummary';
import type { ListedChange } from '../model/listedChange';
import { canRetry } from '../model/refusalRules';
import { groupRefusedWrites, type RefusedGroup } from '../model/refusedGroups';

type Item = RefusedGroup | OutboxWrite | ListedChange;

interface Section {
  key: string;
  title: string;
  hasRetryAll?: boolean;
  data: Item[];
}

function getItemKey(item: Item): string {
  if ('dependents' in item) return item.write.clientId;
  return 'clientId' in item ? item.clientId : item.id;
}

export function SyncScreen({ navigation }: StackScreenProps<'Sync'>) {
  const { t } = useTranslation(['sync', 'common']);
  const listContentStyle = useListContentStyle();
  const pendingWrites = usePendingWrites();
  const groups = groupRefusedWrites(useRefusedWrites());
  const business = useBusiness();
  const { changes: lostChanges, query: lostQuery } = useLostChanges();
  const unreadableCount = useUnreadableWriteCount();
  const {
    failure,
    historyProgress,
    waitingWriteCount,
    waitingUploadCount,
    deferredUploadCount,
    notSavedCount,
  } = useSyncSummary();
  const refusalContext = useRefusalContext();
  const { retryGroups, dismissUnreadableWrites, skipBlockingWrite } = useRefusedWriteActions();

  const hasWaitingChanges = waitingWriteCount + waitingUploadCount > 0;
  const isSyncing = failure !== null || hasWaitingChanges || historyProgress !== null;
  const retryableGroups = groups.filter((group) => canRetry(group, refusalContext));
  const sections: Section[] = [
    {
      key: 'refused',
      title: t('common:notSaved'),
      hasRetryAll: retryableGroups.length > 1,
      data: groups,
    },
    { key: 'queued', title: t('waiting'), data: pendingWrites },
    { key: 'lost', title: t('lost.title'), data: lostChanges },
  ];

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack} />
      <SectionList
        sections={sections.filter((section) => section.data.length > 0)}
        keyExtractor={getItemKey}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={listContentStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            {isSyncing && (
              <SyncStatusCard
                failure={failure}
                hasWaitingChanges={hasWaitingChanges}
                historyProgress={historyProgress}
              />
            )}
            {unreadableCount > 0 && (
              <Banner
                tone="error"
                title={t('unreadable.title', { count: unreadableCount })}
                message={t('unreadable.message')}
                action={{
                  label: t('common:dismiss'),
                  onPress: () => dismissUnreadableWrites(unreadableCount),
                }}
              />
            )}
            {lostQuery.error && (
              <QueryErrorBanner error={lostQuery.error} onRetry={lostQuery.refetch} />
            )}
          </View>
        }
        ListFooterComponent={UploadList}
        ListEmptyComponent={
          isSyncing || notSavedCount + deferredUploadCount > 0 ? null : (
            <EmptyState
              icon="cloud-done-outline"
              title={t('status.synced')}
              message={t('status.syncedMessage')}
              action={{ label: t('common:done'), onPress: navigation.goBack }}
            />
          )
        }
        renderSectionHeader={({ section }) => (
          <>
            <SectionHeader
              title={section.title}
              trailing={
                section.hasRetryAll && (
                  <TextLink
                    label={t('refused.retryAll')}
                    onPress={() => retryGroups(retryableGroups)}
                  />
                )
              }
            />
            {section.key === 'lost' && <LostEntriesNotice changes={lostChanges} />}
          </>
        )}
        renderItem={({ item, index, section }) =>
          'dependents' in item ? (
            <RefusedGroupCard group={item} />
          ) : (
            <CardRow index={index} rowCount={section.data.length} dividerInset="icon">
              {'clientId' in item ? (
                <QueuedWriteRow write={item} onSkip={skipBlockingWrite} />
              ) : (
                <ChangeRow change={item} business={business} />
              )}
            </CardRow>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
