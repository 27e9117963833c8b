import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, useTheme, type ColorName, type Tone } from '@/shared/theme';

import { PressableScale } from './PressableScale';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../text/Text';

type ButtonVariant = 'filled' | 'tinted' | 'outlined' | 'plain';

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  tone?: Tone;
  size?: 'large' | 'small';
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  content: ColorName;
  background?: ColorName;
  border?: ColorName;
}

function getButtonColors(variant: ButtonVariant, tone: Tone): ButtonColors {
  switch (variant) {
    case 'filled':
      return { content: 'onBrand', background: tone };
    case 'tinted':
      return { content: tone, background: `${tone}Tint` };
    case 'outlined':
      return { content: tone === 'brand' ? 'text' : tone, background: 'card', border: 'border' };
    case 'plain':
      return { content: tone };
  }
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'filled',
  tone = 'brand',
  size = 'large',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { content, background, border } = getButtonColors(variant, tone);

  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={size === 'large' ? 20 : 18} color={content} />}
      <Text
        variant={size === 'large' ? 'row' : 'control'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  large: { minHeight: sizes.button, borderRadius: radii.button },
  small: { minHeight: sizes.touchTarget, borderRadius: radii.input },
  label: { flexShrink: 1 },
});
