import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Customer } from '@/shared/outbox';
import { useIsOwner, useWriteGuard } from '@/shared/session';
import { Banner, Button, ErrorBanner, ScrollScreen } from '@/shared/ui';

import { BlockerNotice } from './BlockerNotice';
import { MonthlyReminderSwitch } from './MonthlyReminderSwitch';
import { RecipientCard } from './RecipientCard';
import { ReminderPreview } from './ReminderPreview';
import { useSendReminder } from '../hooks/useSendReminder';
import { useSyncBlocker } from '../hooks/useSyncBlocker';

interface ReminderComposerProps {
  customer: Customer;
  header: ReactNode;
  onSent: () => void;
}

export function ReminderComposer({ customer, header, onSent }: ReminderComposerProps) {
  const { t } = useTranslation(['reminders', 'common']);
  const guardWrite = useWriteGuard();
  const isOwner = useIsOwner();
  const [tone, setTone] = useState(customer.tone);
  const { mutate, isPending, error } = useSendReminder(customer, tone);
  const blocker = useSyncBlocker(customer.id) ?? (customer.balance > 0 ? null : 'nothingOwed');
  const hasPhone = customer.phoneE164 !== null;

  function sendReminder() {
    mutate(undefined, { onSuccess: (isSent) => isSent && onSent() });
  }

  const footer = (
    <>
      {error && !blocker && <ErrorBanner error={error} />}
      <Button
        icon={hasPhone ? 'logo-whatsapp' : 'share-outline'}
        label={t(hasPhone ? 'common:send' : 'common:share')}
        isLoading={isPending}
        isDisabled={blocker !== null}
        onPress={() => guardWrite(sendReminder)}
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
      {!hasPhone && !blocker && <Banner tone="info" message={t('noPhone')} />}
      {isOwner && <MonthlyReminderSwitch customer={customer} />}
    </ScrollScreen>
  );
}
