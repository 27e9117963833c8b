import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLedger } from '@/shared/outbox';
import { useIsOwner } from '@/shared/session';
import { Button, Card, SettingsRow, Text } from '@/shared/ui';

import { useEnableAllReminders } from '../hooks/useEnableAllReminders';
import { isDebtor, listDebtorsWithoutPhone } from '../model/collection';

/** What keeps debtors off the monthly list, with the way to mend it. */
export function CollectionSetup({ hasMonthlyItems }: { hasMonthlyItems: boolean }) {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const enableAllReminders = useEnableAllReminders();
  const debtors = useLedger().customers.filter(isDebtor);
  const disabledCount = debtors.filter((customer) => !customer.autoRemind).length;
  const missingPhoneCount = listDebtorsWithoutPhone(debtors).length;
  // An owner who has switched off a few customers finds the action in the menu.
  const offersEnableAll = disabledCount > (hasMonthlyItems ? debtors.length / 2 : 0);

  return (
    <>
      {isOwner && offersEnableAll && (
        <Card>
          <Text variant="control" weight="regular" color="textSecondary">
            {t('enableAll.message', { customerCount: disabledCount })}
          </Text>
          <Button
            icon="notifications-outline"
            label={t('enableAll.action')}
            onPress={enableAllReminders}
          />
        </Card>
      )}
      {missingPhoneCount > 0 && (
        <Card isPadded={false}>
          <SettingsRow
            icon="call-outline"
            tone="warning"
            label={t('missingPhones.count', { count: missingPhoneCount })}
            onPress={() => navigation.navigate('MissingPhones')}
          />
        </Card>
      )}
    </>
  );
}
