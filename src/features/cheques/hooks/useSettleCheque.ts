import { useTranslation } from 'react-i18next';

import { useEnqueueWithToast, useFormatBalance } from '@/features/entries';
import { useLanguage } from '@/shared/i18n';
import { formatDate, getToday } from '@/shared/lib/dates';
import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import { useCustomer, type Cheque } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useBusiness, useFormatAmount, useWriteGuard } from '@/shared/session';

export type SettlementKind = 'clearCheque' | 'bounceCheque';

/** Returns a function that states the effect on the balance and, if confirmed, queues the write. */
export function useSettleCheque(cheque: Cheque): (kind: SettlementKind) => void {
  const { t } = useTranslation(['cheques', 'common']);
  const language = useLanguage();
  const { createId, dialogs } = useServices();
  const { timezone } = useBusiness();
  const customer = useCustomer(cheque.customerId);
  const formatAmount = useFormatAmount();
  const formatBalance = useFormatBalance();
  const guardWrite = useWriteGuard();
  const enqueueWithToast = useEnqueueWithToast();
  const { amount, number, dueDate } = cheque;

  const confirmSettlement = useSingleFlight(async (kind: SettlementKind) => {
    if (!customer) return;
    const today = getToday(timezone);
    const isBounce = kind === 'bounceCheque';
    const effect = t(`settle.${kind}.effect`, {
      amount: formatAmount(amount),
      name: customer.name,
      balance: formatBalance(customer.balance + (isBounce ? amount : 0)),
    });
    const notDueYet = t('settle.notDueYet', { date: formatDate(dueDate, language) });
    const isConfirmed = await dialogs.confirm({
      title: t(`settle.${kind}.title`, { number }),
      message: dueDate > today ? `${notDueYet} ${effect}` : effect,
      confirmLabel: t(`settle.${kind}.action`),
      cancelLabel: t('common:cancel'),
      isDestructive: isBounce,
    });
    if (!isConfirmed) return;
    await enqueueWithToast(
      { kind, clientId: createId(), cheque, occurredOn: today },
      t(`settle.${kind}.done`, { number }),
    );
  });

  return (kind) => void guardWrite(() => confirmSettlement(kind));
}
