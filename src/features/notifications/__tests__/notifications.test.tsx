import { act, screen, waitFor } from '@testing-library/react-native';

import { addDays, getToday } from '@/shared/lib/dates';
import { usePreferences } from '@/shared/preferences';
import type { Push } from '@/shared/services';
import {
  buildChequeRow,
  createTestPush,
  flushUpdates,
  pressButton,
  renderScreen,
  respondWithError,
  type RenderOptions,
} from '@/shared/testing';

import {
  ChequeNotifications,
  NotificationBanner,
  NotificationSettingsRow,
  useNotificationCleanup,
} from '..';

const CHEQUE = buildChequeRow({ dueDate: addDays(getToday('Asia/Jerusalem'), 9) });
const GATEWAY_OPTIONS = {
  routes: { 'GET /capabilities': { services: ['push'] }, 'PUT /devices': () => undefined },
};

function MemberScreen() {
  return (
    <>
      <ChequeNotifications />
      <NotificationBanner />
    </>
  );
}

function RootScreen() {
  useNotificationCleanup();
  return null;
}

async function renderNotifications(overrides: Partial<Push> = {}, options: RenderOptions = {}) {
  const push = createTestPush(overrides);
  const result = await renderScreen(MemberScreen, {
    cheques: [CHEQUE],
    services: { push },
    ...options,
  });
  await flushUpdates();
  return { ...result, push };
}

beforeEach(() => usePreferences.setState({ isNotificationOfferDismissed: false }));

describe('with a gateway', () => {
  test('the device is registered with its language', async () => {
    const { server } = await renderNotifications({}, { ...GATEWAY_OPTIONS, language: 'ar' });

    await waitFor(() =>
      expect(server.getRequests('PUT /devices')).toMatchObject([
        { body: { token: 'device-token', platform: 'ios', language: 'ar' } },
      ]),
    );
  });

  test('no local notification is scheduled', async () => {
    const { push } = await renderNotifications({}, GATEWAY_OPTIONS);

    expect(push.scheduleNotification).not.toHaveBeenCalled();
  });

  test('a failed registration is reported', async () => {
    await renderNotifications(
      { register: () => Promise.reject(new Error('no token')) },
      GATEWAY_OPTIONS,
    );

    expect(await screen.findByText(/could not be set up/)).toBeOnTheScreen();
  });

  test('a device without the permission is not registered', async () => {
    const { push } = await renderNotifications(
      { getPermission: async () => 'denied' },
      GATEWAY_OPTIONS,
    );

    expect(push.register).not.toHaveBeenCalled();
  });
});

describe('without a gateway', () => {
  test('the device is not registered', async () => {
    const { push } = await renderNotifications();

    expect(push.register).not.toHaveBeenCalled();
  });

  test('granting the permission from the banner schedules the pending cheques', async () => {
    const { push } = await renderNotifications({ getPermission: async () => 'requestable' });

    await pressButton('Turn on notifications');

    await waitFor(() =>
      expect(push.scheduleNotification).toHaveBeenCalledWith(
        expect.objectContaining({ chequeId: CHEQUE.id }),
      ),
    );
  });
});

test('nothing is scheduled until the server has said whether it has a gateway', async () => {
  const { push } = await renderNotifications({}, { isOffline: true });

  expect(push.scheduleNotification).not.toHaveBeenCalled();
});

test.each(['requestable', 'denied'] as const)(
  'the banner of a %s permission can be dismissed',
  async (permission) => {
    await renderNotifications({ getPermission: async () => permission });

    await pressButton('Dismiss');

    expect(screen.queryByText(/notification/i)).not.toBeOnTheScreen();
  },
);

test('the row in Settings asks for the permission', async () => {
  const push = createTestPush({ getPermission: async () => 'requestable' });
  await renderScreen(NotificationSettingsRow, { services: { push } });

  await pressButton(/Notifications/);

  expect(await screen.findByText('On')).toBeOnTheScreen();
});

test("the banner of a denied permission opens the system's settings", async () => {
  const { services } = await renderNotifications({ getPermission: async () => 'denied' });

  await pressButton('Open settings');

  expect(services.links.openSettings).toHaveBeenCalled();
});

test('a tap on a notification opens its cheque', async () => {
  const { push, getCurrentRoute } = await renderNotifications();

  act(() => jest.mocked(push.onOpen).mock.lastCall?.[0](CHEQUE.id));

  expect(getCurrentRoute()).toEqual({ name: 'ChequeDetail', params: { chequeId: CHEQUE.id } });
});

test('the tap that launched the app opens its cheque', async () => {
  const { getCurrentRoute } = await renderNotifications({
    onOpen(listener) {
      listener(CHEQUE.id);
      return jest.fn();
    },
  });

  expect(getCurrentRoute()).toEqual({ name: 'ChequeDetail', params: { chequeId: CHEQUE.id } });
});

test('the end of the session clears the notifications', async () => {
  const { server, services, syncNow } = await renderScreen(RootScreen, { needsMember: false });
  server.routes['GET /ledger'] = respondWithError(401, 'unauthenticated');

  await syncNow();

  await waitFor(() => expect(services.push.clearNotifications).toHaveBeenCalledTimes(1));
});
