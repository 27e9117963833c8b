import { useTranslation } from 'react-i18next';

import { RecordPhoto } from '@/features/attachments';
import { getEntryKind } from '@/features/entries';
import { SendReceiptButton } from '@/features/reminders';
import { QueryErrorBanner } from '@/shared/lists';
import type { StackScreenProps } from '@/shared/navigation';
import { useCustomer } from '@/shared/outbox';
import { ScreenHeader, ScrollScreen, SkeletonRows } from '@/shared/ui';

import { useEntry } from '../api/historyQueries';
import { EntryCard } from '../components/detail/EntryCard';
import { EntryLinks } from '../components/detail/EntryLinks';
import { EntryMetadata } from '../components/detail/EntryMetadata';
import { UndoEntryButton } from '../components/detail/UndoEntryButton';
import { MissingCustomer } from '../components/MissingCustomer';

export function EntryDetailScreen({ navigation, route }: StackScreenProps<'EntryDetail'>) {
  const { customerId, entryId } = route.params;
  const { t } = useTranslation('ledger');
  const customer = useCustomer(customerId);
  const { entry, query } = useEntry(customerId, entryId);

  if (!customer) return <MissingCustomer />;
  if (!entry) {
    return (
      <ScrollScreen header={<ScreenHeader onBack={navigation.goBack} />}>
        {query.error ? (
          <QueryErrorBanner
            error={query.error}
            offlineMessage={t('entry.offline')}
            onRetry={query.refetch}
          />
        ) : (
          <SkeletonRows rowCount={3} />
        )}
      </ScrollScreen>
    );
  }

  const title = t(`entryKinds.${getEntryKind(entry)}`, { number: entry.cheque?.number ?? '' });
  return (
    <ScrollScreen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      <EntryCard entry={entry} />
      <EntryLinks entry={entry} customer={customer} />
      <RecordPhoto
        entryId={entry.cheque?.id ?? entryId}
        customerId={customerId}
        isUndone={entry.undoneAt !== null}
      />
      <EntryMetadata entry={entry} />
      {entry.undoneAt === null && <SendReceiptButton customerId={customerId} entryId={entryId} />}
      <UndoEntryButton entry={entry} />
    </ScrollScreen>
  );
}
