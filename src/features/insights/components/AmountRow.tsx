import { StyleSheet, View } from 'react-native';

import type { MinorUnits } from '@/shared/lib/money';
import { useBusiness } from '@/shared/session';
import type { ColorName } from '@/shared/theme';
import { Amount, Icon, Row, Text } from '@/shared/ui';

import { ChartBar } from './ChartBar';

const SWATCH_SIZE = { width: 10, height: 10 };

interface AmountRowProps {
  label: string;
  amount: MinorUnits;
  /** Adds a legend swatch. */
  color?: ColorName;
  hasChevron?: boolean;
}

/** The text equivalent of a bar. */
export function AmountRow({ label, amount, color, hasChevron }: AmountRowProps) {
  const { currency } = useBusiness();

  return (
    <Row>
      {color && <ChartBar color={color} size={SWATCH_SIZE} />}
      <Text style={styles.label}>{label}</Text>
      <View style={styles.amount}>
        <Amount amount={amount} currency={currency} align="end" />
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '50%' },
  amount: { flex: 1 },
});
