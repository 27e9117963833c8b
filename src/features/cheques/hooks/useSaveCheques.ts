import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '@/features/notifications';
import { useErrorMessage } from '@/shared/api';
import { useLedger, type WriteOfKind } from '@/shared/outbox';
import { useServices, type LocalFile } from '@/shared/services';
import { useFormatAmount, useWriteGuard } from '@/shared/session';
import { useEnqueueWithPhoto } from '@/shared/uploads';

import { useCancelCheques } from './useCancelCheques';

type NewCheque = Omit<WriteOfKind<'createCheque'>, 'kind'>;

/**
 * Queues a form's cheques, all or none, and `photo` for the first of them. It then calls
 * `closeForm` and confirms with a toast.
 */
export function useSaveCheques(photo: LocalFile | undefined) {
  const { t } = useTranslation(['cheques', 'common', 'entries']);
  const { toast } = useServices();
  const { customersById } = useLedger();
  const { requestPermission } = useNotificationPermission();
  const enqueueWithPhoto = useEnqueueWithPhoto();
  const guardWrite = useWriteGuard();
  const cancelCheques = useCancelCheques();
  const formatAmount = useFormatAmount();
  const getErrorMessage = useErrorMessage();
  const [saveError, setSaveError] = useState<string>();

  function showSavedToast(cheques: NewCheque[]) {
    const [cheque] = cheques;
    if (!cheque) return;
    const name = customersById.get(cheque.customerId)?.name ?? '';
    const chequeIds = cheques.map(({ clientId }) => clientId);
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    toast.show({
      message:
        cheques.length > 1
          ? t('series.saved', { count: cheques.length, name })
          : t('entries:saved.cheque', { amount: formatAmount(cheque.amount), name }),
      action: { label: t('common:undo'), onPress: () => void cancelCheques(chequeIds) },
    });
  }

  async function enqueueCheques(cheques: NewCheque[], closeForm: () => void) {
    const writes = cheques.map((cheque) => ({ ...cheque, kind: 'createCheque' }) as const);
    try {
      await enqueueWithPhoto(writes, photo);
    } catch (error) {
      setSaveError(getErrorMessage(error));
      return;
    }
    closeForm();
    // The system's prompt would cover the toast for most of the time in which it offers Undo.
    await requestPermission();
    showSavedToast(cheques);
  }

  return {
    saveError,
    saveCheques: async (cheques: NewCheque[], closeForm: () => void) =>
      guardWrite(() => enqueueCheques(cheques, closeForm)),
  };
}
