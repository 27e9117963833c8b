import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/shared/api';
import { useEnqueue, type Write } from '@/shared/outbox';
import { useServices } from '@/shared/services';

/** For a write that has no form to show its outcome: a toast on success, an alert on failure. */
export function useEnqueueWithToast(): (write: Write, successMessage: string) => Promise<void> {
  const { t } = useTranslation('common');
  const { dialogs, toast } = useServices();
  const enqueue = useEnqueue();
  const getErrorMessage = useErrorMessage();

  return async (write, successMessage) => {
    try {
      await enqueue(write);
      toast.show({ message: successMessage });
    } catch (error) {
      await dialogs.alert({
        title: t('notSaved'),
        message: getErrorMessage(error),
        confirmLabel: t('ok'),
      });
    }
  };
}
