import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '@/shared/theme';

import { SurfaceContext } from './SurfaceContext';
import { ToastSlot } from '../feedback/ToastSlot';

/** The pinned actions of a stack screen. Covers the bottom safe area and follows the keyboard. */
export function ScreenFooter({ children, onLayout }: Pick<ViewProps, 'children' | 'onLayout'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <ToastSlot>
        <View
          onLayout={onLayout}
          style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}
        >
          <SurfaceContext value="card">{children}</SurfaceContext>
        </View>
      </ToastSlot>
    </KeyboardStickyView>
  );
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
