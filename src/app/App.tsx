import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { restorePreferences } from '@/shared/preferences';
import { ServicesContext, type Services } from '@/shared/services';
import { SessionProvider } from '@/shared/session';
import { ThemeProvider, useAppFonts, WindowInsetProvider } from '@/shared/theme';

import { ErrorBoundary } from './ErrorBoundary';
import { AppNavigation } from './navigation/AppNavigation';

/** The splash screen stays until the fonts and the stored data are loaded, with no network. */
export function App({ services }: { services: Services }) {
  const areFontsReady = useAppFonts();
  const [arePreferencesReady, setArePreferencesReady] = useState(false);

  useEffect(() => {
    void restorePreferences().then(() => setArePreferencesReady(true));
  }, []);

  return (
    <ServicesContext value={services}>
      <ThemeProvider>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <WindowInsetProvider>
              <KeyboardProvider>
                <ErrorBoundary onError={services.reportError}>
                  <SessionProvider>
                    {areFontsReady && arePreferencesReady && <AppNavigation />}
                  </SessionProvider>
                </ErrorBoundary>
              </KeyboardProvider>
            </WindowInsetProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeProvider>
    </ServicesContext>
  );
}
