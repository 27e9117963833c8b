import { authenticateAsync } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceLock } from '@/shared/services';

const NO_PASSCODE_ERROR = Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled';

export const deviceLock: DeviceLock = {
  async authenticate(promptMessage) {
    const result = await authenticateAsync({ promptMessage }).catch(() => null);
    if (result?.success) return 'authenticated';
    return result?.error === NO_PASSCODE_ERROR ? 'unavailable' : 'refused';
  },

  // Android takes its preview before the app can draw a cover. On iOS the cover is in time.
  async setPreviewHidden(isHidden) {
    if (Platform.OS !== 'android') return;
    // The library skips a repeated request, although a recreated activity has lost the flag.
    await allowScreenCaptureAsync();
    if (isHidden) await preventScreenCaptureAsync();
  },
};
