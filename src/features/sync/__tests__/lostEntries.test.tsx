import { screen } from '@testing-library/react-native';

import {
  buildCustomerRow,
  buildEntryRow,
  buildLedgerBody,
  pressButton,
  renderScreen,
} from '@/shared/testing';

import { SyncScreen, SyncSettingsRow } from '..';

const customers = [buildCustomerRow({ name: 'Samir Mansour' })];
const entry = buildEntryRow({
  customerId: customers[0].id,
  amount: '250.00',
  source: 'assistant',
  createdBy: 'member-1',
});

/** Renders `Screen`, and then restores a backup that lacks `entry`. */
async function renderAfterRestore(Screen = SyncScreen, options = {}) {
  const result = await renderScreen(Screen, {
    revision: 2,
    customers,
    entries: [entry],
    ...options,
  });
  result.server.routes['GET /ledger'] = ({ query }) => ({
    ...buildLedgerBody({ revision: 1, customers }),
    isRestored: query.since === '2',
  });
  await result.syncNow();
  await screen.findByText(/Missing from the server|not saved/);
  return result;
}

test('a lost entry counts as not saved', async () => {
  await renderAfterRestore(SyncSettingsRow);

  expect(screen.getByText('1 not saved')).toBeOnTheScreen();
});

test('a lost entry is listed with its customer, amount, source and author', async () => {
  await renderAfterRestore();

  expect(screen.getByText('Samir Mansour')).toBeOnTheScreen();
  expect(screen.getByText(/₪250\.00/)).toBeOnTheScreen();
  expect(screen.getByText(/Assistant.*Rami/)).toBeOnTheScreen();
});

test('a recorder is asked to pass the list on, and not to record it', async () => {
  await renderAfterRestore(SyncScreen, { role: 'recorder' });

  expect(screen.getByText(/Pass this list to the owner/)).toBeOnTheScreen();
});

test('the list can be shared as text', async () => {
  const { services } = await renderAfterRestore();

  await pressButton('Share the list');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/Samir Mansour.*250\.00/),
  );
});

test.each([
  [true, 'Everything is synced'],
  [false, 'Samir Mansour'],
])('Dismiss with the confirmation %s leaves "%s"', async (isConfirmed, expectedText) => {
  const { services } = await renderAfterRestore();
  services.dialogs.confirm.mockResolvedValue(isConfirmed);

  await pressButton('Dismiss');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
