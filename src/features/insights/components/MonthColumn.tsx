import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '@/shared/i18n';
import { formatDate } from '@/shared/lib/dates';
import type { MinorUnits } from '@/shared/lib/money';
import { useFormatAmount } from '@/shared/session';
import { createStyles, type ColorName } from '@/shared/theme';
import { PressableScale, Text } from '@/shared/ui';

import { ChartBar } from './ChartBar';
import { CHART_HEIGHT, CHART_PADDING } from './ChartGrid';
import type { MonthTotals } from '../model/insights';

const BAR_WIDTH = '30%';

interface MonthColumnProps {
  totals: MonthTotals;
  /** The amount that fills the chart's height. */
  maxAmount: MinorUnits;
  isSelected: boolean;
  onSelect: () => void;
}

export function MonthColumn({ totals, maxAmount, isSelected, onSelect }: MonthColumnProps) {
  const { t } = useTranslation('insights');
  const styles = useStyles();
  const language = useLanguage();
  const formatAmount = useFormatAmount();
  const description = t('months.description', {
    month: formatDate(totals.month, language, 'monthYear'),
    sales: formatAmount(totals.sales),
    collected: formatAmount(totals.collected),
  });

  function renderBar(amount: MinorUnits, color: ColorName) {
    const height = amount > 0 ? (CHART_HEIGHT * amount) / maxAmount : 0;
    return <ChartBar color={amount > 0 ? color : 'divider'} size={{ width: BAR_WIDTH, height }} />;
  }

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={description}
      onPress={onSelect}
      style={[styles.column, isSelected && styles.selected]}
    >
      <View style={styles.bars}>
        {renderBar(totals.sales, 'debt')}
        {renderBar(totals.collected, 'payment')}
      </View>
      <Text
        adjustsFontSizeToFit
        numberOfLines={1}
        variant="caption"
        align="center"
        color={isSelected ? 'text' : 'textSecondary'}
      >
        {formatDate(totals.month, language, 'month')}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  column: { flex: 1, gap: spacing.xxs, paddingVertical: CHART_PADDING, borderRadius: radii.input },
  selected: { backgroundColor: colors.inputFill },
  bars: {
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 3,
  },
}));
