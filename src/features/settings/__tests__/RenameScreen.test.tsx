import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderScreen } from '@/shared/testing';

import { RenameScreen } from '../screens/RenameScreen';

const routes = { 'PATCH /me': {}, 'PATCH /business': {} };

async function saveName(currentName: string, name: string) {
  fireEvent.changeText(screen.getByDisplayValue(currentName), name);
  await pressButton('Save');
}

test.each([
  ['member', 'Rami', 'PATCH /me', { displayName: 'Nur' }],
  ['business', 'Haddad Supplies', 'PATCH /business', { name: 'Nur' }],
])('renames the %s', async (target, currentName, route, expectedBody) => {
  const { server } = await renderScreen(RenameScreen, { params: { target }, routes });

  await saveName(currentName, ' Nur ');

  expect(server.getRequests(route)[0]?.body).toEqual(expectedBody);
});

test.each([
  ['Nur', 'Previous'],
  [' ', 'Tested'],
])('closes only after a valid name, given %j', async (name, expectedRoute) => {
  const { getCurrentRoute } = await renderScreen(RenameScreen, {
    params: { target: 'member' },
    routes,
  });

  await saveName('Rami', name);

  expect(getCurrentRoute().name).toBe(expectedRoute);
});

test('shows a failed save', async () => {
  await renderScreen(RenameScreen, { params: { target: 'member' }, isOffline: true });

  await saveName('Rami', 'Nur');

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
});

test('keeps the typed name after a failed save', async () => {
  await renderScreen(RenameScreen, { params: { target: 'member' }, isOffline: true });

  await saveName('Rami', 'Nur');

  expect(screen.getByDisplayValue('Nur')).toBeOnTheScreen();
});
