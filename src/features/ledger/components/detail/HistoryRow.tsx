import { useTranslation } from 'react-i18next';

import { EntryAmount, EntryBadge, getEntryKind, useFormatBalance } from '@/features/entries';
import { ListRow, Text } from '@/shared/ui';

import { HistoryByline } from './HistoryByline';
import type { HistoryEntry } from '../../model/history';

interface HistoryRowProps {
  entry: HistoryEntry;
  onPress: () => void;
}

const MAX_TITLE_LENGTH = 60;

export function HistoryRow({ entry, onPress }: HistoryRowProps) {
  const { t } = useTranslation('ledger');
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

  return (
    <ListRow
      title={getTitle()}
      isStruckThrough={isUndone}
      subtitle={<HistoryByline entry={entry} />}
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
