import { useTranslation } from 'react-i18next';

import { RecordPhoto } from '@/features/attachments';
import { QueryErrorBanner, useRefreshControl } from '@/shared/lists';
import type { StackScreenProps } from '@/shared/navigation';
import { getChequeState, type Cheque } from '@/shared/outbox';
import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  ScreenHeader,
  ScrollScreen,
  SkeletonRows,
} from '@/shared/ui';

import { useChequeDetail } from '../api/chequeQueries';
import { ChequeMenu } from '../components/ChequeMenu';
import { ChequeCard } from '../components/detail/ChequeCard';
import { ChequeLinks } from '../components/detail/ChequeLinks';
import { ChequeTimeline } from '../components/detail/ChequeTimeline';
import { LinkedCheques } from '../components/detail/LinkedCheques';
import { UndoButtons } from '../components/detail/UndoButtons';
import { SettleButtons } from '../components/SettleButtons';
import { useChequeMenu } from '../hooks/useChequeMenu';
import { useChequeNavigation } from '../hooks/useChequeNavigation';

export function ChequeDetailScreen({ navigation, route }: StackScreenProps<'ChequeDetail'>) {
  const { t } = useTranslation(['cheques', 'common']);
  const { openChequeForm } = useChequeNavigation();
  const { menuProps, openMenu } = useChequeMenu();
  const { data: detail, error, isLoading, refetch } = useChequeDetail(route.params.chequeId);
  const refreshControl = useRefreshControl();
  const cheque = detail?.cheque;
  const state = cheque && getChequeState(cheque);

  function renderFooter(cheque: Cheque) {
    const openReplacement = () =>
      openChequeForm({ customerId: cheque.customerId, bouncedCheque: cheque });
    switch (state) {
      case 'pending':
        return <SettleButtons cheque={cheque} size="large" />;
      case 'bounced':
        return <Button icon="refresh" label={t('detail.recordAgain')} onPress={openReplacement} />;
      case 'replaced':
        return (
          <Button
            variant="tinted"
            icon="add"
            label={t('detail.addReplacement')}
            onPress={openReplacement}
          />
        );
      default:
        return null;
    }
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={cheque ? t('numberedCheque', { number: cheque.number }) : t('common:cheque')}
          onBack={navigation.goBack}
          actions={
            cheque &&
            state === 'pending' && (
              <IconButton
                icon="ellipsis-vertical"
                accessibilityLabel={t('moreActions')}
                onPress={() => openMenu(cheque)}
              />
            )
          }
        />
      }
      footer={cheque && renderFooter(cheque)}
      refreshControl={refreshControl}
    >
      {isLoading && <SkeletonRows rowCount={4} />}
      {error && <QueryErrorBanner error={error} onRetry={refetch} />}
      {detail === null && (
        <EmptyState
          icon="cloud-download-outline"
          tone="cheque"
          title={t('detail.notFoundTitle')}
          message={t('detail.notFoundMessage')}
        />
      )}
      {detail && (
        <>
          <ChequeCard {...detail} />
          {state === 'bounced' && <Banner tone="warning" message={t('detail.noReplacement')} />}
          <LinkedCheques links={detail.links} />
          <ChequeLinks cheque={detail.cheque} />
          <RecordPhoto
            entryId={detail.cheque.id}
            customerId={detail.cheque.customerId}
            isUndone={detail.cheque.isCancelled}
          />
          <ChequeTimeline cheque={detail.cheque} />
          <UndoButtons {...detail} />
        </>
      )}
      {menuProps && <ChequeMenu {...menuProps} />}
    </ScrollScreen>
  );
}
