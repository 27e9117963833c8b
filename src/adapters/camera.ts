import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import { PermissionDeniedError, type Camera, type LocalFile } from '@/shared/services';

/** In pixels. The server keeps no more than this. */
const MAX_IMAGE_SIDE = 2400;
const JPEG_QUALITY = 0.85;

/** Converts to JPEG, since the picker can return HEIC. */
async function preparePhoto({ assets }: ImagePickerResult): Promise<LocalFile | null> {
  const asset = assets?.[0];
  if (!asset) return null;

  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_IMAGE_SIDE) {
    context.resize({ [asset.width > asset.height ? 'width' : 'height']: MAX_IMAGE_SIDE });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri, mimeType: 'image/jpeg' };
}

export const camera: Camera = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw new PermissionDeniedError('camera');
    const result = await launchCameraAsync({ mediaTypes: 'images' }).catch(
      (error: { code?: string }) => {
        // Before Android 10, the launch also requests the storage permission.
        if (error.code === 'ERR_USER_REJECTED_PERMISSIONS')
          throw new PermissionDeniedError('camera');
        throw error;
      },
    );
    return preparePhoto(result);
  },

  async pickPhoto() {
    return preparePhoto(await launchImageLibraryAsync({ mediaTypes: 'images' }));
  },

  async getPendingPhoto() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? preparePhoto(result) : null;
  },
};
