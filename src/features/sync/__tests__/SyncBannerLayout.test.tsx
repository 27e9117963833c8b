import { screen } from '@testing-library/react-native';

import {
  buildCustomerRow,
  buildEntryWrite,
  pressButton,
  renderScreen,
  respondWithError,
} from '@/shared/testing';

import { SyncBannerLayout } from '..';

const customer = buildCustomerRow({ name: 'Samir Mansour' });
const writes = [buildEntryWrite(customer.id), buildEntryWrite(customer.id)];
const refusals = { 'POST /entries': respondWithError(409, 'limit_reached') };

function renderLayout(options = {}) {
  return renderScreen(SyncBannerLayout, { customers: [customer], ...options });
}

test('shows no banner while everything is synced', async () => {
  await renderLayout();

  expect(screen.queryByRole('button')).toBeNull();
});

test.each([
  ['Offline', { isOffline: true }],
  ['Offline · 2 changes waiting', { isOffline: true, writes }],
  ['The server has a problem', { writes }],
  ['2 not saved', { isOffline: true, writes, routes: refusals }],
])('shows "%s", which opens the Sync screen', async (message, options) => {
  const { getCurrentRoute } = await renderLayout(options);

  await pressButton(message);

  expect(getCurrentRoute().name).toBe('Sync');
});

test('shows the writes that remain while a send is slow', async () => {
  const { server, startSync } = await renderLayout({ writes });
  server.routes['POST /entries'] = jest
    .fn(() => new Promise(() => undefined))
    .mockResolvedValueOnce({ id: writes[0].clientId, revision: 2 });

  startSync();

  expect(await screen.findByText('Sending 1 change…', {}, { timeout: 20_000 })).toBeOnTheScreen();
});

test('reports a refusal in a toast as it happens', async () => {
  const { server, services, syncNow } = await renderLayout({ writes: writes.slice(1) });
  Object.assign(server.routes, refusals);

  await syncNow();

  expect(services.toast.show.mock.calls).toEqual([
    [{ message: 'Not saved for Samir Mansour: Limit reached' }],
  ]);
});

test('does not repeat the toast after a restart', async () => {
  const { services } = await renderLayout({ writes, routes: refusals });

  expect(services.toast.show).not.toHaveBeenCalled();
});
