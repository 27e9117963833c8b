import { useTranslation } from 'react-i18next';

import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import { useLedger, useUndoneEntryIds } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useFormatAmount, useWriteGuard } from '@/shared/session';

import { useFormatBalance } from './useFormatBalance';
import { useUndoEntry } from './useUndoEntry';
import { getEntryKind } from '../model/entry';
import { getUndoBalanceChange, type UndoTarget } from '../model/undo';

/** Returns a function that states an undo's effect on the balance and, if confirmed, queues it. */
export function useConfirmUndo(): (entry: UndoTarget) => void {
  const { t } = useTranslation(['entries', 'common', 'errors']);
  const { dialogs, toast } = useServices();
  const { customersById, chequesById } = useLedger();
  const undoneEntryIds = useUndoneEntryIds();
  const formatAmount = useFormatAmount();
  const formatBalance = useFormatBalance();
  const guardWrite = useWriteGuard();
  const undoEntry = useUndoEntry();

  function describeEffect(entry: UndoTarget): string | undefined {
    const customer = customersById.get(entry.customerId);
    if (!customer) return undefined;
    // `entry` can come from a list that was cached before the cheque's status changed.
    const cheque = entry.cheque && (chequesById.get(entry.cheque.id) ?? entry.cheque);
    const balance = formatBalance(customer.balance + getUndoBalanceChange({ ...entry, cheque }));
    return t('undo.effect', { name: customer.name, balance });
  }

  const confirmUndo = useSingleFlight(async (entry: UndoTarget) => {
    if (undoneEntryIds.some((id) => id === entry.id || id === entry.cheque?.id)) {
      toast.show({ message: t('errors:codes.already_undone') });
      return;
    }
    const kind = getEntryKind(entry);
    const isConfirmed = await dialogs.confirm({
      title: t(`undo.titles.${kind === 'matchingDebt' ? 'cheque' : kind}`, {
        amount: formatAmount(entry.amount),
      }),
      message: describeEffect(entry),
      confirmLabel: t('undo.confirm'),
      cancelLabel: t('undo.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await undoEntry(entry);
  });

  return (entry) => void guardWrite(() => confirmUndo(entry));
}
