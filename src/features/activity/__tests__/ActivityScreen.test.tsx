import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildChequeRow,
  buildCustomerRow,
  buildEntryRow,
  buildEntryWrite,
  buildLedgerBody,
  flushUpdates,
  pressButton,
  pressControl,
  renderScreen,
  respondWithError,
  selectDate,
} from '@/shared/testing';

import { ActivityScreen } from '../screens/ActivityScreen';

const ENTRY = buildEntryRow({ type: 'payment', amount: '40.00' });
const CUSTOMER = buildCustomerRow({ id: ENTRY.customerId, balance: '60.00' });

function buildItem(parameters = {}, overrides = {}) {
  return {
    id: 'activity-1',
    action: 'payment_recorded',
    parameters: {
      customerId: CUSTOMER.id,
      customerName: CUSTOMER.name,
      amount: '40.00',
      ...parameters,
    },
    memberId: 'member-2',
    memberName: 'Rana',
    at: '2025-05-31T21:30:00Z',
    clientId: ENTRY.id,
    entry: ENTRY,
    cheque: null,
    ...overrides,
  };
}

function renderActivity(items, options = {}) {
  return renderScreen(ActivityScreen, {
    customers: [CUSTOMER],
    entries: items.flatMap((item) => item.entry ?? []),
    routes: { 'GET /activity': { items, nextCursor: null } },
    ...options,
  });
}

function getRow() {
  return screen.getByRole('button', { name: /Rana/ });
}

test('a row says what was done, by whom and when', async () => {
  await renderActivity([buildItem()]);

  expect(getRow()).toHaveTextContent(/Samir MansourPayment.*₪40\.00.*Rana · 00:30/);
});

