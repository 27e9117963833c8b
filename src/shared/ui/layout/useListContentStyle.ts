import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/shared/theme';

/**
 * Returns the `contentContainerStyle` of a screen's list: the gutter, and enough bottom padding to
 * clear the raised tab button on a tab screen, or the safe area on any other.
 */
export function useListContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isTabScreen ? sizes.tabBarClearance : insets.bottom + spacing.lg;

  return useMemo(
    () => ({
      flexGrow: 1,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.xxs,
      paddingBottom,
    }),
    [paddingBottom],
  );
}
