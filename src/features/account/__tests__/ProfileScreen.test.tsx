import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildCustomerWrite,
  flushUpdates,
  pressButton,
  renderScreen,
  respondWithError,
} from '@/shared/testing';

import { ProfileScreen } from '../screens/ProfileScreen';

const AT = '2027-01-05T10:00:00Z';
const EMAIL = {
  id: 'email-1',
  provider: 'email',
  contact: 'rami@example.com',
  canRemoveOthers: true,
};
const PHONE = {
  id: 'phone-1',
  provider: 'phone',
  contact: '+972523456789',
  canRemoveOthers: false,
};
const SESSIONS = [
  { id: 'session-1', isCurrent: true, deviceName: 'Pixel 9', createdAt: AT, lastUsedAt: AT },
  { id: 'session-2', isCurrent: false, deviceName: 'iPhone', createdAt: AT, lastUsedAt: AT },
];

function renderProfile(contacts, options = {}) {
  return renderScreen(ProfileScreen, {
    ...options,
    routes: {
      'GET /me/contacts': { items: contacts },
      'GET /sessions': { items: SESSIONS },
      'POST /auth/code': () => undefined,
      'POST /me/contacts/phone-1/remove': () => undefined,
      'DELETE /sessions/session-2': () => undefined,
      'POST /me/leave': () => undefined,
      'POST /customers': respondWithError(503, 'service_unavailable'),
    },
  });
}

test('the only way to sign in cannot be removed', async () => {
  await renderProfile([EMAIL]);

  expect(await screen.findByText('Email')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Remove/ })).not.toBeOnTheScreen();
});

test('a lost number is removed with a code to an older address', async () => {
  const { server } = await renderProfile([EMAIL, PHONE]);
  await pressButton(/^Remove .*972/);
  await pressButton(/^.?rami@/);

  fireEvent.changeText(await screen.findByTestId('otp_input_0'), '048213');
  await flushUpdates();

  expect(server.getRequests('POST /me/contacts/phone-1/remove')).toMatchObject([
    { body: { contact: EMAIL.contact, code: '048213' } },
  ]);
});

test('another phone is signed out', async () => {
  const { server } = await renderProfile([EMAIL]);

  await pressButton(/^Sign out .*iPhone/);

  expect(server.getRequests('DELETE /sessions/session-2')).toHaveLength(1);
});

test('a recorder leaves the business', async () => {
  const { getProfile } = await renderProfile([EMAIL], { role: 'recorder' });

  await pressButton(/^Leave/);
  await flushUpdates();

  expect(getProfile().member).toBeNull();
});

test('a recorder with an unsent write cannot leave', async () => {
  const { server, services } = await renderProfile([EMAIL], {
    role: 'recorder',
    writes: [buildCustomerWrite()],
  });

  await pressButton(/^Leave/);

  expect(services.dialogs.alert).toHaveBeenCalled();
  expect(server.getRequests('POST /me/leave')).toEqual([]);
});
