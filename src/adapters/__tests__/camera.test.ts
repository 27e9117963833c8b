import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { PermissionDeniedError } from '@/shared/services';

import { camera } from '../camera';

const mockResize = jest.fn();

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({
        saveAsync: async ({ format }: { format: string }) => ({ uri: `file:///photo.${format}` }),
      }),
    }),
  },
}));

function mockPermission(granted: boolean) {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
}

function mockGalleryPhoto(width: number, height: number) {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///photo.heic', width, height }] });
}

beforeEach(() => mockResize.mockClear());

test('a HEIC photo becomes JPEG', async () => {
  mockGalleryPhoto(800, 600);

  expect(await camera.pickPhoto()).toEqual({ uri: 'file:///photo.jpeg', mimeType: 'image/jpeg' });
});

test.each([
  [4032, 3024, [[{ width: 2400 }]]],
  [3024, 4032, [[{ height: 2400 }]]],
  [800, 600, []],
])(
  'the longer side of %d by %d is limited to 2400 pixels',
  async (width, height, expectedCalls) => {
    mockGalleryPhoto(width, height);

    await camera.pickPhoto();

    expect(mockResize.mock.calls).toEqual(expectedCalls);
  },
);

test('a denied permission rejects with PermissionDeniedError', async () => {
  mockPermission(false);

  await expect(camera.takePhoto()).rejects.toThrow(PermissionDeniedError);
});

test('a denied storage permission rejects with PermissionDeniedError', async () => {
  mockPermission(true);
  jest.mocked(launchCameraAsync).mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  await expect(camera.takePhoto()).rejects.toThrow(PermissionDeniedError);
});

test('cancelling resolves to null', async () => {
  mockPermission(true);
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await camera.takePhoto()).toBeNull();
});

test('an error of the camera is passed on', async () => {
  mockPermission(true);
  jest.mocked(launchCameraAsync).mockRejectedValue(new Error('No camera'));

  await expect(camera.takePhoto()).rejects.toThrow('No camera');
});

test('a photo that was taken while the app was destroyed is prepared too', async () => {
  const asset = { uri: 'file:///photo.heic', width: 800, height: 600 };
  jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await camera.getPendingPhoto()).toMatchObject({ uri: 'file:///photo.jpeg' });
});
