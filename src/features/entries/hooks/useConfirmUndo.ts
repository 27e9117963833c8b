import { useTranslation } from 'react-i18next';

import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import { useLedger, useReadLedger } from '@/shared/outbox';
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
  const { customersById } = useLedger();
  const readLedger = useReadLedger();
  const formatAmount = useFormatAmount();
  const formatBalance = useFormatBalance();
  const guardWrite = useWriteGuard();
  const undoEntry = useUndoEntry();

  function describeEffect(entry: UndoTarget): string | undefined {
    const customer = customersById.get(entry.customerId);
    if (!customer) return undefined;
    const balance = formatBalance(customer.balance + getUndoBalanceChange(entry));
    return t('undo.effect', { name: customer.name, balance });
  }

  const confirmUndo = useSingleFlight(async (entry: UndoTarget) => {
    const [storedEntry, cheque] = await readLedger(
      async (ledger) =>
        [
          await ledger.findEntry(entry.id),
          entry.cheque && ((await ledger.findCheque(entry.cheque.id)) ?? entry.cheque),
        ] as const,
    );
    if (storedEntry?.undoneAt) {
      toast.show({ message: t('errors:codes.already_undone') });
      return;
    }
    const kind = getEntryKind(entry);
    const isConfirmed = await dialogs.confirm({
      title: t(`undo.titles.${kind === 'matchingDebt' ? 'cheque' : kind}`, {
        amount: formatAmount(entry.amount),
      }),
      message: describeEffect({ ...entry, cheque }),
      confirmLabel: t('undo.confirm'),
      cancelLabel: t('undo.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await undoEntry(entry);
  });

  return (entry) => void guardWrite(() => confirmUndo(entry));
}
