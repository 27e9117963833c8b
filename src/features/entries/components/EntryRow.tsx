import type { ReactNode } from 'react';

import type { MinorUnits } from '@/shared/lib/money';
import type { Entry } from '@/shared/outbox';
import { useBusiness } from '@/shared/session';
import { ListRow, Text, useIsAmountBelow } from '@/shared/ui';

import { EntryAmount } from './EntryAmount';
import { EntryBadge } from './EntryBadge';
import { useOpenEntry } from '../hooks/useOpenEntry';

interface EntryRowProps {
  entry: Entry;
  title: string;
  subtitle: ReactNode;
  /** The line under the amount. */
  caption?: string;
  /** An amount in `caption`, which needs room as well. */
  captionAmount?: MinorUnits;
}

export function EntryRow({ entry, title, subtitle, caption, captionAmount = 0 }: EntryRowProps) {
  const { currency } = useBusiness();
  const openEntry = useOpenEntry();
  const isAmountBelow = useIsAmountBelow(Math.max(entry.amount, Math.abs(captionAmount)), currency);

  return (
    <ListRow
      title={title}
      titleLineCount={2}
      isStruckThrough={entry.undoneAt !== null}
      subtitle={subtitle}
      leading={<EntryBadge entry={entry} />}
      isTrailingBelow={isAmountBelow}
      trailing={
        <>
          <EntryAmount entry={entry} align={isAmountBelow ? 'start' : 'end'} />
          {caption ? (
            <Text variant="secondary" color="textSecondary" align="end">
              {caption}
            </Text>
          ) : null}
        </>
      }
      onPress={() => openEntry(entry)}
    />
  );
}
