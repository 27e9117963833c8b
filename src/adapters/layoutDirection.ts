import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LayoutDirection } from '@/shared/services';

const REQUESTED_DIRECTION_KEY = 'requestedLayoutDirection';

/** React Native reads the layout direction at start-up, so a change needs a reload. */
export async function setLayoutDirection(direction: LayoutDirection): Promise<void> {
  const isRightToLeft = direction === 'rtl';
  I18nManager.allowRTL(isRightToLeft);
  I18nManager.forceRTL(isRightToLeft);

  if (I18nManager.isRTL === isRightToLeft) {
    await AsyncStorage.removeItem(REQUESTED_DIRECTION_KEY);
    return;
  }
  // If one reload did not apply the direction, reloading again would loop.
  if ((await AsyncStorage.getItem(REQUESTED_DIRECTION_KEY)) !== direction) {
    await AsyncStorage.setItem(REQUESTED_DIRECTION_KEY, direction);
    await reloadAppAsync();
  }
}
