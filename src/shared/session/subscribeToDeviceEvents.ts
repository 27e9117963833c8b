import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Session } from './session';

const PROFILE_REFRESH_INTERVAL_MS = 60_000;

export function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** Syncs when the app returns to the foreground or the network changes. Returns the unsubscriber. */
export function subscribeToDeviceEvents(session: Session): () => void {
  function syncSession(): void {
    void session.refreshInBackground();
    void session.syncNow();
  }

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') syncSession();
  });

  // Only a response from the API counts as being online, so NetInfo's own probe is turned off.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let lastNetwork: string | undefined;
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type}:${isConnected}`;
    if (lastNetwork !== undefined && network !== lastNetwork) syncSession();
    lastNetwork = network;
  });

  const refreshInterval = setInterval(() => {
    if (isForeground()) void session.refreshInBackground();
  }, PROFILE_REFRESH_INTERVAL_MS);

  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    clearInterval(refreshInterval);
  };
}
