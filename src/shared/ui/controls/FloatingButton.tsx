import { createStyles } from '@/shared/theme';

import { PressableScale } from './PressableScale';
import { Icon } from '../display/Icon';
import { ToastAnchor } from '../feedback/ToastAnchor';

interface FloatingButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
}

/** For tab screens: it relies on the tab bar to clear the bottom safe area. */
export function FloatingButton({ accessibilityLabel, onPress }: FloatingButtonProps) {
  const styles = useStyles();

  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.button}
    >
      <ToastAnchor />
      <Icon name="add" size={30} color="onBrand" />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  button: {
    position: 'absolute',
    end: spacing.gutter,
    bottom: spacing.gutter,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.brand,
    boxShadow: shadows.floating,
  },
}));
