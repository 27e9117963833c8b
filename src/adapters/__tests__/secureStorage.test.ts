import { setItemAsync } from 'expo-secure-store';

import { secureStorage } from '../secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('a secret is readable while the phone is locked, and on this device only', async () => {
  await secureStorage.setItem('sessionToken', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('sessionToken', 'secret', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

test('a keychain failure reaches the caller', async () => {
  jest.mocked(setItemAsync).mockRejectedValueOnce(new Error('keychain locked'));

  await expect(secureStorage.setItem('sessionToken', 'secret')).rejects.toThrow('keychain locked');
});
