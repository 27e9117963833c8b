import { useTranslation } from 'react-i18next';

import { sumAmounts } from '@/shared/lib/money';
import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import { canTakeStep, useReadLedger, type LedgerReader } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useFormatAmount, useWriteGuard } from '@/shared/session';

import { useFormatBalance } from './useFormatBalance';
import { useUndoEntry } from './useUndoEntry';
import { getUndoBalanceChange, getUndoKind, type UndoTarget } from '../model/undo';

/** Reads what an undo would do now: `target` can come from a cached row of Activity. */
async function readUndoEffect(ledger: LedgerReader, target: UndoTarget) {
  const storedEntry = await ledger.findEntry(target.id);
  const cheque = target.cheque && ((await ledger.findCheque(target.cheque.id)) ?? target.cheque);
  const fees = cheque
    ? await ledger.selectEntries(
        "WHERE chequeId = ? AND category = 'fee' AND undoneAt IS NULL",
        cheque.id,
      )
    : [];
  return {
    isUndone: Boolean(storedEntry?.undoneAt),
    isReplaced: target.type !== 'debt' && cheque !== null && !canTakeStep(cheque, 'cancel'),
    customer: ledger.getCustomer(target.customerId),
    balanceChange: getUndoBalanceChange(
      { ...target, cheque },
      sumAmounts(fees.map((fee) => fee.amount)),
    ),
  };
}

/** Returns a function that states an undo's effect on the balance and, if confirmed, queues it. */
export function useConfirmUndo(): (entry: UndoTarget) => void {
  const { t } = useTranslation(['entries', 'errors']);
  const { dialogs, toast } = useServices();
  const readLedger = useReadLedger();
  const formatAmount = useFormatAmount();
  const formatBalance = useFormatBalance();
  const guardWrite = useWriteGuard();
  const undoEntry = useUndoEntry();

  const confirmUndo = useSingleFlight(async (entry: UndoTarget) => {
    const { isUndone, isReplaced, customer, balanceChange } = await readLedger((ledger) =>
      readUndoEffect(ledger, entry),
    );
    if (isUndone || isReplaced) {
      toast.show({ message: t(`errors:codes.${isUndone ? 'already_undone' : 'cheque_replaced'}`) });
      return;
    }
    const isConfirmed = await dialogs.confirm({
      title: t(`undo.titles.${getUndoKind(entry)}`, { amount: formatAmount(entry.amount) }),
      message:
        customer &&
        t('undo.effect', {
          name: customer.name,
          balance: formatBalance(customer.balance + balanceChange),
        }),
      confirmLabel: t('undo.confirm'),
      cancelLabel: t('undo.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await undoEntry(entry);
  });

  return (entry) => void guardWrite(() => confirmUndo(entry));
}
