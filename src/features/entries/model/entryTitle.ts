import { i18n, joinDetails } from '@/shared/i18n';
import { getCategoryName } from '@/shared/lib/entryCategories';

import type { EntryWithCheque } from './entry';

/** Says what `entry` is: `Debt`, `Cash`, `Return` or `Cheque 000417`. */
export function formatEntryKind(entry: EntryWithCheque): string {
  const { cheque, paymentMethod } = entry;
  const categoryName = getCategoryName(entry);
  const category = i18n.t(`entries:categories.${categoryName}`);
  if (cheque && categoryName === 'cheque_bounce') {
    return i18n.t('entries:bouncedCheque', { number: cheque.number });
  }
  const means = cheque
    ? i18n.t('entries:cheque', { number: cheque.number })
    : paymentMethod && i18n.t(`entries:paymentMethods.${paymentMethod}`);
  return categoryName === 'payment' ? (means ?? category) : joinDetails([category, means]);
}

/** A sale is named by its note alone. */
export function formatEntryTitle(entry: EntryWithCheque): string {
  const isNamedSale = entry.category === 'sale' && entry.note !== '';
  return isNamedSale ? entry.note : joinDetails([formatEntryKind(entry), entry.note]);
}
