import { useTranslation } from 'react-i18next';

import { useFormatBalance } from '@/features/entries';
import { useLanguage } from '@/shared/i18n';
import { formatDate } from '@/shared/lib/dates';
import { Card, DetailRow } from '@/shared/ui';

import { AuthorRows } from './AuthorRows';
import type { EntryDetail } from '../../api/entryDetailQueries';

export function EntryMetadata({ entry, earlierVersions, balanceAfter }: EntryDetail) {
  const { t } = useTranslation(['ledger', 'common']);
  const language = useLanguage();
  const formatBalance = useFormatBalance();
  const firstVersion = earlierVersions.at(-1) ?? entry;

  return (
    <Card>
      <DetailRow label={t('common:date')} value={formatDate(entry.occurredOn, language)} />
      {balanceAfter !== null && (
        <DetailRow label={t('entry.balanceAfter')} value={formatBalance(balanceAfter)} />
      )}
      {entry.source !== 'manual' && (
        <DetailRow label={t('entry.source')} value={t(`entry.sources.${entry.source}`)} />
      )}
      <AuthorRows
        action="recorded"
        memberId={firstVersion.createdBy}
        instant={firstVersion.recordedAt}
      />
      {firstVersion !== entry && (
        <AuthorRows action="corrected" memberId={entry.createdBy} instant={entry.recordedAt} />
      )}
      {entry.undoRecordedAt !== null && (
        <AuthorRows action="undone" memberId={entry.undoneBy} instant={entry.undoRecordedAt} />
      )}
    </Card>
  );
}
