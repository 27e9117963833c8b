import { useTranslation } from 'react-i18next';

import { formatEntryKind } from '@/features/entries';
import { HistoryProgress, QueryErrorBanner } from '@/shared/lists';
import type { StackScreenProps } from '@/shared/navigation';
import { useHistoryStatus } from '@/shared/outbox';
import { EmptyState, ScreenHeader, ScrollScreen, SkeletonRows } from '@/shared/ui';

import { useEntryDetail } from '../api/entryDetailQueries';
import { EarlierVersions } from '../components/entryDetail/EarlierVersions';
import { EntryActions } from '../components/entryDetail/EntryActions';
import { EntryCard } from '../components/entryDetail/EntryCard';
import { EntryLinks } from '../components/entryDetail/EntryLinks';
import { EntryMetadata } from '../components/entryDetail/EntryMetadata';
import { EntryPhoto } from '../components/entryDetail/EntryPhoto';

export function EntryDetailScreen({ navigation, route }: StackScreenProps<'EntryDetail'>) {
  const { t } = useTranslation('ledger');
  const { data: detail, error, refetch } = useEntryDetail(route.params.entryId);
  const { isComplete } = useHistoryStatus();

  function renderPlaceholder() {
    if (error) return <QueryErrorBanner error={error} onRetry={refetch} />;
    if (detail === undefined || !isComplete) return <SkeletonRows rowCount={3} />;
    return (
      <EmptyState
        icon="receipt-outline"
        tone="warning"
        title={t('entry.missing')}
        action={{ label: t('missingCustomer.action'), onPress: () => navigation.navigate('Sync') }}
      />
    );
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={detail ? formatEntryKind(detail.entry) : undefined}
          onBack={navigation.goBack}
        />
      }
    >
      {detail ? (
        <>
          <EntryCard entry={detail.entry} />
          <EntryActions entry={detail.entry} />
          <EarlierVersions {...detail} />
          <EntryLinks entry={detail.entry} />
          <EntryPhoto {...detail} />
          <EntryMetadata {...detail} />
        </>
      ) : (
        <>
          <HistoryProgress />
          {renderPlaceholder()}
        </>
      )}
    </ScrollScreen>
  );
}
