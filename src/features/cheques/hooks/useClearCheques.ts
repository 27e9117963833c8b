import { useTranslation } from 'react-i18next';

import { useEnqueueWithToast, useFormatBalance } from '@/features/entries';
import { useLanguage } from '@/shared/i18n';
import { formatDate } from '@/shared/lib/dates';
import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import { useLedger, type Cheque } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useFormatAmount, useToday, useWriteGuard } from '@/shared/session';

import { sumCheques } from '../model/totals';

/** Returns a function that states the effect on the balance and, if confirmed, clears the cheques. */
export function useClearCheques(onQueued?: () => void): (cheques: readonly Cheque[]) => void {
  const { t } = useTranslation(['cheques', 'common']);
  const language = useLanguage();
  const { createId, dialogs } = useServices();
  const { customersById } = useLedger();
  const today = useToday();
  const formatAmount = useFormatAmount();
  const formatBalance = useFormatBalance();
  const guardWrite = useWriteGuard();
  const enqueueWithToast = useEnqueueWithToast();

  function describeCheque({ customerId, amount, number, dueDate }: Cheque) {
    const customer = customersById.get(customerId);
    return {
      title: t('clear.title', { number }),
      notDueYet: t('notDueYet', { date: formatDate(dueDate, language) }),
      effect: t('clear.effect', {
        amount: formatAmount(amount),
        name: customer?.name ?? '',
        balance: formatBalance(customer?.balance ?? 0),
      }),
      done: t('clear.done', { number }),
    };
  }

  function describeCheques(cheques: readonly Cheque[]) {
    const [firstCheque] = cheques;
    if (firstCheque && cheques.length === 1) return describeCheque(firstCheque);
    return {
      title: t('clear.severalTitle', { chequeCount: cheques.length }),
      notDueYet: t('clear.severalNotDueYet'),
      effect: t('clear.severalEffect', { amount: formatAmount(sumCheques(cheques)) }),
      done: t('clear.severalDone', { chequeCount: cheques.length }),
    };
  }

  const confirmClear = useSingleFlight(async (cheques: readonly Cheque[]) => {
    const { title, notDueYet, effect, done } = describeCheques(cheques);
    const isConfirmed = await dialogs.confirm({
      title,
      message: cheques.some(({ dueDate }) => dueDate > today) ? `${notDueYet} ${effect}` : effect,
      confirmLabel: t('clear.action'),
      cancelLabel: t('common:cancel'),
    });
    if (!isConfirmed) return;
    const writes = cheques.map(
      (cheque) =>
        ({ kind: 'clearCheque', clientId: createId(), cheque, occurredOn: today }) as const,
    );
    await enqueueWithToast(writes, done, { onQueued });
  });

  return (cheques) => void guardWrite(() => confirmClear(cheques));
}
