import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/shared/i18n';
import { formatDate, formatShortDate } from '@/shared/lib/dates';
import { PendingSyncTag, Text } from '@/shared/ui';

import type { HistoryEntry } from '../../model/history';

const CHEQUE_STATUS_COLORS = {
  pending: 'cheque',
  cleared: 'textSecondary',
  bounced: 'debt',
} as const;

/** The lines under a history row's title: when and who, a cheque's status, and the sync state. */
export function HistoryByline({ entry }: { entry: HistoryEntry }) {
  const { t } = useTranslation(['ledger', 'common']);
  const language = useLanguage();
  const { cheque, undoneByName } = entry;
  const date = formatDate(entry.occurredOn, language, 'dayMonth');

  return (
    <>
      <Text variant="secondary" color="textSecondary">
        {undoneByName === null
          ? t('history.byline', { date, name: entry.authorName })
          : t('history.undoneByline', { date, name: undoneByName })}
      </Text>
      {cheque && entry.type === 'payment' && !cheque.isCancelled && (
        <Text variant="label" color={CHEQUE_STATUS_COLORS[cheque.status]}>
          {cheque.status === 'pending'
            ? t('history.chequeDue', {
                dueDate: formatShortDate(cheque.dueDate, language, entry.occurredOn),
              })
            : t(`common:chequeStatuses.${cheque.status}`)}
        </Text>
      )}
      {entry.isPendingSync && <PendingSyncTag />}
    </>
  );
}
