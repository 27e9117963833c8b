import { memo } from 'react';

import { EntryRow, formatEntryTitle, useFormatBalance } from '@/features/entries';

import { HistoryRowSubtitle } from './HistoryRowSubtitle';
import type { HistoryEntry } from '../../api/historyQueries';

export const HistoryRow = memo(function HistoryRow({ entry }: { entry: HistoryEntry }) {
  const formatBalance = useFormatBalance();
  const balance = entry.undoneAt === null ? entry.balanceAfter : null;

  return (
    <EntryRow
      entry={entry}
      title={formatEntryTitle(entry)}
      subtitle={<HistoryRowSubtitle entry={entry} />}
      caption={balance === null ? undefined : formatBalance(balance)}
      captionAmount={balance ?? 0}
    />
  );
});
