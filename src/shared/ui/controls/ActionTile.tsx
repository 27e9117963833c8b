import { createStyles } from '@/shared/theme';

import type { ButtonAction } from './Button';
import { PressableScale } from './PressableScale';
import { Icon } from '../display/Icon';
import { Text } from '../text/Text';

interface ActionTileProps extends Required<ButtonAction> {
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

export function ActionTile({
  icon,
  label,
  onPress,
  isDisabled,
  accessibilityLabel = label,
}: ActionTileProps) {
  const styles = useStyles();

  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <Icon name={icon} color="brand" />
      <Text variant="label" align="center">
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xxs,
    paddingVertical: 10,
    borderRadius: radii.button,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
