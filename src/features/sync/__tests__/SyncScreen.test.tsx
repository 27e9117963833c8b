import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import {
  buildAttachment,
  buildChequeWrite,
  buildCustomerRow,
  buildCustomerUpdate,
  buildCustomerWrite,
  buildEntryWrite,
  buildStoredUpload,
  buildUndoWrite,
  failNextStorageWrite,
  pressButton,
  renderScreen,
  respondWithError,
} from '@/shared/testing';

import { SyncScreen } from '..';

const customer = buildCustomerRow({ name: 'Samir Mansour' });
const debt = buildEntryWrite(customer.id, { amount: 250_00 });
const acknowledgement = { id: debt.clientId, revision: 2 };

function renderWrites(writes, routes = {}, options = {}) {
  return renderScreen(SyncScreen, { customers: [customer], writes, routes, ...options });
}

function renderRefusedDebt(...laterWrites) {
  return renderWrites([debt, ...laterWrites], {
    'POST /entries': respondWithError(409, 'limit_reached'),
  });
}

test('lists a queued write by customer and amount', async () => {
  await renderWrites([debt], {}, { isOffline: true });

  expect(screen.getByText('Samir Mansour')).toBeOnTheScreen();
  expect(screen.getByText(/₪250\.00/)).toBeOnTheScreen();
});

test('Send now empties the queue', async () => {
  const { server } = await renderWrites([debt]);
  server.routes['POST /entries'] = acknowledgement;

  await pressButton('Send now');

  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});

test("gives the reason of a refusal in the user's language", async () => {
  await renderWrites(
    [debt],
    { 'POST /entries': respondWithError(409, 'limit_reached') },
    { language: 'ar' },
  );

  expect(screen.getByText('بلغ السقف')).toBeOnTheScreen();
});

test('Retry sends the write again under its client id', async () => {
  const { server } = await renderRefusedDebt();

  await pressButton('Retry');

  expect(server.getRequests('POST /entries')).toMatchObject([
    { body: { clientId: debt.clientId } },
  ]);
});

test('Retry all sends the writes that were refused before subscribing, in order', async () => {
  const writes = [debt, buildEntryWrite(customer.id)];
  const { server } = await renderWrites(writes, {
    'POST /entries': respondWithError(402, 'subscription_expired'),
  });
  server.routes['POST /entries'] = acknowledgement;

  await pressButton('Retry all');

  expect(server.getRequests('POST /entries')).toMatchObject(
    writes.map(({ clientId }) => ({ body: { clientId } })),
  );
});

test('Retry opens the paywall while the subscription is expired', async () => {
  const { getCurrentRoute } = await renderWrites(
    [debt],
    { 'POST /entries': respondWithError(402, 'subscription_expired') },
    { business: { subscriptionStatus: 'expired' } },
  );

  await pressButton('Retry');

  expect(getCurrentRoute().name).toBe('Paywall');
});

test.each([
  ['POST /entries', 'QuickEntry', debt],
  ['POST /cheques', 'ChequeForm', buildChequeWrite(customer.id)],
  ['POST /customers', 'CustomerForm', buildCustomerWrite()],
  ['PATCH /customers/{id}', 'CustomerForm', buildCustomerUpdate(customer.id, { name: 'Sam' })],
])('Correct on a refused %s opens %s', async (route, name, write) => {
  const { getCurrentRoute } = await renderWrites([write], {
    [route]: respondWithError(422, 'validation_failed'),
  });

  await pressButton('Correct');

  expect(getCurrentRoute()).toMatchObject({
    name,
    params: { refusedClientId: write.clientId, customerId: write.customerId },
  });
});

test('a refused entry that has been undone cannot be corrected', async () => {
  await renderRefusedDebt(buildUndoWrite(debt));

  expect(screen.queryByRole('button', { name: 'Correct' })).toBeNull();
});

test('lists dependent writes with the refused one, under its actions', async () => {
  const newCustomer = buildCustomerWrite();
  const newDebt = buildEntryWrite(newCustomer.clientId);

  await renderWrites([newCustomer, newDebt, buildUndoWrite(newDebt)], {
    'POST /customers': respondWithError(403, 'owner_required'),
  });

  expect(screen.getByText('Debt undone')).toBeOnTheScreen();
  expect(screen.getAllByText('Nour Auto')).toHaveLength(3);
  expect(screen.getAllByRole('button', { name: 'Dismiss' })).toHaveLength(1);
});

test('Dismiss removes the write after a confirmation', async () => {
  const { getWrites } = await renderRefusedDebt();

  await pressButton('Dismiss');

  expect(getWrites()).toEqual([]);
});

test('cancelling the confirmation keeps the write', async () => {
  const { services, getWrites } = await renderRefusedDebt();
  services.dialogs.confirm.mockResolvedValue(false);

  await pressButton('Dismiss');

  expect(getWrites()).toHaveLength(1);
});

test('a retry that cannot be stored says so', async () => {
  const { services } = await renderRefusedDebt();
  failNextStorageWrite();

  await pressButton('Retry');

  expect(services.toast.show.mock.lastCall[0].message).toMatch(/Free up some space/);
});

test('a write can be set aside after five server errors', async () => {
  const { syncNow } = await renderWrites([debt], {
    'POST /entries': respondWithError(500, 'internal_error'),
  });
  for (let attempt = 1; attempt < 5; attempt += 1) await syncNow();

  await pressButton('Set aside');

  expect(screen.getByText(/The server did not confirm this change/)).toBeOnTheScreen();
});

describe('an unreadable write', () => {
  const key = 'ledger/user-1/business-1/member-1/outbox/corrupt';

  test('is reported', async () => {
    await renderScreen(SyncScreen, { storedValues: { [key]: '{' } });

    expect(screen.getByText('1 change cannot be read')).toBeOnTheScreen();
  });

  test('is removed when the user dismisses it', async () => {
    await renderScreen(SyncScreen, { storedValues: { [key]: '{' } });

    await pressButton('Dismiss');

    expect(await AsyncStorage.getItem(key)).toBeNull();
  });
});

test('lists a pending photo instead of reporting that everything is synced', async () => {
  await renderWrites([], {}, { storedValues: buildStoredUpload(buildAttachment(debt)) });

  await screen.findByText('Photos, files and messages');
  expect(screen.queryByText('Everything is synced')).toBeNull();
});

test('a photo that waits for the daily quota is not reported as being sent', async () => {
  const routes = {
    'POST /media': respondWithError(429, 'rate_limited', { retryAfterSeconds: 3600 }),
  };

  await renderWrites([], routes, { storedValues: buildStoredUpload(buildAttachment(debt)) });

  await screen.findByText(/daily limit/);
  expect(screen.queryByText(/^Sending|Everything is synced/)).toBeNull();
});

test('shows the progress of the history instead of reporting that everything is synced', async () => {
  const stall = () => new Promise(jest.fn());
  const routes = { 'GET /entries': stall, 'GET /cheques': stall };

  await renderWrites([], routes, { isHistoryPending: true });

  expect(screen.getByRole('progressbar', { name: 'Downloading the history' })).toBeOnTheScreen();
  expect(screen.queryByText('Everything is synced')).toBeNull();
});
