import { act, screen } from '@testing-library/react-native';

import { pressButton, renderScreen } from '@/shared/testing';

import { WhatsAppLinkScreen } from '../screens/WhatsAppLinkScreen';

const LINK = { phoneE164: '+972523456789', linkedAt: '2027-01-01T08:00:00Z' };

function renderLinkScreen(link: typeof LINK | null, isOffline = false) {
  const status = { assistantPhoneE164: '+12025550142', link };
  return renderScreen(WhatsAppLinkScreen, {
    isOffline,
    routes: {
      'GET /whatsapp/link': status,
      'POST /whatsapp/link-code': { code: 'DL-ABCDE-23456', lifetimeSeconds: 600 },
      'DELETE /whatsapp/link': () => {
        status.link = null;
      },
    },
  });
}

afterEach(() => jest.useRealTimers());

test('linking opens the chat with the code ready to send', async () => {
  const { services } = await renderLinkScreen(null);

  await pressButton('Link WhatsApp');

  expect(services.links.openUrl).toHaveBeenCalledWith(
    'https://wa.me/12025550142?text=DL-ABCDE-23456',
  );
});

test('the code is shown, for sending from another phone', async () => {
  await renderLinkScreen(null);

  await pressButton('Link WhatsApp');

  expect(await screen.findByText('DL-ABCDE-23456')).toBeOnTheScreen();
});

test('unlinking offers to link again', async () => {
  await renderLinkScreen(LINK);

  await pressButton('Unlink');

  expect(await screen.findByRole('button', { name: 'Link WhatsApp' })).toBeOnTheScreen();
});

test('offline, the screen says that it needs a connection', async () => {
  await renderLinkScreen(null, true);

  expect(await screen.findByText('Linking WhatsApp needs a connection.')).toBeOnTheScreen();
});

test('a code that does not arrive in time can be replaced', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  await renderLinkScreen(null);
  await pressButton('Link WhatsApp');

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.getByRole('button', { name: 'New code' })).toBeOnTheScreen();
});
