import { createStyles, type ColorName } from '@/shared/theme';

import { PressableScale } from './PressableScale';
import { CountBadge } from '../display/CountBadge';
import { Icon, type IconName } from '../display/Icon';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `raised` suits the page background; `tinted` and `plain` suit a card or a sheet. */
  variant?: 'raised' | 'tinted' | 'filled' | 'plain';
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
  /** Counts every tap of a quick succession, as an arrow that steps through dates must. */
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'raised',
  color = variant === 'filled' ? 'onBrand' : 'text',
  badgeCount = 0,
  isDisabled,
  isRepeatable,
}: IconButtonProps) {
  const styles = useStyles();

  return (
    <PressableScale
      accessibilityLabel={badgeCount ? `${accessibilityLabel}, ${badgeCount}` : accessibilityLabel}
      isDisabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon name={icon} color={color} />
      <CountBadge count={badgeCount} />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  raised: { backgroundColor: colors.card, boxShadow: shadows.control },
  tinted: { backgroundColor: colors.inputFill },
  filled: { backgroundColor: colors.brand, borderRadius: radii.full },
}));
