import { StyleSheet, View } from 'react-native';

import type { MinorUnits } from '@/shared/lib/money';
import { useBusiness } from '@/shared/session';
import type { ColorName } from '@/shared/theme';
import { Amount, Icon, Row, Text } from '@/shared/ui';

import { ChartBar } from './ChartBar';

export const SWATCH_SIZE = { width: 10, height: 10 };

interface LegendRowProps {
  label: string;
  amount: MinorUnits;
  /** Adds a swatch. */
  color?: ColorName;
  isSigned?: boolean;
  hasChevron?: boolean;
}

/** The text equivalent of a bar. */
export function LegendRow({ label, amount, color, isSigned, hasChevron }: LegendRowProps) {
  const { currency } = useBusiness();

  return (
    <Row>
      {color && <ChartBar color={color} size={SWATCH_SIZE} />}
      <View style={styles.texts}>
        <Text>{label}</Text>
        <Amount
          amount={amount}
          currency={currency}
          isSigned={isSigned}
          color={amount === 0 ? 'textSecondary' : 'text'}
          align="end"
        />
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
