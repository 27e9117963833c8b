import { screen } from '@testing-library/react-native';

import {
  buildChequeRow,
  buildCustomerRow,
  buildEntryWrite,
  buildHistoryRow,
  buildLedgerBody,
  pressButton,
  renderScreen,
  type RenderOptions,
} from '@/shared/testing';

import { EntryDetailScreen } from '../screens/EntryDetailScreen';

const ENTRY = buildHistoryRow({ note: '40 bags of cement' });
const CUSTOMER = buildCustomerRow({ id: ENTRY.customerId, balance: '300.00' });

function renderEntry(options: RenderOptions = {}) {
  return renderScreen(EntryDetailScreen, {
    customers: [CUSTOMER],
    params: { customerId: CUSTOMER.id, entryId: ENTRY.id },
    routes: { 'GET /customers/{id}/history': { items: [ENTRY], nextCursor: null } },
    ...options,
  });
}

test('Undo states the resulting balance before it acts', async () => {
  const { services } = await renderEntry();

  await pressButton('Undo');

  expect(services.dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'The balance of Samir Mansour will be ₪200.00.' }),
  );
});

test('a confirmed undo shows before it is synced', async () => {
  await renderEntry();

  await pressButton('Undo');

  expect(screen.getByText('Undone')).toBeOnTheScreen();
});

test('a cancelled undo queues nothing', async () => {
  const { getWrites, services } = await renderEntry();
  jest.mocked(services.dialogs.confirm).mockResolvedValue(false);

  await pressButton('Undo');

  expect(getWrites()).toEqual([]);
});

test('Undo on an outdated page says that another member has undone the entry', async () => {
  const { server, services, syncNow } = await renderEntry();
  const changes = buildLedgerBody({
    revision: 2,
    entries: [{ ...ENTRY, undoneAt: ENTRY.createdAt }],
  });
  server.routes['GET /ledger'] = changes;
  await syncNow();

  await pressButton('Undo');

  expect(services.toast.show).toHaveBeenCalledWith({ message: 'This entry was already undone.' });
});

test("Undo on an outdated page states the balance for the cheque's synced status", async () => {
  const cheque = buildChequeRow({ id: ENTRY.id, customerId: CUSTOMER.id, status: 'bounced' });
  const items = [{ ...ENTRY, type: 'payment', amount: cheque.amount, cheque }];
  const { server, services, syncNow } = await renderEntry({
    routes: { 'GET /customers/{id}/history': { items, nextCursor: null } },
  });
  const cheques = [{ ...cheque, status: 'cleared' }];
  server.routes['GET /ledger'] = buildLedgerBody({ revision: 2, cheques });
  await syncNow();

  await pressButton('Undo');

  expect(services.dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'The balance of Samir Mansour will be ₪800.00.' }),
  );
});

test("a recorder is told who can undo another member's entry", async () => {
  await renderEntry({ role: 'recorder' });

  expect(screen.getByText(/ask the owner/)).toBeOnTheScreen();
});

test('an entry beyond the loaded history is fetched on its own', async () => {
  await renderEntry({
    routes: {
      'GET /customers/{id}/history': { items: [buildHistoryRow()], nextCursor: 'page-2' },
      'GET /entries/{id}': ENTRY,
    },
  });

  expect(await screen.findByText('40 bags of cement')).toBeOnTheScreen();
});

test('a queued entry opens offline', async () => {
  const write = buildEntryWrite(CUSTOMER.id, { note: 'Rebar' });

  await renderEntry({
    isOffline: true,
    writes: [write],
    params: { customerId: CUSTOMER.id, entryId: write.clientId },
  });

  expect(screen.getByText('Rebar')).toBeOnTheScreen();
});

test('offline, an entry that is not on the device says that it needs a connection', async () => {
  await renderEntry({ isOffline: true });

  expect(await screen.findByText(/need a connection/)).toBeOnTheScreen();
});

test('Undo opens the paywall when the subscription has expired', async () => {
  const { getCurrentRoute } = await renderEntry({ business: { subscriptionStatus: 'expired' } });

  await pressButton('Undo');

  expect(getCurrentRoute().name).toBe('Paywall');
});
