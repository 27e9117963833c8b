import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findNamesakeIds, useFormatIdentity } from '@/features/customers';
import { joinDetails, useLanguage } from '@/shared/i18n';
import { isolateLeftToRight } from '@/shared/lib/bidi';
import { formatShortDate } from '@/shared/lib/dates';
import { formatAmountInput, type MinorUnits } from '@/shared/lib/money';
import { useLedger, type Cheque, type Customer } from '@/shared/outbox';
import { useBusiness, useToday } from '@/shared/session';
import { sizes, spacing } from '@/shared/theme';
import { Amount, Avatar, Icon, IconBadge, Row, Tag, Text, useRowLayout } from '@/shared/ui';

import { ChequeTags } from './ChequeTags';
import { useDescribeType } from '../../hooks/useDescribeType';
import { NEW_CUSTOMER_ID, type CardInput } from '../../model/cardForm';
import { hasOwnAmount } from '../../model/cardTypes';

interface TransactionSummaryProps {
  input: CardInput;
  customer: Customer | undefined;
  /** The cheque that the card settles. */
  cheque: Cheque | undefined;
  amount: MinorUnits | null;
  calculation: string | null;
}

export function TransactionSummary({
  input,
  customer,
  cheque,
  amount,
  calculation,
}: TransactionSummaryProps) {
  const { t } = useTranslation(['assistant', 'common', 'entries', 'ledger']);
  const language = useLanguage();
  const { currency } = useBusiness();
  const today = useToday();
  const isStacked = useRowLayout() === 'stacked';
  const { customers } = useLedger();
  const describeType = useDescribeType();
  const formatIdentity = useFormatIdentity();
  const { type, category, paymentMethod, note } = input;
  const date = type === 'promise' ? input.dueDate : input.occurredOn;
  const name = customer?.name ?? input.customerName.trim();
  const details = [
    input.customerId === NEW_CUSTOMER_ID && t('customer.new'),
    customer && findNamesakeIds(customers).has(customer.id) && formatIdentity(customer),
    customer?.archived && t('ledger:tags.archived'),
    hasOwnAmount(type) && note,
    date && (date === today ? t('common:today') : formatShortDate(date, language, today)),
  ];

  return (
    <>
      <Row gap="sm" isWrapping>
        {name ? (
          <Avatar name={name} />
        ) : (
          <IconBadge icon="person-outline" tone="neutral" size={sizes.avatar} />
        )}
        <View style={[styles.customer, isStacked && styles.stackedCustomer]}>
          <Text variant="row">{name || t('customer.unknown')}</Text>
          <Text variant="secondary" color="textSecondary">
            {joinDetails(details)}
          </Text>
        </View>
        <View style={styles.money}>
          {amount !== null && (
            <Amount amount={amount} currency={currency} variant="section" align="end" />
          )}
          <Row gap="xxs">
            {paymentMethod && <Tag label={t(`entries:paymentMethods.${paymentMethod}`)} />}
            {type && <Tag {...describeType(type, category)} />}
          </Row>
        </View>
      </Row>
      {calculation && amount !== null ? (
        <Row>
          <Icon name="calculator-outline" size={17} color="textSecondary" />
          <Text variant="secondary" style={styles.calculation}>
            {isolateLeftToRight(`${calculation} = ${formatAmountInput(amount)}`)}
          </Text>
        </Row>
      ) : null}
      {type === 'cheque' && <ChequeTags {...input} />}
      {cheque && <ChequeTags {...cheque} />}
    </>
  );
}

const styles = StyleSheet.create({
  customer: { flexGrow: 1, flexBasis: '30%' },
  stackedCustomer: { flexBasis: '70%' },
  calculation: { flexShrink: 1 },
  money: { maxWidth: '100%', marginStart: 'auto', alignItems: 'flex-end', gap: spacing.xxs },
});
