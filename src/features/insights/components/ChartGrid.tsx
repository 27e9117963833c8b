import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MinorUnits } from '@/shared/lib/money';
import { createStyles } from '@/shared/theme';
import { Row, Text } from '@/shared/ui';

import { abbreviateAmount } from '../model/chartScale';

export const CHART_HEIGHT = 110;
/** Half of a label's height, so that each label is centred on its line. */
export const CHART_PADDING = 8;

/** Draws labelled grid lines from 0 to `maxAmount` behind `children`. */
export function ChartGrid({ maxAmount, children }: PropsWithChildren<{ maxAmount: MinorUnits }>) {
  const { t } = useTranslation('insights');
  const styles = useStyles();
  const amounts = [maxAmount, maxAmount / 2, 0];

  function formatLabel(amount: MinorUnits): string {
    const { value, magnitude } = abbreviateAmount(amount);
    return t(`months.scale.${magnitude}`, { value });
  }

  return (
    <Row align="flex-start" gap="xxs">
      <View aria-hidden style={styles.labels}>
        {amounts.map((amount) => (
          <Text
            key={amount}
            variant="caption"
            color="textSecondary"
            align="end"
            maxFontSizeMultiplier={1}
          >
            {formatLabel(amount)}
          </Text>
        ))}
      </View>
      <View style={styles.plot}>
        <View style={styles.lines}>
          {amounts.map((amount) => (
            <View key={amount} style={styles.line} />
          ))}
        </View>
        {children}
      </View>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  labels: { height: CHART_HEIGHT + 2 * CHART_PADDING, justifyContent: 'space-between' },
  plot: { flex: 1 },
  lines: {
    position: 'absolute',
    top: CHART_PADDING,
    width: '100%',
    height: CHART_HEIGHT,
    justifyContent: 'space-between',
  },
  line: { height: 1, backgroundColor: colors.divider },
}));
