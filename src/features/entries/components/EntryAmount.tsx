import type { ComponentProps } from 'react';

import { getBalanceChange } from '@/shared/lib/entryCategories';
import { useBusiness } from '@/shared/session';
import { Amount } from '@/shared/ui';

import type { Entry } from '../model/entry';

interface EntryAmountProps extends Pick<ComponentProps<typeof Amount>, 'variant' | 'align'> {
  entry: Entry;
}

/** The entry's signed effect on the balance, struck through once it is undone. */
export function EntryAmount({ entry, ...textProps }: EntryAmountProps) {
  const { currency } = useBusiness();
  const change = getBalanceChange(entry);
  const isUndone = entry.undoneAt !== null;
  const color = change > 0 ? 'debt' : 'payment';

  return (
    <Amount
      {...textProps}
      isSigned
      amount={change}
      currency={currency}
      color={isUndone ? 'textSecondary' : color}
      isStruckThrough={isUndone}
    />
  );
}
