import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/shared/navigation';
import { useCustomer } from '@/shared/outbox';
import { EmptyState, ScreenHeader, ScrollScreen } from '@/shared/ui';

import { ReminderComposer } from '../components/ReminderComposer';

export function ReminderScreen({ navigation, route }: StackScreenProps<'Reminder'>) {
  const { t } = useTranslation(['reminders', 'errors']);
  const customer = useCustomer(route.params.customerId);
  const header = <ScreenHeader title={t('title')} onBack={navigation.goBack} />;

  // A customer who was added on this phone disappears if the server refuses that write.
  if (!customer) {
    return (
      <ScrollScreen header={header}>
        <EmptyState icon="person-outline" tone="neutral" title={t('errors:codes.not_found')} />
      </ScrollScreen>
    );
  }
  return <ReminderComposer customer={customer} header={header} onSent={navigation.goBack} />;
}
