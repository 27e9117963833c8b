import {
  isAvailableAsync,
  signInAsync,
  type AppleAuthenticationCredential,
} from 'expo-apple-authentication';

import { appleSignIn } from '../appleSignIn';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  isAvailableAsync: jest.fn(),
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => 'nonce',
  digestStringAsync: async (algorithm: string, text: string) => `${algorithm}(${text})`,
}));

function mockSheetResult(fields = {}) {
  jest.mocked(signInAsync).mockResolvedValue({
    identityToken: 'jwt',
    authorizationCode: 'code',
    ...fields,
  } as AppleAuthenticationCredential);
}

test.each([
  ['true', true, true],
  ['true', false, false],
  ['', true, false],
])(
  'with the setting %j and device support %s, availability is %s',
  async (setting, isSupported, expected) => {
    process.env.EXPO_PUBLIC_APPLE_SIGN_IN = setting;
    jest.mocked(isAvailableAsync).mockResolvedValue(isSupported);

    expect(await appleSignIn.isAvailable()).toBe(expected);
  },
);

test('returns the token, the code, the nonce and the name', async () => {
  mockSheetResult({ fullName: { givenName: 'Nadia', familyName: null } });

  expect(await appleSignIn.requestCredential()).toEqual({
    identityToken: 'jwt',
    authorizationCode: 'code',
    nonce: 'nonce',
    name: 'Nadia',
  });
});

test('gives Apple only the hash of the nonce', async () => {
  mockSheetResult();

  await appleSignIn.requestCredential();

  expect(signInAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ nonce: 'SHA-256(nonce)' }),
  );
});

test('returns no name for a returning user', async () => {
  mockSheetResult({ fullName: { givenName: null, familyName: null } });

  expect(await appleSignIn.requestCredential()).toMatchObject({ name: null });
});

test('returns null when the sheet is closed', async () => {
  jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  expect(await appleSignIn.requestCredential()).toBeNull();
});

test('rejects with any other failure', async () => {
  jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });

  await expect(appleSignIn.requestCredential()).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
});
