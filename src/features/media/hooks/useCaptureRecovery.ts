import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { ignoreError } from '@/shared/async';
import { useServices } from '@/shared/services';
import { deviceStorage, useMemberKeyPrefix } from '@/shared/session';

import { CHECKPOINT_FORMAT, getCheckpointKey, useRecoveredCapture } from '../captureCheckpoint';

/** After this long, the user has probably entered the form's values again or given them up. */
const MAX_CHECKPOINT_AGE_MS = 15 * 60_000;

/** Reopens the screen that was waiting for a photo when the system destroyed the app. */
export function useCaptureRecovery(): void {
  const { camera } = useServices();
  const navigation = use(NavigationContainerRefContext);
  const key = getCheckpointKey(useMemberKeyPrefix());

  useEffect(() => {
    async function recoverCapture() {
      const [checkpoint] = await deviceStorage.read(CHECKPOINT_FORMAT, [key]);
      if (!checkpoint) return;
      await deviceStorage.remove([key]);
      if (Date.now() - checkpoint.savedAtMs > MAX_CHECKPOINT_AGE_MS) return;

      const photo = await camera.getPendingPhoto().catch(() => null);
      useRecoveredCapture.setState({ capture: { ...checkpoint, photo } });
      navigation?.resetRoot(checkpoint.navigationState);
    }
    recoverCapture().catch(ignoreError);
  }, [camera, key, navigation]);
}
