import { useTranslation } from 'react-i18next';

import { QueryErrorBanner } from '@/shared/lists';
import type { StackScreenProps } from '@/shared/navigation';
import { ScreenHeader, ScrollScreen, SkeletonRows } from '@/shared/ui';

import { usePaymentEntry } from '../api/chequeQueries';
import { CorrectionForm } from '../components/form/CorrectionForm';

export function ChequeCorrectionScreen({
  navigation,
  route,
}: StackScreenProps<'ChequeCorrection'>) {
  const { cheque } = route.params;
  const { t } = useTranslation('cheques');
  const { data: paymentEntry, error, refetch } = usePaymentEntry(cheque.id);
  const header = <ScreenHeader title={t('form.titles.correction')} onBack={navigation.goBack} />;

  if (paymentEntry === undefined) {
    return (
      <ScrollScreen header={header}>
        {error ? (
          <QueryErrorBanner error={error} onRetry={refetch} />
        ) : (
          <SkeletonRows rowCount={4} />
        )}
      </ScrollScreen>
    );
  }
  return <CorrectionForm header={header} cheque={cheque} paymentEntry={paymentEntry} />;
}
