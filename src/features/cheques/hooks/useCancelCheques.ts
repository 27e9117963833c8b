import { useTranslation } from 'react-i18next';

import { useEnqueueWithToast } from '@/features/entries';
import { useReadLedger } from '@/shared/outbox';
import { useServices } from '@/shared/services';

import { readChequesByIds } from '../api/chequeReads';

/** Returns a function that cancels cheques together, without asking. */
export function useCancelCheques(): (chequeIds: string[]) => Promise<void> {
  const { t } = useTranslation(['cheques', 'entries']);
  const { createId } = useServices();
  const readLedger = useReadLedger();
  const enqueueWithToast = useEnqueueWithToast();

  return async (chequeIds) => {
    const cheques = await readLedger((ledger) => readChequesByIds(ledger, chequeIds));
    if (cheques.length === 0) return;
    const writes = cheques.map(
      (cheque) =>
        ({
          kind: 'undoEntry',
          clientId: createId(),
          entry: { ...cheque, type: 'payment' },
          cheque,
        }) as const,
    );
    const chequeCount = cheques.length;
    await enqueueWithToast(
      writes,
      chequeCount === 1 ? t('entries:undo.done') : t('series.undone', { chequeCount }),
    );
  };
}
