import { useTranslation } from 'react-i18next';

import { useErrorMessage, useApi, type Schemas } from '@/shared/api';
import { formatTime } from '@/shared/lib/dates';
import { useEnqueue, useSyncNow, type Customer } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useBusiness, useMember } from '@/shared/session';

import { useSendMessage } from './useSendMessage';
import { fetchReminder, type ReminderTone } from '../api/messages';

export function useSendReminder({ id: customerId, name }: Customer, tone: ReminderTone) {
  const { t } = useTranslation(['reminders', 'common']);
  const api = useApi();
  const { createId, dialogs } = useServices();
  const { timezone } = useBusiness();
  const member = useMember();
  const getErrorMessage = useErrorMessage();
  const enqueue = useEnqueue();
  const syncNow = useSyncNow();

  function confirmRepeat({ memberId, memberName, sentAt }: Schemas['RecentReminder']) {
    return dialogs.confirm({
      title: t(memberId === member.id ? 'repeat.ownTitle' : 'repeat.title', { name, memberName }),
      message: t('repeat.message', { time: formatTime(sentAt, timezone) }),
      confirmLabel: t('repeat.confirm'),
      cancelLabel: t('common:cancel'),
    });
  }

  async function fetchUnlessReminded() {
    const message = await fetchReminder(api, customerId, tone);
    if (!message.recentReminder) return message;
    // The pull brings `recentReminder` to this phone, which removes the customer from To collect.
    void syncNow();
    return (await confirmRepeat(message.recentReminder)) ? message : null;
  }

  async function recordReminder(): Promise<void> {
    try {
      await enqueue({ kind: 'recordReminder', clientId: createId(), customerId });
    } catch (error) {
      // A toast would be gone by the time the member returns from WhatsApp.
      await dialogs.alert({
        title: t('notRecorded', { name }),
        message: getErrorMessage(error),
        confirmLabel: t('common:ok'),
      });
    }
  }

  return useSendMessage(fetchUnlessReminded, recordReminder);
}
