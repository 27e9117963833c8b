import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import {
  buildCustomerWrite,
  flushUpdates,
  pressButton,
  renderScreen,
  typeText,
} from '@/shared/testing';

import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';

const routes = { 'DELETE /account': () => undefined };

async function submitConfirmation(text = 'DELETE', buttonName = 'Delete permanently') {
  await typeText(/DELETE/, text);
  await pressButton(buttonName);
}

test.each([
  ['', 0],
  ['DELET', 0],
  ['DELETE', 1],
  ['Delete ', 1],
])('after typing %j, sends %i deletion requests', async (text, expectedCount) => {
  const { server } = await renderScreen(DeleteAccountScreen, { routes });

  await submitConfirmation(text);

  expect(server.getRequests('DELETE /account')).toHaveLength(expectedCount);
});

test('accepts the Arabic word in the Arabic app', async () => {
  const { getProfile } = await renderScreen(DeleteAccountScreen, { routes, language: 'ar' });

  await submitConfirmation('حذف', 'حذف نهائي');

  expect(getProfile()).toBeNull();
});

test('erases the stored ledger and the unsent writes', async () => {
  await renderScreen(DeleteAccountScreen, { routes, writes: [buildCustomerWrite()] });

  await submitConfirmation();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test.each(['<html>', '{}'])('erases nothing when a captive portal answers %s', async (body) => {
  const { getWrites } = await renderScreen(DeleteAccountScreen, {
    routes: { 'DELETE /account': () => new Response(body) },
    writes: [buildCustomerWrite()],
  });

  await submitConfirmation();

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(getWrites()).toHaveLength(1);
});

test('does not delete while the export is downloading', async () => {
  let finishDownload = () => {};
  const download = new Promise<void>((resolve) => (finishDownload = resolve));
  const { server } = await renderScreen(DeleteAccountScreen, {
    routes: { ...routes, 'GET /backup': () => download },
  });
  await pressButton('Export now');

  await submitConfirmation();
  finishDownload();
  await flushUpdates();

  expect(server.getRequests('DELETE /account')).toEqual([]);
});

test('deletes a user who has no business', async () => {
  const { getProfile } = await renderScreen(DeleteAccountScreen, {
    routes,
    profile: { member: null, business: null },
  });

  await submitConfirmation();

  expect(getProfile()).toBeNull();
});
