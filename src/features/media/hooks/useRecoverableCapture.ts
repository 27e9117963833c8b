import { NavigationContainerRefContext, useRoute } from '@react-navigation/native';
import { use, useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { ignoreError } from '@/shared/async';
import type { LocalFile } from '@/shared/services';
import { deviceStorage, useMemberKeyPrefix } from '@/shared/session';

import { CHECKPOINT_FORMAT, getCheckpointKey, useRecoveredCapture } from '../captureCheckpoint';

export type RecoverableForm<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'getValues' | 'reset'
>;

type GetPhoto = () => Promise<LocalFile | null>;

/**
 * Returns a function that runs `getPhoto` under a checkpoint. If the app is destroyed meanwhile,
 * this screen is reopened, `form` gets its values back, and `onPhoto` gets the photo.
 */
export function useRecoverableCapture<Values extends FieldValues>(
  onPhoto: (photo: LocalFile) => void,
  form?: RecoverableForm<Values>,
): (getPhoto: GetPhoto) => Promise<LocalFile | null> {
  const navigation = use(NavigationContainerRefContext);
  const routeKey = useRoute().key;
  const key = getCheckpointKey(useMemberKeyPrefix());
  const capture = useRecoveredCapture((state) => state.capture);

  useEffect(() => {
    if (capture?.routeKey !== routeKey) return;
    useRecoveredCapture.setState({ capture: null });
    form?.reset(capture.formValues as Values, { keepDefaultValues: true });
    if (capture.photo) onPhoto(capture.photo);
  }, [capture, form, onPhoto, routeKey]);

  async function saveCheckpoint() {
    const navigationState = navigation?.getRootState();
    if (!navigationState) return;
    const formValues = form?.getValues();
    const checkpoint = { savedAtMs: Date.now(), navigationState, routeKey, formValues };
    await deviceStorage.write(CHECKPOINT_FORMAT, [[key, checkpoint]]);
  }

  return async (getPhoto) => {
    await saveCheckpoint().catch(ignoreError);
    return getPhoto().finally(() => deviceStorage.remove([key]).catch(ignoreError));
  };
}
