import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUndoToast } from '@/features/entries';
import { useNotificationPermission } from '@/features/notifications';
import { useErrorMessage } from '@/shared/api';
import type { CalendarDate } from '@/shared/lib/dates';
import { buildCheque, useLedger, type Cheque, type ChequeFields } from '@/shared/outbox';
import { useServices, type LocalFile } from '@/shared/services';
import { useFormatAmount, useToday, useWriteGuard } from '@/shared/session';
import { useEnqueueWithPhoto } from '@/shared/uploads';

/** `occurredOn` defaults to today. */
type NewCheque = ChequeFields & { clientId: string; occurredOn?: CalendarDate };

/**
 * Queues a form's cheques, all or none, and `photo` for the first of them. It then calls
 * `closeForm` and confirms with a toast.
 */
export function useSaveCheques(photo: LocalFile | undefined, closeForm: () => void) {
  const { t } = useTranslation(['cheques', 'entries']);
  const { toast } = useServices();
  const { customersById } = useLedger();
  const { requestPermission } = useNotificationPermission();
  const today = useToday();
  const enqueueWithPhoto = useEnqueueWithPhoto();
  const guardWrite = useWriteGuard();
  const showUndoToast = useUndoToast();
  const formatAmount = useFormatAmount();
  const getErrorMessage = useErrorMessage();
  const [saveError, setSaveError] = useState<string>();

  function showSavedToast([cheque, ...otherCheques]: Cheque[]) {
    if (!cheque) return;
    const name = customersById.get(cheque.customerId)?.name ?? '';
    if (otherCheques.length > 0) {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      toast.show({ message: t('series.saved', { count: otherCheques.length + 1, name }) });
    } else {
      const message = t('entries:saved.cheque', { amount: formatAmount(cheque.amount), name });
      showUndoToast(message, { ...cheque, type: 'payment', cheque });
    }
  }

  async function enqueueCheques(cheques: NewCheque[]) {
    const writes = cheques.map(
      (cheque) =>
        ({ ...cheque, kind: 'createCheque', occurredOn: cheque.occurredOn ?? today }) as const,
    );
    try {
      await enqueueWithPhoto(writes, photo);
    } catch (error) {
      setSaveError(getErrorMessage(error));
      return;
    }
    closeForm();
    // The system's prompt would cover the toast for most of the time in which it offers Undo.
    await requestPermission();
    showSavedToast(writes.map(buildCheque));
  }

  return {
    saveError,
    saveCheques: async (cheques: NewCheque[]) => guardWrite(() => enqueueCheques(cheques)),
  };
}
