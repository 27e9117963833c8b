import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MinorUnits } from '@/shared/lib/money';
import type { Customer } from '@/shared/outbox';
import { useFormatAmount } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Avatar, IconButton, ListRow } from '@/shared/ui';

interface DebtorRowProps {
  customer: Customer;
  /** The part of the customer's balance that is in the bucket. */
  amount: MinorUnits;
}

export function DebtorRow({ customer, amount }: DebtorRowProps) {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const formatAmount = useFormatAmount();
  const { id: customerId, name, balance } = customer;
  const subtitle =
    amount < balance
      ? t('ageing.share', { amount: formatAmount(amount), balance: formatAmount(balance) })
      : formatAmount(amount);

  return (
    <View style={styles.row}>
      <View style={styles.customer}>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={subtitle}
          onPress={() => navigation.navigate('CustomerDetail', { customerId })}
        />
      </View>
      <IconButton
        icon="logo-whatsapp"
        variant="filled"
        accessibilityLabel={t('ageing.remind', { name })}
        onPress={() => navigation.navigate('Reminder', { customerId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.md },
  customer: { flex: 1 },
});
