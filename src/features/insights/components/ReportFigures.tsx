import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/shared/api';
import { parseApiAmount } from '@/shared/lib/money';
import { useBusiness } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Amount, DetailRow, Divider, Row, Text } from '@/shared/ui';

import { LegendRow, SWATCH_SIZE } from './LegendRow';
import { TotalsLegend } from './TotalsLegend';

const ADJUSTMENT_CATEGORIES = [
  'opening',
  'fee',
  'cheque_bounce',
  'return',
  'discount',
  'write_off',
] as const;

/** A period's opening balance, changes and closing balance, for the business or one customer. */
export function ReportFigures({ totals }: { totals: Schemas['ReportTotals'] }) {
  const { t } = useTranslation('insights');
  const { currency } = useBusiness();

  function renderAdjustment(category: (typeof ADJUSTMENT_CATEGORIES)[number]) {
    const amount = totals.adjustmentsByCategory[category];
    if (!amount) return null;
    return (
      <View key={category} style={styles.adjustment}>
        <DetailRow
          label={t(`report.categories.${category}`)}
          value={
            <Amount
              isSigned
              amount={parseApiAmount(amount)}
              currency={currency}
              variant="control"
              color="textSecondary"
              align="end"
            />
          }
        />
      </View>
    );
  }

  return (
    <View style={styles.figures}>
      <LegendRow
        label={t('report.openingBalance')}
        amount={parseApiAmount(totals.openingBalance)}
      />
      <TotalsLegend
        sales={parseApiAmount(totals.sales)}
        collected={parseApiAmount(totals.collected)}
        adjustments={parseApiAmount(totals.adjustments)}
      />
      {ADJUSTMENT_CATEGORIES.map(renderAdjustment)}
      <Divider />
      <Row isWrapping>
        <Text variant="row">{t('report.closingBalance')}</Text>
        <Amount
          amount={parseApiAmount(totals.closingBalance)}
          currency={currency}
          variant="section"
          align="end"
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.xs },
  adjustment: { paddingStart: SWATCH_SIZE.width + spacing.xs },
});
