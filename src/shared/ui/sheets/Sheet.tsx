import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { createStyles, spacing, useWindowTopInset } from '@/shared/theme';

import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { useSheetMotion } from './useSheetMotion';
import { Pressable } from '../controls/Pressable';
import { ToastAnchor } from '../feedback/ToastAnchor';
import { SurfaceContext } from '../layout/SurfaceContext';
import { useIsShortWindow } from '../layout/useIsShortWindow';

export interface SheetProps extends SheetHeaderProps, PropsWithChildren {
  footer?: ReactNode;
  /**
   * `content` pads and scrolls the children. `list` and `fullHeightList` do neither, for children
   * that include their own list.
   */
  layout?: 'content' | 'list' | 'fullHeightList';
}

/** A bottom panel over a scrim. It fills a `transparentModal` route or a ModalSheet. */
export function Sheet({ footer, layout = 'content', children, ...headerProps }: SheetProps) {
  const styles = useStyles();
  const gap = useIsShortWindow() ? spacing.xs : spacing.sm;
  const { dragGesture, panelStyle } = useSheetMotion(headerProps.onClose);
  const topInset = useWindowTopInset();

  return (
    <GestureHandlerRootView style={[styles.root, { paddingTop: topInset + gap }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => headerProps.onClose()}
        style={styles.scrim}
      />
      <Animated.View
        accessibilityViewIsModal
        onAccessibilityEscape={headerProps.onClose}
        style={[styles.panel, layout === 'fullHeightList' && styles.fullHeight, panelStyle]}
      >
        <ToastAnchor />
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <SheetHeader {...headerProps} />
          </View>
        </GestureDetector>
        <SurfaceContext value="card">
          {layout === 'content' ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { gap }]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </SurfaceContext>
      </Animated.View>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  root: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  fullHeight: { flex: 1 },
  content: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm,
  },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
}));
