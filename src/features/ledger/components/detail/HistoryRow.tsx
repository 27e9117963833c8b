import { useTranslation } from 'react-i18next';

import { EntryAmount, EntryBadge, getEntryKind, useFormatBalance } from '@/features/entries';
import { useFormatAmount } from '@/shared/session';
import { ListRow, Text, useRowLayout } from '@/shared/ui';

import { HistoryByline } from './HistoryByline';
import type { HistoryEntry } from '../../model/history';

interface HistoryRowProps {
  entry: HistoryEntry;
  onPress: () => void;
}

/** The most characters of an amount that fit beside the title. */
const MAX_AMOUNT_LENGTHS = { regular: 16, narrow: 13, stacked: 0 };

export function HistoryRow({ entry, onPress }: HistoryRowProps) {
  const { t } = useTranslation('ledger');
  const formatAmount = useFormatAmount();
  const formatBalance = useFormatBalance();
  const maxAmountLength = MAX_AMOUNT_LENGTHS[useRowLayout()];
  const { cheque, note, balanceAfter } = entry;
  const kindLabel = t(`entryKinds.${getEntryKind(entry)}`, { number: cheque?.number ?? '' });
  const largestAmount = Math.max(entry.amount, Math.abs(balanceAfter ?? 0));
  const isAmountBelow = formatAmount(largestAmount).length > maxAmountLength;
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
