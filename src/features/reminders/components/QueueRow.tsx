import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/shared/api';
import type { Customer } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useFormatAmount, useWriteGuard } from '@/shared/session';

import { ReminderRow } from './ReminderRow';
import { useSendReminder } from '../hooks/useSendReminder';
import { useSyncBlocker } from '../hooks/useSyncBlocker';

export function QueueRow({ customer }: { customer: Customer }) {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const { toast } = useServices();
  const formatAmount = useFormatAmount();
  const getErrorMessage = useErrorMessage();
  const guardWrite = useWriteGuard();
  const blocker = useSyncBlocker(customer.id);
  const { mutate, isPending } = useSendReminder(customer, customer.tone);
  // The list's own banner says when the phone is offline.
  const hasUnsavedWrites = blocker !== null && blocker !== 'offline';

  function sendReminder() {
    mutate(undefined, { onError: (error) => toast.show({ message: getErrorMessage(error) }) });
  }

  return (
    <ReminderRow
      customerName={customer.name}
      subtitle={hasUnsavedWrites ? t(`blockers.${blocker}.title`) : formatAmount(customer.balance)}
      onPress={() => navigation.navigate('Reminder', { customerId: customer.id })}
      remindAction={{
        label: t('queue.sendTo', { name: customer.name }),
        isDisabled: isPending || blocker !== null,
        onPress: () => guardWrite(sendReminder),
      }}
    />
  );
}
