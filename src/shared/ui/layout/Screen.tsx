import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/shared/theme';

import { ScreenBackground } from './ScreenBackground';

/**
 * The page background and the top safe area. The inset comes from SafeAreaInsetsContext, so a
 * banner above the navigator can consume it.
 */
export function Screen({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScreenBackground />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
