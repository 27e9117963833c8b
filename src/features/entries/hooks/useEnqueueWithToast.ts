import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/shared/api';
import { useEnqueue, type Write } from '@/shared/outbox';
import { useServices, type ToastOptions } from '@/shared/services';

interface EnqueueOptions extends Pick<ToastOptions, 'action'> {
  /** Runs before the toast, to close a sheet that would cover it. */
  onQueued?: () => void;
}

/** Queues writes, all or none. It shows a toast on success, and an alert on failure. */
export function useEnqueueWithToast() {
  const { t } = useTranslation('common');
  const { dialogs, toast } = useServices();
  const enqueue = useEnqueue();
  const getErrorMessage = useErrorMessage();

  return async (
    writes: Write | Write[],
    message: string,
    { onQueued, action }: EnqueueOptions = {},
  ): Promise<void> => {
    try {
      await enqueue(...[writes].flat());
    } catch (error) {
      await dialogs.alert({
        title: t('notSaved'),
        message: getErrorMessage(error),
        confirmLabel: t('ok'),
      });
      return;
    }
    onQueued?.();
    toast.show({ message, action });
  };
}
