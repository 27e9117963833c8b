import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, useErrorMessage } from '@/shared/api';
import { getPeriod, type Period } from '@/shared/lib/periods';
import type { Customer } from '@/shared/outbox';
import { useToday } from '@/shared/session';
import { Banner, Button, PeriodPicker, Sheet } from '@/shared/ui';

import { useShareStatementPdf } from '../api/useShareStatementPdf';
import { useSyncBlocker } from '../hooks/useSyncBlocker';

interface StatementPdfSheetProps {
  customer: Customer;
  onClose: () => void;
}

export function StatementPdfSheet({ customer, onClose }: StatementPdfSheetProps) {
  const { t } = useTranslation('reminders');
  const today = useToday();
  const getErrorMessage = useErrorMessage();
  const blocker = useSyncBlocker(customer.id);
  const [period, setPeriod] = useState(() => getPeriod('month', today));
  const { mutate, reset, isPending, error } = useShareStatementPdf(customer, period);
  // The picker cannot produce invalid dates, so `validation_failed` means too many rows.
  const isPeriodTooLong = hasErrorCode(error, 'validation_failed');

  function changePeriod(newPeriod: Period) {
    setPeriod(newPeriod);
    if (error) reset();
  }

  const footer = (
    <>
      {blocker && <Banner tone="info" message={t(`blockers.${blocker}.message`)} />}
      {error && !blocker && (
        <Banner
          tone="error"
          message={isPeriodTooLong ? t('statement.periodTooLong') : getErrorMessage(error)}
        />
      )}
      <Button
        icon="share-outline"
        label={t('statement.sharePdf')}
        isLoading={isPending}
        isDisabled={blocker !== null}
        onPress={mutate}
      />
    </>
  );

  return (
    <Sheet title={t('statement.pdf')} subtitle={customer.name} footer={footer} onClose={onClose}>
      <PeriodPicker value={period} onChange={changePeriod} today={today} />
    </Sheet>
  );
}