test.each([
  ['payment_recorded', 'Return'],
  ['payment_undone', 'Return undone'],
])('%s of a return reads "%s"', async (action, expected) => {
  await renderActivity([buildItem({}, { action, entry: { ...ENTRY, category: 'return' } })]);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("a row shows the note and a backdated entry's date", async () => {
  await renderActivity([buildItem({ note: 'For May', occurredOn: '2025-05-31' })]);

  expect(getRow()).toHaveTextContent(/For MayDated 31 May 2025/);
});

test('an entry of the same day shows no date', async () => {
  await renderActivity([buildItem({ occurredOn: '2025-06-01' })]);

  expect(getRow()).not.toHaveTextContent(/Dated/);
});

test.each([
  ['limitAmount', null, '2400.00', 'Debt limit: None → ₪2,400.00'],
  ['limitMode', 'warn', 'block', 'Limit type: Warn → Block'],
  ['autoRemind', false, true, 'Monthly reminder: Off → On'],
  ['occurredOn', '2025-05-01', '2025-05-10', 'Date: 1 May 2025 → 10 May 2025'],
  ['customerName', 'Sam', 'Samir', 'Customer: Sam → Samir'],
])('an edit of %s shows the old and the new value', async (field, oldValue, newValue, expected) => {
  await renderActivity([
    buildItem(
      { changes: [{ field, oldValue, newValue }] },
      { action: 'customer_updated', entry: null },
    ),
  ]);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('an edit that was logged without values names its fields', async () => {
  await renderActivity([
    buildItem({ changedFields: ['name', 'timezone'] }, { action: 'business_updated', entry: null }),
  ]);

  expect(screen.getByText('Name, Time zone')).toBeOnTheScreen();
});

test('an edit names a field whose values are withheld', async () => {
  const parameters = {
    changedFields: ['backupFrequency', 'backupEmail'],
    changes: [{ field: 'backupFrequency', oldValue: 'off', newValue: 'weekly' }],
  };

  await renderActivity([buildItem(parameters, { action: 'business_updated', entry: null })]);

  expect(screen.getByText('Backup email')).toBeOnTheScreen();
});

test("rows are grouped by the day in the business's time zone", async () => {
  await renderActivity([buildItem()]);

  expect(screen.getByRole('heading', { name: '1 Jun 2025' })).toBeOnTheScreen();
});

test('a row opens its entry', async () => {
  const { getCurrentRoute } = await renderActivity([buildItem()]);

  await pressButton(/Rana/);

  expect(getCurrentRoute()).toEqual({ name: 'EntryDetail', params: { entryId: ENTRY.id } });
});

test('a row about a cheque opens the cheque', async () => {
  const cheque = buildChequeRow({ status: 'cleared' });
  const entry = { ...ENTRY, chequeId: cheque.id };
  const { getCurrentRoute } = await renderActivity([
    buildItem({}, { action: 'cheque_cleared', cheque, entry }),
  ]);

  await pressButton(/Rana/);

  expect(getCurrentRoute()).toEqual({ name: 'ChequeDetail', params: { chequeId: cheque.id } });
});

test('an undone entry loses its Undo button before the undo is synced', async () => {
  await renderActivity([buildItem()]);

  await pressButton(/^Undo/);

  await waitFor(() => expect(screen.queryByLabelText(/^Undo/)).toBeNull());
});

test("a recorder has no Undo on another member's entry", async () => {
  await renderActivity([buildItem()], { role: 'recorder' });

  expect(screen.queryByLabelText(/^Undo/)).toBeNull();
});

test('Undo opens the paywall when the subscription has expired', async () => {
  const { getCurrentRoute } = await renderActivity([buildItem()], {
    business: { subscriptionStatus: 'expired' },
  });

  await pressButton(/^Undo/);

  expect(getCurrentRoute().name).toBe('Paywall');
});

test('a write whose response was lost is listed once', async () => {
  const write = buildEntryWrite(CUSTOMER.id, {
    clientId: ENTRY.id,
    type: 'payment',
    amount: 40_00,
  });

  await renderActivity([buildItem()], { writes: [write], entries: [] });

  expect(screen.getAllByText('Payment')).toHaveLength(1);
});

describe('offline, a queued debt', () => {
  const write = buildEntryWrite(CUSTOMER.id, { note: 'Rebar' });

  test('is listed as pending', async () => {
    await renderActivity([], { writes: [write], isOffline: true });

    expect(screen.getByRole('button', { name: /Pending sync/ })).toHaveTextContent(/Debt.*Rebar/);
  });

  test('can be undone', async () => {
    const { getWrites } = await renderActivity([], { writes: [write], isOffline: true });

    await pressButton(/^Undo/);

    expect(getWrites()[1]).toMatchObject({ kind: 'undoEntry', entry: { id: write.clientId } });
  });

  test("is left out of another member's changes", async () => {
    await renderActivity([], { writes: [write], isOffline: true });
    await pressButton('Filter');

    await pressControl('radio', 'Rana');

    expect(screen.queryByText('Rebar', { includeHiddenElements: true })).toBeNull();
  });
});

test('the filters are sent to the server', async () => {
  const { server, services } = await renderActivity([]);
  await pressButton('Filter');
  await pressControl('radio', 'Rana');

  await selectDate(services, 'From', '2025-05-01');
  await flushUpdates();

  expect(server.getRequests('GET /activity').at(-1).query).toEqual({
    memberId: 'member-2',
    from: '2025-05-01',
  });
});

test('reaching the end loads the next page', async () => {
  const firstPage = { items: [buildItem({ note: 'Rebar' })], nextCursor: 'page-2' };
  const secondPage = {
    items: [buildItem({ note: 'Cement' }, { id: 'activity-2' })],
    nextCursor: null,
  };
  await renderActivity([], {
    routes: { 'GET /activity': ({ query }) => (query.cursor ? secondPage : firstPage) },
  });

  fireEvent(screen.getByText('Rebar'), 'endReached');

  expect(await screen.findByText('Cement')).toBeOnTheScreen();
});

test('reaching the end during a refetch does not discard its new rows', async () => {
  const firstPage = { items: [buildItem({ note: 'Rebar' })], nextCursor: 'page-2' };
  const { server, syncNow } = await renderActivity([], { routes: { 'GET /activity': firstPage } });
  let resolveRefetch;
  const refetchedPage = new Promise((resolve) => (resolveRefetch = resolve));
  server.routes['GET /ledger'] = buildLedgerBody({ revision: 2 });
  server.routes['GET /activity'] = ({ query }) =>
    query.cursor ? { items: [], nextCursor: null } : refetchedPage;
  await syncNow();
  await flushUpdates();

  fireEvent(screen.getByText('Rebar'), 'endReached');
  resolveRefetch({ ...firstPage, items: [buildItem({ note: 'Sand' })] });

  expect(await screen.findByText('Sand')).toBeOnTheScreen();
});

test('an empty log says what will appear', async () => {
  await renderActivity([]);

  expect(screen.getByText('Nothing has happened yet')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { server } = await renderActivity([], {
    routes: { 'GET /activity': respondWithError(500, 'internal_error') },
  });
  server.routes['GET /activity'] = { items: [buildItem()], nextCursor: null };

  await pressButton('Retry');

  expect(await screen.findByText('Payment')).toBeOnTheScreen();
});
