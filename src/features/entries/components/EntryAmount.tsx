import type { ComponentProps } from 'react';

import { getBalanceChange, isOffsetEntry } from '@/shared/lib/entryCategories';
import type { Entry } from '@/shared/outbox';
import { useBusiness } from '@/shared/session';
import { Amount } from '@/shared/ui';

import { getEntryAppearance } from '../model/entry';

interface EntryAmountProps extends Pick<ComponentProps<typeof Amount>, 'variant' | 'align'> {
  entry: Entry;
}

/** The entry's signed effect on the balance, struck through once it is undone. */
export function EntryAmount({ entry, ...textProps }: EntryAmountProps) {
  const { currency } = useBusiness();
  const { tone } = getEntryAppearance(entry);
  const isSigned = !isOffsetEntry(entry);

  return (
    <Amount
      {...textProps}
      isSigned={isSigned}
      amount={isSigned ? getBalanceChange(entry) : entry.amount}
      currency={currency}
      color={tone === 'cheque' ? 'payment' : tone}
      isStruckThrough={entry.undoneAt !== null}
    />
  );
}
