import { create } from 'zustand';

import type { Dialogs } from '@/shared/services';

/** Set by `AppLock`. The system draws toasts and dialogs above its cover. */
export const useIsAppLocked = create<boolean>(() => false);

export function isAppLocked(): boolean {
  return useIsAppLocked.getState();
}

function waitUntilUnlocked(): Promise<void> {
  if (!isAppLocked()) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = useIsAppLocked.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

export function deferUntilUnlocked(dialogs: Dialogs): Dialogs {
  return {
    confirm: (options) => waitUntilUnlocked().then(() => dialogs.confirm(options)),
    alert: (options) => waitUntilUnlocked().then(() => dialogs.alert(options)),
  };
}
