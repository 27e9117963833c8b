import { useTranslation } from 'react-i18next';

import { unwrapResponse, useApi, useErrorMessage } from '@/shared/api';
import { useSyncNow, type Customer } from '@/shared/outbox';
import { useServices } from '@/shared/services';

import { useSendMessage } from './useSendMessage';
import { fetchReminder, type ReminderTone } from '../api/messages';

export function useSendReminder(customer: Customer, tone: ReminderTone) {
  const { t } = useTranslation(['reminders', 'common']);
  const api = useApi();
  const { createId, dialogs } = useServices();
  const getErrorMessage = useErrorMessage();
  const syncNow = useSyncNow();

  async function recordReminder(clientId: string): Promise<void> {
    try {
      const params = { path: { id: customer.id } };
      await unwrapResponse(api.POST('/customers/{id}/reminders', { params, body: { clientId } }));
      await syncNow();
    } catch (error) {
      // A toast would be gone by the time the member returns from WhatsApp.
      const shouldRetry = await dialogs.confirm({
        title: t('notRecorded', { name: customer.name }),
        message: getErrorMessage(error),
        confirmLabel: t('common:retry'),
        cancelLabel: t('common:dismiss'),
      });
      if (shouldRetry) await recordReminder(clientId);
    }
  }

  return useSendMessage(
    () => fetchReminder(api, customer.id, tone),
    () => recordReminder(createId()),
  );
}
