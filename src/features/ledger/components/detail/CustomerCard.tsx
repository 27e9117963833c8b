import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PromiseRow, useCustomerLabels } from '@/features/reminders';
import { joinDetails } from '@/shared/i18n';
import type { MinorUnits } from '@/shared/lib/money';
import { formatPhone } from '@/shared/lib/phone';
import { useLedger, type Customer } from '@/shared/outbox';
import { useToday } from '@/shared/session';
import { Avatar, Card, Row, Text } from '@/shared/ui';

import { BalanceAmount } from '../BalanceAmount';
import { CustomerTags } from '../CustomerTags';
import { CreditSummary } from './CreditSummary';

function getBalanceState(balance: MinorUnits): 'owing' | 'settled' | 'inCredit' {
  if (balance === 0) return 'settled';
  return balance > 0 ? 'owing' : 'inCredit';
}

export function CustomerCard({ customer }: { customer: Customer }) {
  const { t } = useTranslation('ledger');
  const today = useToday();
  const { unsyncedIds } = useLedger();
  const { describeTerms } = useCustomerLabels();
  const details = joinDetails([
    customer.phoneE164 && formatPhone(customer.phoneE164),
    describeTerms(customer),
  ]);

  return (
    <Card testID="customer-card">
      <Row gap="sm">
        <Avatar name={customer.name} />
        <View style={styles.identity}>
          <Text role="heading" variant="section">
            {customer.name}
          </Text>
          {details !== '' && (
            <Text variant="secondary" color="textSecondary" selectable>
              {details}
            </Text>
          )}
        </View>
      </Row>
      <View>
        <Row isWrapping gap="xxs" justify="space-between">
          <Text variant="secondary" color="textSecondary">
            {t(`balanceStates.${getBalanceState(customer.balance)}`)}
          </Text>
          <CustomerTags
            isWrapping
            customer={customer}
            today={today}
            isPendingSync={unsyncedIds.has(customer.id)}
          />
        </Row>
        <BalanceAmount balance={customer.balance} variant="total" />
        <CreditSummary customer={customer} />
      </View>
      <PromiseRow customer={customer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1 },
});
