import { useTranslation } from 'react-i18next';

import { isChequePayment, type EntryWithCheque } from '@/features/entries';
import { joinDetails, useLanguage } from '@/shared/i18n';
import { formatDate, formatShortDate } from '@/shared/lib/dates';
import { useIsUnsynced, useMemberName } from '@/shared/outbox';
import { PendingSyncTag, Row, Tag, Text } from '@/shared/ui';

const CHEQUE_STATUS_COLORS = {
  pending: 'cheque',
  cleared: 'textSecondary',
  bounced: 'debt',
} as const;

/** The date and the author, a cheque's status, and the sync state. */
export function HistoryRowSubtitle({ entry }: { entry: EntryWithCheque }) {
  const { t } = useTranslation(['ledger', 'common', 'entries']);
  const language = useLanguage();
  const name = useMemberName(entry.undoneBy ?? entry.firstCreatedBy);
  const isUnsynced = useIsUnsynced(entry.id);
  const { cheque } = entry;
  const date = formatDate(entry.occurredOn, language, 'dayMonth');

  return (
    <>
      <Row isWrapping gap="xxs">
        <Text variant="secondary" color="textSecondary">
          {joinDetails([date, entry.undoneBy ? t('history.undoneBy', { name }) : name])}
        </Text>
        {entry.correctsEntryId !== null && <Tag label={t('entries:corrected')} />}
      </Row>
      {cheque && isChequePayment(entry) && !cheque.isCancelled && (
        <Text variant="label" color={CHEQUE_STATUS_COLORS[cheque.status]}>
          {joinDetails([
            cheque.status === 'pending'
              ? t('history.chequeDue', {
                  dueDate: formatShortDate(cheque.dueDate, language, entry.occurredOn),
                })
              : t(`common:chequeStatuses.${cheque.status}`),
            cheque.alreadyDeducted && t('history.alreadyDeducted'),
          ])}
        </Text>
      )}
      {isUnsynced && <PendingSyncTag />}
    </>
  );
}
