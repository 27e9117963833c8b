import { fireEvent, screen } from '@testing-library/react-native';

import { buildProfile, pressButton, renderScreen, respondWithError } from '@/shared/testing';

import { RenameScreen } from '../screens/RenameScreen';

const { member, business } = buildProfile();
const routes = {
  'PATCH /members/member-1': { ...member, displayName: 'Nur' },
  'PATCH /business': { ...business, name: 'Nur' },
};

async function saveName(currentName: string, name: string) {
  fireEvent.changeText(screen.getByDisplayValue(currentName), name);
  await pressButton('Save');
}

test.each([
  ['member', { member }, 'Rami', 'PATCH /members/member-1', { displayName: 'Nur' }],
  ['business', {}, 'Haddad Supplies', 'PATCH /business', { name: 'Nur' }],
])('renames the %s', async (_target, params, currentName, route, expectedBody) => {
  const { server } = await renderScreen(RenameScreen, { params, routes });

  await saveName(currentName, ' Nur ');

  expect(server.getRequests(route)[0]?.body).toEqual(expectedBody);
});

test.each([
  ['Nur', 'Previous'],
  [' ', 'Tested'],
])('closes only after a valid name, given %j', async (name, expectedRoute) => {
  const { getCurrentRoute } = await renderScreen(RenameScreen, {
    params: { member },
    routes,
  });

  await saveName('Rami', name);

  expect(getCurrentRoute().name).toBe(expectedRoute);
});

test('shows a failed save', async () => {
  await renderScreen(RenameScreen, { params: { member }, isOffline: true });

  await saveName('Rami', 'Nur');

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
});

test('keeps the typed name after a failed save', async () => {
  await renderScreen(RenameScreen, { params: { member }, isOffline: true });

  await saveName('Rami', 'Nur');

  expect(screen.getByDisplayValue('Nur')).toBeOnTheScreen();
});

test('a save succeeds although the profile cannot be fetched', async () => {
  const { server, getProfile } = await renderScreen(RenameScreen, { params: {}, routes });
  server.routes['GET /me'] = respondWithError(503, 'service_unavailable');

  await saveName('Haddad Supplies', 'Nur');

  expect(getProfile().business.name).toBe('Nur');
});

test.each([
  ['member', { member }, 'Rami'],
  ['business', {}, 'Haddad Supplies'],
])("a proxy's JSON does not replace the %s", async (_target, params, currentName) => {
  const { server, getProfile } = await renderScreen(RenameScreen, { params });
  const expectedProfile = getProfile();
  server.routes = { '*': { status: 'ok' } };

  await saveName(currentName, 'Nur');

  await screen.findByText(/No connection/);
  expect(getProfile()).toEqual(expectedProfile);
});
