import { useTranslation } from 'react-i18next';

import { EntryAmount, EntryBadge, getEntryKind, useFormatBalance } from '@/features/entries';
import { useBusiness } from '@/shared/session';
import { ListRow, Text, useIsAmountBelow } from '@/shared/ui';

import { HistoryByline } from './HistoryByline';
import type { HistoryEntry } from '../../model/history';

interface HistoryRowProps {
  entry: HistoryEntry;
  onPress: () => void;
}

export function HistoryRow({ entry, onPress }: HistoryRowProps) {
  const { t } = useTranslation('ledger');
  const { currency } = useBusiness();
  const formatBalance = useFormatBalance();
  const { cheque, note, balanceAfter } = entry;
  const kindLabel = t(`entryKinds.${getEntryKind(entry)}`, { number: cheque?.number ?? '' });
  const largestAmount = Math.max(entry.amount, Math.abs(balanceAfter ?? 0));
  const isAmountBelow = useIsAmountBelow(largestAmount, currency);
  const isUndone = entry.undoneAt !== null;

  return (
    <ListRow
      title={cheque || note === '' ? kindLabel : note}
      titleLineCount={2}
      isStruckThrough={isUndone}
      subtitle={<HistoryByline entry={entry} />}
      leading={<EntryBadge entry={entry} />}
      isTrailingBelow={isAmountBelow}
      trailing={
        <>
          <EntryAmount entry={entry} align={isAmountBelow ? 'start' : 'end'} />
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
