import { useTranslation } from 'react-i18next';

import { EntryAmount, EntryBadge, getEntryKind, useFormatBalance } from '@/features/entries';
import { useLanguage } from '@/shared/i18n';
import { formatDate, formatShortDate } from '@/shared/lib/dates';
import { ListRow, Tag, Text } from '@/shared/ui';

import type { HistoryEntry } from '../../model/history';

interface HistoryRowProps {
  entry: HistoryEntry;
  onPress: () => void;
}

const MAX_TITLE_LENGTH = 60;

export function HistoryRow({ entry, onPress }: HistoryRowProps) {
  const { t } = useTranslation(['ledger', 'common']);
  const language = useLanguage();
  const formatBalance = useFormatBalance();
  const { cheque, note, balanceAfter } = entry;
  const kind = getEntryKind(entry);
  const isUndone = entry.undoneAt !== null;

  function getTitle(): string {
    if (cheque || note === '') return t(`entryKinds.${kind}`, { number: cheque?.number ?? '' });
    const characters = [...note];
    return characters.length > MAX_TITLE_LENGTH
      ? `${characters.slice(0, MAX_TITLE_LENGTH).join('')}…`
      : note;
  }

  function getSubtitle(): string {
    const byline = {
      date: formatDate(entry.occurredOn, language, 'dayMonth'),
      name: entry.authorName,
    };
    if (entry.undoneByName !== null) {
      return t('history.undoneByline', { ...byline, name: entry.undoneByName });
    }
    if (!cheque || kind !== 'cheque') return t('history.byline', byline);
    const dueDate = formatShortDate(cheque.dueDate, language, entry.occurredOn);
    return t(`history.chequeBylines.${cheque.status}`, { ...byline, dueDate });
  }

  return (
    <ListRow
      title={getTitle()}
      isStruckThrough={isUndone}
      subtitle={
        <>
          <Text variant="secondary" color="textSecondary">
            {getSubtitle()}
          </Text>
          {entry.isPendingSync && <Tag icon="time-outline" label={t('common:pendingSync')} />}
        </>
      }
      leading={<EntryBadge entry={entry} />}
      trailing={
        <>
          <EntryAmount entry={entry} align="end" />
          {!isUndone && balanceAfter !== null && (
            <Text variant="secondary" color="textSecondary" align="end">
              {formatBalance(balanceAfter)}
            </Text>
          )}
        </>
      }
      onPress={onPress}
    />
  );
}
