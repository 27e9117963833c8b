import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import type { Services } from '@/shared/services';

import { flushUpdates, pressButton } from './interactions';
import { listStoredKeys } from './listStoredKeys';

/** Opens the photo menu with the button `name`, and takes a photo with the fake camera. */
export async function takePhoto({ camera }: Services, name = /^Attach a photo/): Promise<void> {
  await pressButton(name);
  await pressButton(/Take a photo/);
  await waitFor(() => expect(camera.takePhoto).toHaveBeenCalled());
  await flushUpdates();
}

/** Returns the stored contents of the photos that wait to be uploaded. */
export async function readPendingPhotos(): Promise<unknown[]> {
  await flushUpdates();
  const keys = await listStoredKeys('uploads');
  return (await AsyncStorage.multiGet(keys)).map(([, text]) => JSON.parse(text ?? '').data.content);
}
