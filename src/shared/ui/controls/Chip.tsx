import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/shared/theme';

import type { ButtonAction } from './Button';
import { PressableScale } from './PressableScale';
import { Icon } from '../display/Icon';
import { Text } from '../text/Text';

interface ChipProps extends ButtonAction {
  /** Makes the chip a checkable option. Without it the chip is a button, such as a suggestion. */
  isSelected?: boolean;
  /** A second, smaller line. */
  detail?: string;
  /** Defaults to `label` and `detail`. */
  accessibilityLabel?: string;
  /** Marks a chip that opens further options. */
  hasChevron?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  icon,
  onPress,
  isSelected,
  detail,
  accessibilityLabel = detail ? `${label}, ${detail}` : label,
  hasChevron,
  style,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'brand' : 'text';

  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <View style={styles.label}>
        <Text variant="control" color={color} numberOfLines={1}>
          {label}
        </Text>
        {detail ? (
          <Text variant="secondary" color={isSelected ? 'brand' : 'textSecondary'}>
            {detail}
          </Text>
        ) : null}
      </View>
      {hasChevron && <Icon name="chevron-down" size={14} color={color} />}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  chip: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  label: { flexShrink: 1, paddingVertical: spacing.xxs },
}));
