import { useTranslation } from 'react-i18next';

import { useEnqueueWithToast } from '@/features/entries';
import type { Customer } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useWriteGuard } from '@/shared/session';
import { Card, SwitchRow } from '@/shared/ui';

export function MonthlyReminderSwitch({ customer }: { customer: Customer }) {
  const { t } = useTranslation('reminders');
  const { createId } = useServices();
  const enqueueWithToast = useEnqueueWithToast();
  const guardWrite = useWriteGuard();

  function saveAutoRemind(autoRemind: boolean) {
    return enqueueWithToast(
      {
        kind: 'updateCustomer',
        clientId: createId(),
        customerId: customer.id,
        changes: { autoRemind },
      },
      t(autoRemind ? 'monthly.switchedOn' : 'monthly.switchedOff'),
    );
  }

  return (
    <Card isPadded={false}>
      <SwitchRow
        label={t('monthly.label')}
        description={t(customer.phoneE164 ? 'monthly.hint' : 'monthly.needsPhone')}
        value={customer.autoRemind}
        onChange={(autoRemind) => guardWrite(() => saveAutoRemind(autoRemind))}
      />
    </Card>
  );
}
