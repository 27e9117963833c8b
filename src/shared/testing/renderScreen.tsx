import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { useEffect, type ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n, type Language } from '@/shared/i18n';
import { ServicesContext } from '@/shared/services';
import { SessionProvider, useSession } from '@/shared/session';
import type { Session } from '@/shared/session/session';
import { useSessionContext } from '@/shared/session/SessionContext';
import { ThemeProvider } from '@/shared/theme';

import { flushUpdates } from './interactions';
import { prepareDevice, type DeviceOptions } from './prepareDevice';

const Stack = createNativeStackNavigator();

// TanStack Query notifies from a timer, which can fire between two of a test's own `act` scopes.
notifyManager.setNotifyFunction(act);

export interface RenderOptions extends DeviceOptions {
  params?: object;
  language?: Language;
  /** Pass false to keep the screen mounted after the membership or the session ends. */
  needsMember?: boolean;
}

interface RouteTarget {
  name: string;
  params?: object;
}

function EmptyScreen(): null {
  return null;
}

/**
 * Renders `Screen` inside the real providers, as the route `Tested` above an empty route
 * `Previous`. A navigation to any other route is recorded and leaves the screen mounted.
 */
// eslint-disable-next-line @typescript-eslint/no-explicit-any -- every screen has its own route props
export async function renderScreen(Screen: ComponentType<any>, options: RenderOptions = {}) {
  const { server, services } = await prepareDevice(options);
  await i18n.changeLanguage(options.language ?? 'en');
  const navigationRef = createNavigationContainerRef();
  const routes = [{ name: 'Previous' }, { name: 'Tested', params: options.params }];
  const { needsMember = !options.isSignedOut && options.profile?.member !== null } = options;
  const onSession = jest.fn<void, [Session]>();
  const onUnhandledAction = jest.fn();

  function TestNavigator() {
    const session = useSessionContext();
    const { profile } = useSession();
    useEffect(() => onSession(session), [session]);

    // As in the app, a member's screen unmounts when the membership or the session ends.
    if (needsMember && !profile?.member) return null;
    return (
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes }}
        onUnhandledAction={onUnhandledAction}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Previous" component={EmptyScreen} />
          <Stack.Screen name="Tested" component={Screen} />
        </Stack.Navigator>
      </NavigationContainer>
    );
  }

  render(
    <ServicesContext value={services}>
      <ThemeProvider>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <SessionProvider>
              <TestNavigator />
            </SessionProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeProvider>
    </ServicesContext>,
  );
  // The first restores the session; the second answers the screen's own requests.
  await flushUpdates();
  await flushUpdates();

  const getSessionState = () => onSession.mock.lastCall?.[0].state.getState();
  return {
    server,
    services,
    getProfile: () => getSessionState()?.profile,
    /** Returns every write in the outbox, whatever its status, oldest first. */
    getWrites: () => getSessionState()?.ledger?.state.getState().outbox ?? [],
    startSync: () => void getSessionState()?.ledger?.syncNow(),
    syncNow: () => act(async () => getSessionState()?.ledger?.syncNow()),
    /** Returns `Previous` once the screen has closed, or else the last route that it opened. */
    getCurrentRoute(): RouteTarget {
      const route = navigationRef.getCurrentRoute();
      const openedRoute = route?.name === 'Tested' && onUnhandledAction.mock.lastCall?.[0].payload;
      const { name, params } = openedRoute || route;
      return { name, params };
    },
  };
}
