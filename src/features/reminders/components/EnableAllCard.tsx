import { useTranslation } from 'react-i18next';

import { useLedger } from '@/shared/outbox';
import { useIsOwner } from '@/shared/session';
import { Button, Card, Text } from '@/shared/ui';

import { useEnableAllReminders } from '../hooks/useEnableAllReminders';
import { isDebtor } from '../model/collection';

export function EnableAllCard() {
  const { t } = useTranslation('reminders');
  const isOwner = useIsOwner();
  const enableAllReminders = useEnableAllReminders();
  const customerCount = useLedger().customers.filter(
    (customer) => isDebtor(customer) && !customer.autoRemind,
  ).length;

  if (!isOwner || customerCount === 0) return null;
  return (
    <Card>
      <Text variant="control" weight="regular" color="textSecondary">
        {t('enableAll.message', { customerCount })}
      </Text>
      <Button label={t('enableAll.action')} onPress={enableAllReminders} />
    </Card>
  );
}
