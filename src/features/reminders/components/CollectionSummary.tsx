import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sumAmounts } from '@/shared/lib/money';
import { useBusiness } from '@/shared/session';
import { Amount, Card, ProgressBar, Row, Text } from '@/shared/ui';

import type { Collection } from '../model/collection';

export function CollectionSummary({ items, remindedTodayCount }: Collection) {
  const { t } = useTranslation('reminders');
  const { currency } = useBusiness();
  const total = sumAmounts(items.map((item) => item.customer.balance));
  const progressLabel = t('collection.remindedToday', { customerCount: remindedTodayCount });

  return (
    <Card>
      <View>
        <Row isWrapping justify="space-between" style={styles.labels}>
          <Text variant="secondary" color="textSecondary">
            {t('collection.customersLeft', { count: items.length })}
          </Text>
          {remindedTodayCount > 0 && (
            <Text variant="label" color="brand">
              {progressLabel}
            </Text>
          )}
        </Row>
        <Amount variant="total" amount={total} currency={currency} />
      </View>
      <ProgressBar
        progress={remindedTodayCount / (remindedTodayCount + items.length)}
        accessibilityLabel={progressLabel}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  labels: { rowGap: 0 },
});
