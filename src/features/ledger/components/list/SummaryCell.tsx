import { StyleSheet, View } from 'react-native';

import type { MinorUnits } from '@/shared/lib/money';
import { useFormatAmount } from '@/shared/session';
import { spacing, type Tone } from '@/shared/theme';
import {
  IconBadge,
  NumericText,
  PressableScale,
  Text,
  useRowLayout,
  type IconName,
} from '@/shared/ui';

interface SummaryCellProps {
  icon: IconName;
  tone: Tone;
  label: string;
  amount: MinorUnits;
  onPress: () => void;
}

export function SummaryCell({ icon, tone, label, amount, onPress }: SummaryCellProps) {
  const amountText = useFormatAmount()(amount);
  const hasIcon = useRowLayout() !== 'narrow';

  return (
    <PressableScale
      accessibilityLabel={`${label}, ${amountText}`}
      onPress={onPress}
      style={styles.cell}
    >
      {hasIcon && <IconBadge icon={icon} tone={tone} size={34} />}
      <View style={styles.texts}>
        <Text variant="secondary" color={hasIcon ? 'textSecondary' : tone}>
          {label}
        </Text>
        <NumericText weight="bold">{amountText}</NumericText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: '42%',
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    paddingVertical: 10,
  },
  texts: { flexShrink: 1 },
});
