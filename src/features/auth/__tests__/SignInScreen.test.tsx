import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { usePreferences } from '@/shared/preferences';
import {
  flushUpdates,
  pressButton,
  renderScreen,
  respondWithError,
  type RenderOptions,
} from '@/shared/testing';

import { SignInScreen } from '../screens/SignInScreen';

const ALL_METHODS = ['email_sign_in', 'phone_sign_in', 'apple_sign_in', 'google_sign_in'];
const CREDENTIAL = { identityToken: 'jwt', authorizationCode: 'code', nonce: 'n', name: null };

function createSheet(requestCredential = jest.fn().mockResolvedValue(CREDENTIAL)) {
  return { isAvailable: async () => true, requestCredential };
}

function renderSignIn(options: RenderOptions = {}) {
  return renderScreen(SignInScreen, {
    isSignedOut: true,
    ...options,
    services: { appleSignIn: createSheet(), googleSignIn: createSheet(), ...options.services },
    routes: { 'GET /capabilities': { services: ALL_METHODS }, ...options.routes },
  });
}

function listMethods(): string[] {
  return screen
    .getAllByText(/^Continue with/)
    .map((label) => label.props.children.replace('Continue with ', ''));
}

test('offers every method that the server and the device support', async () => {
  await renderSignIn();

  await screen.findByText('Continue with Apple');
  expect(listMethods()).toEqual(['WhatsApp', 'Apple', 'Google', 'email']);
});

test('omits the methods that the server has not configured', async () => {
  await renderSignIn({
    routes: { 'GET /capabilities': { services: ['email_sign_in', 'google_sign_in'] } },
  });

  await screen.findByText('Continue with Google');
  expect(listMethods()).toEqual(['Google', 'email']);
});

test('omits a provider that the device lacks', async () => {
  await renderSignIn({
    services: { appleSignIn: { ...createSheet(), isAvailable: async () => false } },
  });

  await screen.findByText('Continue with Google');
  expect(listMethods()).toEqual(['WhatsApp', 'Google', 'email']);
});

test('loads the other methods on Retry after an offline start', async () => {
  const { server } = await renderSignIn({ isOffline: true });
  await screen.findByText(/No connection/);
  server.isOffline = false;

  await pressButton('Retry');

  expect(await screen.findByText('Continue with WhatsApp')).toBeOnTheScreen();
});

test.each([
  ['WhatsApp', 'phone'],
  ['email', 'email'],
])('asks for the contact of %s', async (method, channel) => {
  const { getCurrentRoute } = await renderSignIn();

  fireEvent.press(await screen.findByText(`Continue with ${method}`));

  expect(getCurrentRoute()).toEqual({ name: 'ContactEntry', params: { channel } });
});

test.each([
  ['Apple', 'POST /auth/apple'],
  ['Google', 'POST /auth/google'],
])('signs in with the credential of the %s sheet', async (provider, route) => {
  const { server } = await renderSignIn({
    routes: { [route]: ({ body }) => ({ token: `session-of-${body.identityToken}` }) },
  });

  fireEvent.press(await screen.findByText(`Continue with ${provider}`));

  await flushUpdates();
  expect(server.getRequests('GET /me')[0]?.token).toBe('session-of-jwt');
});

test('shows no error when the sheet is closed', async () => {
  await renderSignIn({ services: { appleSignIn: createSheet(jest.fn().mockResolvedValue(null)) } });

  fireEvent.press(await screen.findByText('Continue with Apple'));

  await flushUpdates();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('names the provider whose token was refused', async () => {
  await renderSignIn({ routes: { 'POST /auth/google': respondWithError(401, 'unauthenticated') } });

  fireEvent.press(await screen.findByText('Continue with Google'));

  expect(await screen.findByText(/Could not sign in with Google/)).toBeOnTheScreen();
});

test('says that the session has ended when the server refused it', async () => {
  const { server, syncNow } = await renderSignIn({
    routes: { 'POST /auth/apple': { token: 'token' } },
  });
  fireEvent.press(await screen.findByText('Continue with Apple'));
  await flushUpdates();
  server.routes['GET /ledger'] = respondWithError(401, 'unauthenticated');

  await syncNow();

  expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
});

test('stores the chosen language', async () => {
  await renderSignIn();

  fireEvent.press(screen.getByRole('radio', { name: 'العربية' }));

  expect(usePreferences.getState().language).toBe('ar');
});

test('opens the privacy page in the language of the app', async () => {
  const { services } = await renderSignIn({ language: 'he' });

  fireEvent.press(screen.getByRole('link', { name: 'פרטיות' }));

  expect(services.links.openUrl).toHaveBeenCalledWith(`${services.apiUrl}/privacy?language=he`);
});

test('renders the accessory of the entry point', async () => {
  await renderSignIn({ services: { SignInAccessory: () => <Text>Accessory</Text> } });

  expect(screen.getByText('Accessory')).toBeOnTheScreen();
});
