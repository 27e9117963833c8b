import { GoogleSignin, type User } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { googleSignIn } from '../googleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const sdk = jest.mocked(GoogleSignin);

function mockSheetResult(idToken: string | null) {
  sdk.signIn.mockResolvedValue({
    type: 'success',
    data: { idToken, user: { name: 'Nadia' } } as User,
  });
}

function setClientIds(clientId: string) {
  process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = clientId;
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = clientId;
}

beforeEach(() => {
  jest.clearAllMocks();
  setClientIds('client-id');
  sdk.hasPlayServices.mockResolvedValue(true);
});

test('is available in a build with client ids', async () => {
  expect(await googleSignIn.isAvailable()).toBe(true);
});

test('is unavailable in a build without client ids', async () => {
  setClientIds('');

  expect(await googleSignIn.isAvailable()).toBe(false);
});

test('needs Google Play services only on Android', async () => {
  sdk.hasPlayServices.mockRejectedValue({ code: 'PLAY_SERVICES_NOT_AVAILABLE' });

  expect(await googleSignIn.isAvailable()).toBe(Platform.OS === 'ios');
});

test('returns the token and the name', async () => {
  mockSheetResult('jwt');

  expect(await googleSignIn.requestCredential()).toEqual({ identityToken: 'jwt', name: 'Nadia' });
});

test('forgets the last account, so that the user can choose one', async () => {
  mockSheetResult('jwt');

  await googleSignIn.requestCredential();

  expect(sdk.signOut).toHaveBeenCalled();
});

test('returns null when the sheet is closed', async () => {
  sdk.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await googleSignIn.requestCredential()).toBeNull();
});

test('rejects a result without a token', async () => {
  mockSheetResult(null);

  await expect(googleSignIn.requestCredential()).rejects.toThrow('no idToken');
});
