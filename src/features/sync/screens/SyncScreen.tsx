import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '@/shared/navigation';
import {
  usePendingWrites,
  useRefusedWrites,
  useUnreadableWriteCount,
  type OutboxWrite,
} from '@/shared/outbox';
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

import { QueuedWriteRow } from '../components/QueuedWriteRow';
import { RefusedGroupCard } from '../components/RefusedGroupCard';
import { SyncStatusCard } from '../components/SyncStatusCard';
import { UploadList } from '../components/UploadList';
import { useRefusalContext } from '../hooks/useRefusalContext';
import { useRefusedWriteActions } from '../hooks/useRefusedWriteActions';
import { useSyncSummary } from '../hooks/useSyncSummary';
import { canRetry } from '../model/refusalRules';
import { groupRefusedWrites, type RefusedGroup } from '../model/refusedGroups';

interface Section {
  key: string;
  title: string;
  hasRetryAll?: boolean;
  data: (RefusedGroup | OutboxWrite)[];
}

export function SyncScreen({ navigation }: StackScreenProps<'Sync'>) {
  const { t } = useTranslation(['sync', 'common']);
  const listContentStyle = useListContentStyle();
  const pendingWrites = usePendingWrites();
  const groups = groupRefusedWrites(useRefusedWrites());
  const unreadableCount = useUnreadableWriteCount();
  const { failure, historyProgress, waitingWriteCount, waitingUploadCount, notSavedCount } =
    useSyncSummary();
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
  ];

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack} />
      <SectionList
        sections={sections.filter((section) => section.data.length > 0)}
        keyExtractor={(item) => ('dependents' in item ? item.write : item).clientId}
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
          </View>
        }
        ListFooterComponent={UploadList}
        ListEmptyComponent={
          isSyncing || notSavedCount > 0 ? null : (
            <EmptyState
              icon="cloud-done-outline"
              title={t('status.synced')}
              message={t('status.syncedMessage')}
              action={{ label: t('common:done'), onPress: navigation.goBack }}
            />
          )
        }
        renderSectionHeader={({ section }) => (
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
        )}
        renderItem={({ item, index }) =>
          'dependents' in item ? (
            <RefusedGroupCard group={item} />
          ) : (
            <CardRow index={index} rowCount={pendingWrites.length} dividerInset="icon">
              <QueuedWriteRow write={item} onSkip={skipBlockingWrite} />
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
