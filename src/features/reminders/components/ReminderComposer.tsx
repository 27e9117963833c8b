import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Customer } from '@/shared/outbox';
import { useIsOwner, useWriteGuard } from '@/shared/session';
import { Banner, ErrorBanner, ScrollScreen } from '@/shared/ui';

import { BlockerNotice } from './BlockerNotice';
import { MonthlyReminderSwitch } from './MonthlyReminderSwitch';
import { RecipientCard } from './RecipientCard';
import { ReminderPreview } from './ReminderPreview';
import { SendButtons } from './SendButtons';
import { useSendReminder } from '../hooks/useSendReminder';
import { useSyncBlocker } from '../hooks/useSyncBlocker';
import type { Channel } from '../model/channels';

interface ReminderComposerProps {
  customer: Customer;
  header: ReactNode;
  onSent: () => void;
}

export function ReminderComposer({ customer, header, onSent }: ReminderComposerProps) {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const isOwner = useIsOwner();
  const [tone, setTone] = useState(customer.tone);
  const { mutate, isPending, error } = useSendReminder(customer, tone);
  const blocker = useSyncBlocker(customer.id) ?? (customer.balance > 0 ? null : 'nothingOwed');
  const hasPhone = customer.phoneE164 !== null;

  function sendReminder(channel: Channel) {
    mutate(channel, { onSuccess: (isSent) => isSent && onSent() });
  }

  function openPhoneSheet() {
    guardWrite(() => navigation.navigate('CustomerPhone', { customerId: customer.id }));
  }

  const footer = (
    <>
      {error && !blocker && <ErrorBanner error={error} />}
      <SendButtons
        phoneE164={customer.phoneE164}
        isLoading={isPending}
        isDisabled={blocker !== null}
        onSend={(channel) => guardWrite(() => sendReminder(channel))}
      />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <RecipientCard customer={customer} />
      {blocker ? (
        <BlockerNotice blocker={blocker} />
      ) : (
        <ReminderPreview customer={customer} tone={tone} onToneChange={setTone} />
      )}
      {!hasPhone && !blocker && (
        <Banner
          tone="info"
          message={t('noPhone')}
          action={{ label: t('missingPhones.add'), onPress: openPhoneSheet }}
        />
      )}
      {isOwner && <MonthlyReminderSwitch customer={customer} />}
    </ScrollScreen>
  );
}
