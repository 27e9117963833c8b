import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { i18n } from '@/shared/i18n';
import { useServices } from '@/shared/services';

/** Long enough to send a reminder in WhatsApp or to take a photo without unlocking again. */
export const LOCK_TIMEOUT_MS = 60_000;

interface LockState {
  isLocked: boolean;
  /** Also true while the app is not active, as in the app switcher. */
  isCovered: boolean;
  requestUnlock(): void;
}

export function useLockState(isEnabled: boolean): LockState {
  const { deviceLock } = useServices();
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isActive, setIsActive] = useState(true);
  // iOS mounts the app for a background task, during which it cannot show the prompt.
  const [hasBeenOpened, setHasBeenOpened] = useState(AppState.currentState !== 'background');
  const inactiveSinceMs = useRef<number | null>(null);

  const requestUnlock = useCallback(() => {
    void deviceLock.authenticate(i18n.t('settings:lock.prompt')).then((result) => {
      // Removing the passcode requires authentication, so `unavailable` also unlocks.
      if (result === 'refused') return;
      // The system's prompt makes the app inactive too, and that time must not lock it again.
      inactiveSinceMs.current = null;
      setIsLocked(false);
    });
  }, [deviceLock]);

  useEffect(() => {
    if (isLocked && hasBeenOpened) requestUnlock();
  }, [isLocked, hasBeenOpened, requestUnlock]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      setIsActive(appState === 'active');
      inactiveSinceMs.current ??= Date.now();
      if (appState !== 'active') return;
      setHasBeenOpened(true);
      // The absolute value also catches a clock that was set back.
      const inactiveMs = Math.abs(Date.now() - inactiveSinceMs.current);
      inactiveSinceMs.current = null;
      if (isEnabled && inactiveMs >= LOCK_TIMEOUT_MS) setIsLocked(true);
    });
    return () => subscription.remove();
  }, [isEnabled]);

  return { isLocked, isCovered: isLocked || (isEnabled && !isActive), requestUnlock };
}
