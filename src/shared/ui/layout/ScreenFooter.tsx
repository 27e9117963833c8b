import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '@/shared/theme';

import { SurfaceContext } from './SurfaceContext';
import { ToastSlot } from '../feedback/ToastSlot';

interface ScreenFooterProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  /** Pass false on a screen with no text field, which then mounts no animated view. */
  followsKeyboard?: boolean;
}

/** The pinned actions of a stack screen. Covers the bottom safe area. */
export function ScreenFooter({ children, onLayout, followsKeyboard = true }: ScreenFooterProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const footer = (
    <ToastSlot>
      <View
        onLayout={onLayout}
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        <SurfaceContext value="card">{children}</SurfaceContext>
      </View>
    </ToastSlot>
  );

  if (!followsKeyboard) return <View>{footer}</View>;
  return <KeyboardStickyView offset={{ opened: insets.bottom }}>{footer}</KeyboardStickyView>;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    backgroundColor: colors.card,
    boxShadow: shadows.bar,
  },
}));
