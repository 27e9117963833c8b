import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { createStyles, type ColorName } from '@/shared/theme';

import { useRowLayout } from './useRowLayout';
import { Pressable } from '../controls/Pressable';
import { Icon } from '../display/Icon';
import { Text } from '../text/Text';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** A column at the row's end. It moves below the subtitle when the text is very large. */
  trailing?: ReactNode;
  /** A fixed-size icon or control that always stays at the row's end. */
  accessory?: ReactNode;
  titleColor?: ColorName;
  /** Truncates the title after this many lines. */
  titleLineCount?: number;
  /** Moves `trailing` below the subtitle at every text size. */
  isTrailingBelow?: boolean;
  isStruckThrough?: boolean;
  hasChevron?: boolean;
  isCompact?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  accessory,
  titleLineCount,
  isTrailingBelow,
  isStruckThrough,
  titleColor = isStruckThrough ? 'textSecondary' : 'text',
  hasChevron,
  isCompact,
  isDisabled,
  onPress,
  ...viewProps
}: ListRowProps) {
  const styles = useStyles();
  const layout = useRowLayout();
  const isStacked = isTrailingBelow || layout === 'stacked';
  const rowStyle = [
    styles.row,
    layout !== 'regular' && styles.narrow,
    isCompact && styles.compact,
    isDisabled && styles.disabled,
  ];

  const content = (
    <>
      {leading}
      <View style={isStacked ? styles.fill : styles.columns}>
        <View style={!isStacked && styles.fill}>
          <Text
            variant="row"
            color={titleColor}
            isStruckThrough={isStruckThrough}
            numberOfLines={titleLineCount}
          >
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="secondary" color="textSecondary">
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {trailing ? (
          <View style={isStacked ? styles.stackedTrailing : styles.trailing}>{trailing}</View>
        ) : null}
      </View>
      {accessory}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );

  if (!onPress) {
    return (
      <View {...viewProps} style={rowStyle}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      {...viewProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [rowStyle, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  narrow: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  compact: { minHeight: sizes.compactRow },
  pressed: { backgroundColor: colors.inputFill },
  disabled: { opacity: 0.45 },
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  trailing: { maxWidth: '51%', alignItems: 'flex-end' },
  stackedTrailing: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'flex-start',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
}));
