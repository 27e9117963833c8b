import { useTranslation } from 'react-i18next';

import { useEnqueueWithToast, useFormatBalance } from '@/features/entries';
import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import type { Customer } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useFormatAmount, useWriteGuard } from '@/shared/session';

import { usePendingChequeTotal } from './usePendingChequeTotal';

/** Returns a function that archives `customer`, or restores one who is archived. */
export function useToggleArchived(customer: Customer): () => void {
  const { t } = useTranslation(['ledger', 'common']);
  const { createId, dialogs } = useServices();
  const enqueueWithToast = useEnqueueWithToast();
  const formatAmount = useFormatAmount();
  const formatBalance = useFormatBalance();
  const guardWrite = useWriteGuard();
  const chequeTotal = usePendingChequeTotal(customer.id);

  async function confirmArchive(): Promise<boolean> {
    if (customer.balance === 0 && chequeTotal === 0) return true;
    const sentences = [
      customer.balance !== 0 && t('archive.balance', { balance: formatBalance(customer.balance) }),
      chequeTotal > 0 && t('archive.cheques', { amount: formatAmount(chequeTotal) }),
      t('archive.effect'),
    ];
    return dialogs.confirm({
      title: t('archive.title', { name: customer.name }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('archive.archive'),
      cancelLabel: t('common:cancel'),
    });
  }

  const toggleArchived = useSingleFlight(async () => {
    const archived = !customer.archived;
    if (archived && !(await confirmArchive())) return;
    await enqueueWithToast(
      {
        kind: 'updateCustomer',
        clientId: createId(),
        customerId: customer.id,
        changes: { archived },
      },
      t(archived ? 'archive.archived' : 'archive.restored'),
    );
  });

  return () => void guardWrite(toggleArchived);
}
