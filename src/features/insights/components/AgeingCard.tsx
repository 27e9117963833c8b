import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sumAmounts, type MinorUnits } from '@/shared/lib/money';
import { useBusiness, useFormatAmount } from '@/shared/session';
import { sizes, spacing } from '@/shared/theme';
import { Amount, PressableScale, Row } from '@/shared/ui';

import { ChartBar } from './ChartBar';
import { InsightCard } from './InsightCard';
import { LegendRow } from './LegendRow';
import { AGEING_BUCKETS } from '../model/insights';

const BAR_HEIGHT = 14;

export function AgeingCard({ amounts }: { amounts: MinorUnits[] }) {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const formatAmount = useFormatAmount();
  const { currency } = useBusiness();
  const total = sumAmounts(amounts);
  const buckets = AGEING_BUCKETS.map((bucket) => ({
    ...bucket,
    label: t(`ageing.buckets.${bucket.name}`),
    amount: amounts[bucket.index] ?? 0,
  }));

  return (
    <InsightCard title={t('ageing.title')}>
      <Amount amount={total} currency={currency} variant="total" />
      {total > 0 && (
        <Row gap="xxs">
          {buckets
            .filter(({ amount }) => amount > 0)
            .map(({ name, color, amount }) => (
              <ChartBar
                key={name}
                color={color}
                size={{ flexGrow: amount / total, height: BAR_HEIGHT }}
              />
            ))}
        </Row>
      )}
      <View>
        {buckets.map(({ index, label, color, amount }) => (
          <PressableScale
            key={index}
            accessibilityLabel={t('labelledAmount', { label, amount: formatAmount(amount) })}
            onPress={() => navigation.navigate('AgeingBucket', { index })}
            style={styles.row}
          >
            <LegendRow hasChevron label={label} color={color} amount={amount} />
          </PressableScale>
        ))}
      </View>
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: spacing.xs },
});
