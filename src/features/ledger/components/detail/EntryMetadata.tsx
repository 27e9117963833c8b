import { useTranslation } from 'react-i18next';

import { useFormatBalance } from '@/features/entries';
import { useLanguage } from '@/shared/i18n';
import { formatDate, formatTime, getCalendarDate } from '@/shared/lib/dates';
import { useBusiness } from '@/shared/session';
import { Card, DetailRow, Divider } from '@/shared/ui';

import type { HistoryEntry } from '../../model/history';

export function EntryMetadata({ entry }: { entry: HistoryEntry }) {
  const { t } = useTranslation(['ledger', 'common']);
  const language = useLanguage();
  const { timezone } = useBusiness();
  const formatBalance = useFormatBalance();
  const { balanceAfter, undoneAt } = entry;

  function formatInstant(instant: string): string {
    const date = formatDate(getCalendarDate(instant, timezone), language);
    return t('common:dateTime', { date, time: formatTime(instant, timezone) });
  }

  return (
    <Card>
      <DetailRow label={t('common:date')} value={formatDate(entry.occurredOn, language)} />
      {undoneAt === null && balanceAfter !== null && (
        <DetailRow label={t('entry.balanceAfter')} value={formatBalance(balanceAfter)} />
      )}
      <Divider />
      <DetailRow label={t('entry.recordedBy')} value={entry.authorName} />
      <DetailRow label={t('entry.recordedAt')} value={formatInstant(entry.createdAt)} />
      {entry.source !== 'manual' && (
        <DetailRow label={t('entry.source')} value={t(`entry.sources.${entry.source}`)} />
      )}
      {undoneAt !== null && (
        <>
          <Divider />
          <DetailRow label={t('entry.undoneBy')} value={entry.undoneByName} />
          <DetailRow label={t('entry.undoneAt')} value={formatInstant(undoneAt)} />
        </>
      )}
    </Card>
  );
}
