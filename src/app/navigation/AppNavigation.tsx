import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';

import { useTheme } from '@/shared/theme';

import { FeedbackProvider } from '../FeedbackProvider';
import { useApplyAppearance } from '../useApplyAppearance';
import { useApplyLanguage } from '../useApplyLanguage';
import { RootNavigator } from './RootNavigator';

export function AppNavigation() {
  const { colors, isDark, isRtl } = useTheme();
  // Every form sits above the stack's first screen, so a reload on that screen loses no input.
  const [isOnFirstScreen, setIsOnFirstScreen] = useState(true);
  const isLanguageApplied = useApplyLanguage(isOnFirstScreen);
  useApplyAppearance();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page },
    }),
    [colors, isDark],
  );

  useEffect(() => {
    if (isLanguageApplied) hideSplashScreen();
  }, [isLanguageApplied]);

  if (!isLanguageApplied) return null;
  return (
    <NavigationContainer
      theme={navigationTheme}
      direction={isRtl ? 'rtl' : 'ltr'}
      onStateChange={(state) => setIsOnFirstScreen(!state?.index)}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <FeedbackProvider>
        <RootNavigator />
      </FeedbackProvider>
    </NavigationContainer>
  );
}
