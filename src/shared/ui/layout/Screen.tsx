import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '@/shared/theme';

import { ScreenBackground } from './ScreenBackground';
import { useDragHandlers } from './useDragHandlers';
import { notifyControlMovement } from '../feedback/toastAnchors';
import { ToastSlot } from '../feedback/ToastSlot';

/**
 * The page background and the top safe area. The inset comes from SafeAreaInsetsContext, so a
 * banner above the navigator can consume it.
 */
export function Screen({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasRaisedTab = use(BottomTabBarHeightContext) !== undefined;
  const dragHandlers = useDragHandlers(notifyControlMovement);

  return (
    <View {...dragHandlers} style={[styles.screen, { paddingTop: insets.top }]}>
      <ScreenBackground />
      {children}
      <ToastSlot bottomInset={hasRaisedTab ? spacing.lg : insets.bottom + spacing.xs} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
