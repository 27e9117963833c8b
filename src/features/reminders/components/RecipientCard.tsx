import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Customer } from '@/shared/outbox';
import { useBusiness } from '@/shared/session';
import { Amount, Avatar, Card, Row, Tag, Text } from '@/shared/ui';

import { useCustomerLabels } from '../hooks/useCustomerLabels';

/** The balance moves below the name when the two do not fit side by side. */
export function RecipientCard({ customer }: { customer: Customer }) {
  const { t } = useTranslation('common');
  const { currency } = useBusiness();
  const { describeLastReminder } = useCustomerLabels();

  return (
    <Card>
      <Row gap="sm">
        <Avatar name={customer.name} />
        <Row isWrapping justify="space-between" style={styles.details}>
          <View style={styles.item}>
            <Text variant="row" numberOfLines={2}>
              {customer.name}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {describeLastReminder(customer)}
            </Text>
          </View>
          <Row isWrapping style={styles.item}>
            <Amount amount={Math.abs(customer.balance)} currency={currency} />
            {customer.balance < 0 && <Tag tone="payment" label={t('credit')} />}
          </Row>
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, rowGap: 0 },
  item: { maxWidth: '100%' },
});
