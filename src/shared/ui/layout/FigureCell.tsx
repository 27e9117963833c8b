import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/shared/theme';

import { PressableScale } from '../controls/PressableScale';
import type { IconName } from '../display/Icon';
import { IconBadge } from '../display/IconBadge';
import { NumericText } from '../text/NumericText';
import { Text } from '../text/Text';

export interface Figure {
  label: string;
  amountText: string;
  /** Shown only where there is room for it. Otherwise its tone colours the label. */
  badge?: { icon: IconName; tone: Tone };
  onPress: () => void;
}

interface FigureCellProps extends Figure {
  canShowBadge: boolean;
}

export function FigureCell({ label, amountText, badge, canShowBadge, onPress }: FigureCellProps) {
  return (
    <PressableScale
      accessibilityLabel={`${label}, ${amountText}`}
      onPress={() => onPress()}
      style={styles.cell}
    >
      {badge && canShowBadge && <IconBadge {...badge} size={34} />}
      <View style={styles.texts}>
        <Text variant="secondary" color={badge && !canShowBadge ? badge.tone : 'textSecondary'}>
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
