import { authenticateAsync } from 'expo-local-authentication';
import { Platform } from 'react-native';

import { deviceLock } from '../deviceLock';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  preventScreenCapture: () => mockSetSecureFlag(),
  allowScreenCapture: jest.fn(),
}));

const mockSetSecureFlag = jest.fn();

beforeEach(() => mockSetSecureFlag.mockClear());

const isAndroid = Platform.OS === 'android';

test.each([
  [{ success: true }, 'authenticated'],
  [{ success: false, error: 'user_cancel' }, 'refused'],
  [{ success: false, error: 'lockout' }, 'refused'],
  [{ success: false, error: 'not_available' }, 'refused'],
  [{ success: false, error: isAndroid ? 'not_enrolled' : 'passcode_not_set' }, 'unavailable'],
] as const)('the native result %j is %s', async (nativeResult, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue(nativeResult);

  expect(await deviceLock.authenticate('Unlock')).toBe(expected);
});

test('a native error does not unlock', async () => {
  jest.mocked(authenticateAsync).mockRejectedValue(new Error('no activity'));

  expect(await deviceLock.authenticate('Unlock')).toBe('refused');
});

test('only Android blocks screen capture to hide its preview', async () => {
  await deviceLock.setPreviewHidden(true);

  expect(mockSetSecureFlag).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('a recreated activity blocks screen capture again', async () => {
  await deviceLock.setPreviewHidden(true);

  await deviceLock.setPreviewHidden(true);

  expect(mockSetSecureFlag).toHaveBeenCalledTimes(isAndroid ? 2 : 0);
});
