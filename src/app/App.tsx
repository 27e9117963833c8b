import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { restorePreferences } from '@/shared/preferences';
import { ServicesContext, type Services } from '@/shared/services';
import { prepareSession, SessionProvider } from '@/shared/session';
import { ThemeProvider, useAppFonts, WindowInsetProvider } from '@/shared/theme';

import { ErrorBoundary } from './ErrorBoundary';
import { AppNavigation } from './navigation/AppNavigation';
import { preloadLedger } from './preloadLedger';

/** The splash screen stays until the fonts and the stored data are loaded, with no network. */
export function App({ services }: { services: Services }) {
  const [arePreferencesReady, setArePreferencesReady] = useState(false);

  // Reading the replica takes longest, so it starts first and the rest runs meanwhile.
  useEffect(() => prepareSession(services), [services]);
  useEffect(preloadLedger, []);
  useEffect(() => {
    void restorePreferences().then(() => setArePreferencesReady(true));
  }, []);
  const areFontsReady = useAppFonts();

  if (!arePreferencesReady) return null;
  return (
    <ServicesContext value={services}>
      <ThemeProvider>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <WindowInsetProvider>
              <KeyboardProvider>
                <ErrorBoundary onError={services.reportError}>
                  <SessionProvider>{areFontsReady && <AppNavigation />}</SessionProvider>
                </ErrorBoundary>
              </KeyboardProvider>
            </WindowInsetProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeProvider>
    </ServicesContext>
  );
}
