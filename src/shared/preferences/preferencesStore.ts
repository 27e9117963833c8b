import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/shared/i18n';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** Choices that belong to this device, and so outlive a sign-out. */
interface Preferences {
  /** `null` follows the business's language. */
  language: Language | null;
  appearance: Appearance;
  isAppLockEnabled: boolean;
  hasSeenSwipeHint: boolean;
  isNotificationOfferDismissed: boolean;
  /** The customers whose offer to merge into an older one was dismissed. */
  distinctCustomerIds: string[];
  /** The ids of dismissed invitations, and of businesses whose safety card was dismissed. */
  dismissedNoticeIds: string[];
}

const DEFAULT_PREFERENCES: Preferences = {
  language: null,
  appearance: 'system',
  isAppLockEnabled: false,
  hasSeenSwipeHint: false,
  isNotificationOfferDismissed: false,
  distinctCustomerIds: [],
  dismissedNoticeIds: [],
};

export const usePreferences = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Loads the stored preferences. Unreadable storage leaves the defaults in place. */
export async function restorePreferences(): Promise<void> {
  await usePreferences.persist.rehydrate();
}

/** Applies `changes` at once, and resolves when they are stored. */
export async function updatePreferences(changes: Partial<Preferences>): Promise<void> {
  await usePreferences.setState(changes);
}
