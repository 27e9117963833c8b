import { useTranslation } from 'react-i18next';

import { useEnqueueWithToast } from '@/features/entries';
import { useServices } from '@/shared/services';
import { useWriteGuard } from '@/shared/session';

export function useEnableAllReminders(): () => void {
  const { t } = useTranslation('reminders');
  const { createId } = useServices();
  const enqueueWithToast = useEnqueueWithToast();
  const guardWrite = useWriteGuard();

  return () =>
    guardWrite(() =>
      enqueueWithToast({ kind: 'enableAllReminders', clientId: createId() }, t('enableAll.done')),
    );
}
