import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ENTRY_APPEARANCES } from '@/features/entries';
import { useLanguage } from '@/shared/i18n';
import { isolateText } from '@/shared/lib/bidi';
import { formatShortDate } from '@/shared/lib/dates';
import type { MinorUnits } from '@/shared/lib/money';
import type { Customer } from '@/shared/outbox';
import { useBusiness, useToday } from '@/shared/session';
import { sizes, spacing } from '@/shared/theme';
import { Amount, Avatar, IconBadge, Row, Tag, Text, useRowLayout } from '@/shared/ui';

import { ChequeTags } from './ChequeTags';
import { NEW_CUSTOMER_ID, type CardInput } from '../../model/cardForm';

interface TransactionSummaryProps {
  input: CardInput;
  customer: Customer | undefined;
  amount: MinorUnits | null;
}

export function TransactionSummary({ input, customer, amount }: TransactionSummaryProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const language = useLanguage();
  const { currency } = useBusiness();
  const today = useToday();
  const isStacked = useRowLayout() === 'stacked';
  const { type, note, occurredOn } = input;
  const name = customer?.name ?? input.customerName.trim();
  const details = [
    input.customerId === NEW_CUSTOMER_ID && t('customer.new'),
    note && isolateText(note),
    occurredOn === today ? t('common:today') : formatShortDate(occurredOn, language, today),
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
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View style={styles.money}>
          {amount !== null && (
            <Amount amount={amount} currency={currency} variant="section" align="end" />
          )}
          {type && <Tag label={t(`common:${type}`)} {...ENTRY_APPEARANCES[type]} />}
        </View>
      </Row>
      {type === 'cheque' && <ChequeTags input={input} />}
    </>
  );
}

const styles = StyleSheet.create({
  customer: { flexGrow: 1, flexBasis: '30%' },
  stackedCustomer: { flexBasis: '70%' },
  money: { maxWidth: '100%', marginStart: 'auto', alignItems: 'flex-end', gap: spacing.xxs },
});
