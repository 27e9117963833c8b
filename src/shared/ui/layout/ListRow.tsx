import type { ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';

import { createStyles, type ColorName } from '@/shared/theme';

import { Icon } from '../display/Icon';
import { Text } from '../text/Text';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Stacked vertically at the row's end, in at most half of its width. */
  trailing?: ReactNode;
  titleColor?: ColorName;
  isStruckThrough?: boolean;
  hasChevron?: boolean;
  isCompact?: boolean;
  /** Fixes the height and limits each text to one line. Without it, text wraps. */
  height?: number;
  isDisabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  isStruckThrough,
  titleColor = isStruckThrough ? 'textSecondary' : 'text',
  hasChevron,
  isCompact,
  height,
  isDisabled,
  onPress,
  onLongPress,
  ...viewProps
}: ListRowProps) {
  const styles = useStyles();
  const lineCount = height ? 1 : undefined;
  const rowStyle = [
    styles.row,
    isCompact && styles.compact,
    isDisabled && styles.disabled,
    height !== undefined && { height, paddingVertical: 0 },
  ];

  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text
          variant="row"
          color={titleColor}
          isStruckThrough={isStruckThrough}
          numberOfLines={lineCount}
        >
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="secondary" color="textSecondary" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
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
      onLongPress={onLongPress}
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
  compact: { minHeight: sizes.compactRow },
  pressed: { backgroundColor: colors.inputFill },
  disabled: { opacity: 0.45 },
  texts: { flex: 1 },
  trailing: { maxWidth: '50%', alignItems: 'flex-end' },
}));
