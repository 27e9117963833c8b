import { StyleSheet } from 'react-native';

import { sizes, spacing, type ColorName } from '@/shared/theme';

import { PressableScale } from './PressableScale';
import { Text } from '../text/Text';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** `link` when the press leaves the app. */
  role?: 'button' | 'link';
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

/** A text action that occupies one line of the layout but has a full-size touch target. */
export function TextLink({
  label,
  onPress,
  color = 'brand',
  role = 'button',
  accessibilityLabel = label,
}: TextLinkProps) {
  return (
    <PressableScale
      role={role}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <Text variant="label" color={color} align="center">
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    paddingVertical: 13,
    marginVertical: -13,
    paddingHorizontal: spacing.xs,
    marginHorizontal: -spacing.xs,
  },
});
