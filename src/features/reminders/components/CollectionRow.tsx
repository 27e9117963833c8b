import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useErrorMessage } from '@/shared/api';
import type { MinorUnits } from '@/shared/lib/money';
import { useServices } from '@/shared/services';
import { useBusiness, useWriteGuard } from '@/shared/session';
import { Amount, Row, Text } from '@/shared/ui';

import { AmountDueText } from './AmountDueText';
import { CollectionReason } from './CollectionReason';
import { ReminderRow } from './ReminderRow';
import { useSendReminder } from '../hooks/useSendReminder';
import { useSyncBlocker } from '../hooks/useSyncBlocker';
import { getDefaultChannel } from '../model/channels';
import type { CollectionItem } from '../model/collection';

interface CollectionRowProps {
  item: CollectionItem;
  amountDue: MinorUnits | null;
}

export function CollectionRow({ item, amountDue }: CollectionRowProps) {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const { toast } = useServices();
  const { currency } = useBusiness();
  const getErrorMessage = useErrorMessage();
  const guardWrite = useWriteGuard();
  const { customer } = item;
  const blocker = useSyncBlocker(customer.id);
  const { mutate, isPending } = useSendReminder(customer, customer.tone);
  // The list's own banner says when the phone is offline.
  const hasUnsavedWrites = blocker !== null && blocker !== 'offline';

  function sendReminder() {
    mutate(undefined, { onError: (error) => toast.show({ message: getErrorMessage(error) }) });
  }

  const subtitle = (
    <>
      <Row isWrapping align="baseline" style={styles.amounts}>
        <Amount variant="control" weight="bold" amount={customer.balance} currency={currency} />
        {amountDue !== null && amountDue < customer.balance && <AmountDueText amount={amountDue} />}
      </Row>
      {hasUnsavedWrites ? (
        <Text variant="secondary" color="textSecondary">
          {t(`blockers.${blocker}.title`)}
        </Text>
      ) : (
        <CollectionReason item={item} />
      )}
    </>
  );

  return (
    <ReminderRow
      customerName={customer.name}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Reminder', { customerId: customer.id })}
      remindAction={{
        label: t('collection.sendTo', { name: customer.name }),
        channel: getDefaultChannel(customer.phoneE164),
        isDisabled: blocker !== null,
        isLoading: isPending,
        onPress: () => guardWrite(sendReminder),
      }}
    />
  );
}

const styles = StyleSheet.create({
  amounts: { rowGap: 0 },
});
