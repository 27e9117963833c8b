import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/i18n';
import { formatShortDate, getCalendarDate } from '@/shared/lib/dates';
import type { Customer } from '@/shared/outbox';
import { useBusiness, useToday } from '@/shared/session';
import { Amount, Avatar, Card, Row, Tag, Text } from '@/shared/ui';

/** The balance moves below the name when the two do not fit side by side. */
export function RecipientCard({ customer }: { customer: Customer }) {
  const { t } = useTranslation(['reminders', 'common']);
  const language = useLanguage();
  const today = useToday();
  const { currency, timezone } = useBusiness();

  function describeLastReminder(): string {
    if (!customer.lastRemindedAt) return t('neverReminded');
    const date = getCalendarDate(customer.lastRemindedAt, timezone);
    if (date === today) return t('remindedToday');
    return t('lastReminded', { date: formatShortDate(date, language, today) });
  }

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
              {describeLastReminder()}
            </Text>
          </View>
          <Row isWrapping style={styles.item}>
            <Amount amount={Math.abs(customer.balance)} currency={currency} />
            {customer.balance < 0 && <Tag tone="payment" label={t('common:credit')} />}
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
