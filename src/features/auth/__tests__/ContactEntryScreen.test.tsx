import { fireEvent, screen } from '@testing-library/react-native';

import {
  flushUpdates,
  pressButton,
  renderScreen,
  respondWithError,
  type RenderOptions,
} from '@/shared/testing';

import { ContactEntryScreen } from '../screens/ContactEntryScreen';

function renderContactEntry(options: RenderOptions = {}) {
  return renderScreen(ContactEntryScreen, {
    isSignedOut: true,
    params: { channel: 'email' },
    routes: { 'POST /auth/code': () => undefined },
    ...options,
  });
}

async function submitContact(text: string, label = 'Email address') {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await flushUpdates();
}

test('opens the code screen for the normalized address', async () => {
  const { getCurrentRoute } = await renderContactEntry();

  await submitContact('Nadia@Example.com ');

  expect(getCurrentRoute()).toEqual({
    name: 'CodeEntry',
    params: { contact: 'nadia@example.com' },
  });
});

test('requests a WhatsApp code in the language of the app', async () => {
  const { server } = await renderContactEntry({ params: { channel: 'phone' }, language: 'ar' });

  await submitContact('+٩٦٢ ٧٩ ١٢٣ ٤٥٦٧', 'رقم واتساب');

  expect(server.getRequests('POST /auth/code')[0]?.body).toEqual({
    contact: '+962791234567',
    purpose: 'sign_in',
    language: 'ar',
  });
});

test('requests one code on a double tap', async () => {
  const { server } = await renderContactEntry();
  fireEvent.changeText(screen.getByLabelText('Email address'), 'nadia@example.com');
  fireEvent.press(screen.getByText('Send code'));

  await pressButton('Send code');

  expect(server.getRequests('POST /auth/code')).toHaveLength(1);
});

test('explains an incomplete address', async () => {
  await renderContactEntry();

  await submitContact('nadia@');

  expect(screen.getByRole('alert')).toHaveTextContent(/full email address/);
});

test('explains the rate limit', async () => {
  await renderContactEntry({
    routes: { 'POST /auth/code': respondWithError(429, 'rate_limited') },
  });

  await submitContact('nadia@example.com');

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
});

test('retries the typed address after a connection failure', async () => {
  const { server, getCurrentRoute } = await renderContactEntry({ isOffline: true });
  await submitContact('nadia@example.com');
  await screen.findByText(/No connection/);
  server.isOffline = false;

  await pressButton('Retry');

  expect(getCurrentRoute().name).toBe('CodeEntry');
});

test('sends no second code while the first still works', async () => {
  const { server } = await renderContactEntry();
  await submitContact('nadia@example.com');

  await submitContact('nadia@example.com');

  expect(server.getRequests('POST /auth/code')).toHaveLength(1);
});

describe('past the hourly limit', () => {
  const body = { code: 'rate_limited', message: '', retryAfterSeconds: 1500 };
  const routes = { 'POST /auth/code': () => new Response(JSON.stringify(body), { status: 429 }) };

  test('states the length of the wait', async () => {
    await renderContactEntry({ routes });

    await submitContact('nadia@example.com');

    expect(await screen.findByText(/Try again in 25 min/)).toBeOnTheScreen();
  });

  test('the code that was already sent can be entered', async () => {
    const { getCurrentRoute } = await renderContactEntry({ routes });
    await submitContact('nadia@example.com');

    await pressButton('Enter the code I received');

    expect(getCurrentRoute().name).toBe('CodeEntry');
  });
});
