import { useTranslation } from 'react-i18next';

import { RecordPhoto } from '@/features/attachments';
import { QueryErrorBanner, useRefreshControl } from '@/shared/lists';
import type { StackScreenProps } from '@/shared/navigation';
import type { Cheque } from '@/shared/outbox';
import { Button, ScreenHeader, ScrollScreen, SkeletonRows } from '@/shared/ui';

import { useChequeDetail } from '../api/chequeQueries';
import { ChequeCard } from '../components/detail/ChequeCard';
import { ChequeHistory } from '../components/detail/ChequeHistory';
import { ChequeLinks } from '../components/detail/ChequeLinks';
import { UndoButtons } from '../components/detail/UndoButtons';
import { SettleButtons } from '../components/SettleButtons';
import { useChequeNavigation } from '../hooks/useChequeNavigation';
import { getChequeState } from '../model/localCheques';

export function ChequeDetailScreen({ navigation, route }: StackScreenProps<'ChequeDetail'>) {
  const { t } = useTranslation(['cheques', 'common']);
  const { openChequeForm } = useChequeNavigation();
  const { cheque, canSettle, events, knownEntries, query } = useChequeDetail(
    route.params.chequeId,
    route.params.cheque,
  );
  const refreshControl = useRefreshControl(query.refetch);
  const title = cheque ? t('numberedCheque', { number: cheque.number }) : t('common:cheque');

  function renderFooter(cheque: Cheque) {
    if (canSettle) return <SettleButtons cheque={cheque} size="large" />;
    if (getChequeState(cheque) !== 'bounced') return null;
    return (
      <Button
        icon="refresh"
        label={t('detail.recordAgain')}
        onPress={() => openChequeForm({ customerId: cheque.customerId, bouncedCheque: cheque })}
      />
    );
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
      footer={cheque && renderFooter(cheque)}
      refreshControl={refreshControl}
    >
      {cheque && <ChequeCard cheque={cheque} />}
      {cheque && <ChequeLinks cheque={cheque} />}
      {cheque && (
        <RecordPhoto
          entryId={cheque.id}
          customerId={cheque.customerId}
          isUndone={cheque.isCancelled}
        />
      )}
      {events.length > 0 && <ChequeHistory events={events} />}
      {events.length === 0 && query.isLoading && <SkeletonRows rowCount={cheque ? 1 : 4} />}
      {query.error && (
        <QueryErrorBanner
          error={query.error}
          offlineMessage={t(cheque ? 'detail.historyOffline' : 'detail.offline')}
          onRetry={query.refetch}
        />
      )}
      {cheque && !cheque.isCancelled && <UndoButtons cheque={cheque} knownEntries={knownEntries} />}
    </ScrollScreen>
  );
}
