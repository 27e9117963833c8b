import { useTranslation } from 'react-i18next';

import { ENTRY_APPEARANCES } from '@/features/entries';
import { CATEGORY_APPEARANCES } from '@/shared/lib/categoryAppearances';
import { getCategoryName, type EntryCategory } from '@/shared/lib/entryCategories';

import type { CardType } from '../model/cardTypes';

const APPEARANCES = {
  debt: ENTRY_APPEARANCES.debt,
  payment: ENTRY_APPEARANCES.payment,
  cheque: ENTRY_APPEARANCES.cheque,
  cheque_clear: { icon: 'checkmark', tone: 'payment' },
  cheque_bounce: ENTRY_APPEARANCES.bouncedCheque,
  promise: { icon: 'calendar-outline', tone: 'neutral' },
} as const;

/** Returns a function that gives the label, icon and tone of what a card records. */
export function useDescribeType() {
  const { t } = useTranslation(['assistant', 'entries']);

  return (type: CardType, category: EntryCategory | null = null) => {
    if (category === null || (type !== 'debt' && type !== 'payment')) {
      return { ...APPEARANCES[type], label: t(`types.${type}`) };
    }
    const name = getCategoryName({ type, category });
    return { ...CATEGORY_APPEARANCES[name], label: t(`entries:categories.${name}`) };
  };
}
