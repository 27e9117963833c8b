import { useTranslation } from 'react-i18next';

import { useEnqueueWithToast } from '@/features/entries';
import { useLanguage } from '@/shared/i18n';
import { formatDate, type CalendarDate } from '@/shared/lib/dates';
import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import type { Cheque, ChequeChanges } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useToday, useWriteGuard } from '@/shared/session';

import { createDueDateField } from '../model/chequeForm';

/** The steps that move no money. None asks first, since each one's toast offers Undo. */
export function useUpdateCheques(onQueued?: () => void) {
  const { t } = useTranslation(['cheques', 'common']);
  const language = useLanguage();
  const { createId, dialogs } = useServices();
  const today = useToday();
  const guardWrite = useWriteGuard();
  const enqueueWithToast = useEnqueueWithToast();

  function buildUpdate(cheque: Cheque, changes: ChequeChanges) {
    return { kind: 'updateCheque', clientId: createId(), cheque, changes } as const;
  }

  function revertUpdates(cheques: readonly Cheque[], changes: ChequeChanges) {
    const writes = cheques.map((cheque) => {
      const { dueDate, location, endorseeName } = cheque;
      return buildUpdate(cheque, changes.dueDate ? { dueDate } : { location, endorseeName });
    });
    void enqueueWithToast(writes, t('updateUndone'));
  }

  const updateCheques = useSingleFlight(
    async (cheques: readonly Cheque[], changes: ChequeChanges, message: string) => {
      const writes = cheques.map((cheque) => buildUpdate(cheque, changes));
      const action = { label: t('common:undo'), onPress: () => revertUpdates(cheques, changes) };
      await guardWrite(() => enqueueWithToast(writes, message, { onQueued, action }));
    },
  );

  function depositCheques(cheques: readonly Cheque[]): void {
    const [firstCheque] = cheques;
    const message =
      firstCheque && cheques.length === 1
        ? t('deposit.done', { number: firstCheque.number })
        : t('deposit.severalDone', { chequeCount: cheques.length });
    void updateCheques(cheques, { location: 'deposited', endorseeName: null }, message);
  }

  function endorseCheque(cheque: Cheque, endorseeName: string): void {
    const message = t('endorse.done', { number: cheque.number, name: endorseeName });
    void updateCheques([cheque], { location: 'endorsed', endorseeName }, message);
  }

  function retrieveCheque(cheque: Cheque): void {
    void updateCheques(
      [cheque],
      { location: 'in_hand', endorseeName: null },
      t('retrieve.done', { number: cheque.number }),
    );
  }

  function rescheduleCheque(cheque: Cheque, dueDate: CalendarDate): void {
    const [issue] = createDueDateField(today).safeParse(dueDate).error?.issues ?? [];
    if (issue) {
      void dialogs.alert({
        title: t('common:notSaved'),
        message: issue.message,
        confirmLabel: t('common:ok'),
      });
    } else if (dueDate !== cheque.dueDate) {
      const date = formatDate(dueDate, language);
      void updateCheques(
        [cheque],
        { dueDate },
        t('reschedule.done', { number: cheque.number, date }),
      );
    }
  }

  return { depositCheques, endorseCheque, retrieveCheque, rescheduleCheque };
}
