import { useTranslation } from 'react-i18next';

import { useUndoToast } from '@/features/entries';
import { DEFAULT_CATEGORIES, getCategoryName } from '@/shared/lib/entryCategories';
import { useServices } from '@/shared/services';
import { useFormatAmount } from '@/shared/session';

import type { EntryWrite } from '../model/entryWrites';

export function useSavedEntryToast(): (write: EntryWrite, customerName: string) => void {
  const { t } = useTranslation('entries');
  const { toast } = useServices();
  const showUndoToast = useUndoToast();
  const formatAmount = useFormatAmount();

  return (write, customerName) => {
    // No Undo here: it would remove the entry, and not bring its earlier values back.
    if (write.kind === 'correctEntry') return toast.show({ message: t('saved.correction') });

    const categoryName = getCategoryName(write);
    const message = t(
      `saved.${categoryName === DEFAULT_CATEGORIES[write.type] ? write.type : 'other'}`,
      {
        category: t(`categories.${categoryName}`),
        amount: formatAmount(write.amount),
        name: customerName,
      },
    );
    showUndoToast(message, { ...write, id: write.clientId, cheque: null });
  };
}
