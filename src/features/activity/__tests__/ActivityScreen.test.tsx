import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/shared/api';
import { buildCheque, type Write } from '@/shared/outbox';
import {
  buildChequeRow,
  buildChequeWrite,
  buildCustomerRow,
  buildCustomerWrite,
  buildEntryWrite,
  buildHistoryRow,
  buildUndoWrite,
  pressButton,
  renderScreen,
  respondWithError,
  type RenderOptions,
} from '@/shared/testing';

import { ActivityScreen } from '../screens/ActivityScreen';

const ENTRY = buildHistoryRow({ type: 'payment', amount: '40.00' });
const CUSTOMER = buildCustomerRow({ id: ENTRY.customerId, balance: '60.00' });
const PAYMENT_ROW: Schemas['ActivityItem'] = {
  id: 'activity-1',
  action: 'payment_recorded',
  parameters: {
    customerId: CUSTOMER.id,
    customerName: CUSTOMER.name,
    amount: '40.00',
    name: null,
    changedFields: [],
  },
  memberId: 'member-2',
  memberName: 'Rana',
  targetType: 'entry',
  targetId: ENTRY.id,
  at: '2025-05-31T21:30:00Z',
  clientId: ENTRY.id,
  revision: 1,
  canUndo: true,
  entry: ENTRY,
  cheque: null,
};

function renderActivity(items: Schemas['ActivityItem'][], options: RenderOptions = {}) {
  return renderScreen(ActivityScreen, {
    customers: [CUSTOMER],
    routes: { 'GET /activity': { items, nextCursor: null } },
    ...options,
  });
}

test('a row says what was done, by whom and when', async () => {
  await renderActivity([PAYMENT_ROW]);

  expect(screen.getByRole('button', { name: /Rana/ })).toHaveTextContent(
    /Samir MansourPayment.*₪40\.00.*Rana · 00:30/,
  );
});

test("rows are grouped by the day in the business's time zone", async () => {
  await renderActivity([PAYMENT_ROW]);

  expect(screen.getByRole('heading', { name: '1 Jun 2025' })).toBeOnTheScreen();
});

test('a row opens its entry', async () => {
  const { getCurrentRoute } = await renderActivity([PAYMENT_ROW]);

  await pressButton(/Rana/);

  expect(getCurrentRoute()).toMatchObject({ name: 'EntryDetail', params: { entryId: ENTRY.id } });
});

test('a row about a cheque opens the cheque', async () => {
  const cheque = buildChequeRow({ status: 'cleared' });
  const { getCurrentRoute } = await renderActivity([
    { ...PAYMENT_ROW, action: 'cheque_cleared', cheque },
  ]);

  await pressButton(/Rana/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'ChequeDetail',
    params: { chequeId: cheque.id },
  });
});

test('an undone entry loses its Undo button before the undo is synced', async () => {
  await renderActivity([PAYMENT_ROW]);

  await pressButton(/^Undo/);

  expect(screen.queryByLabelText(/^Undo/)).toBeNull();
});

test("a recorder has no Undo on another member's entry", async () => {
  await renderActivity([PAYMENT_ROW], { role: 'recorder' });

  expect(screen.queryByLabelText(/^Undo/)).toBeNull();
});

test('a write whose response was lost is listed once', async () => {
  const write = buildEntryWrite(CUSTOMER.id, {
    clientId: ENTRY.id,
    type: 'payment',
    amount: 40_00,
  });

  await renderActivity([PAYMENT_ROW], { writes: [write] });

  expect(screen.getAllByText('Payment')).toHaveLength(1);
});

describe('offline', () => {
  const debt = buildEntryWrite(CUSTOMER.id);
  const cheque = buildChequeWrite(CUSTOMER.id);
  const settlement = { clientId: 'write-1', cheque: buildCheque(cheque), occurredOn: '2027-01-08' };
  const update = { kind: 'updateCustomer', clientId: 'write-1', customerId: CUSTOMER.id } as const;

  test.each<[string, Write]>([
    ['Customer added', buildCustomerWrite()],
    ['Name, Debt limit', { ...update, changes: { name: 'Sam', limitAmount: null } }],
    ['Customer archived', { ...update, changes: { archived: true } }],
    ['Debt', debt],
    ['Debt undone', buildUndoWrite(debt)],
    ['Cheque', cheque],
    ['Cheque cleared', { ...settlement, kind: 'clearCheque' }],
    ['Cheque bounced', { ...settlement, kind: 'bounceCheque' }],
  ])('the row "%s" is listed as pending', async (expected, write) => {
    await renderActivity([], { writes: [write], isOffline: true });

    expect(screen.getByRole('button', { name: /Pending sync/ })).toContainElement(
      screen.getByText(expected),
    );
  });
});

test('an empty log says what will appear', async () => {
  await renderActivity([]);

  expect(screen.getByText('Nothing has happened yet')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { server } = await renderActivity([], {
    routes: { 'GET /activity': respondWithError(500, 'internal_error') },
  });
  server.routes['GET /activity'] = { items: [PAYMENT_ROW], nextCursor: null };

  await pressButton('Retry');

  expect(await screen.findByText('Payment')).toBeOnTheScreen();
});

test('Undo opens the paywall when the subscription has expired', async () => {
  const { getCurrentRoute } = await renderActivity([PAYMENT_ROW], {
    business: { subscriptionStatus: 'expired' },
  });

  await pressButton(/^Undo/);

  expect(getCurrentRoute().name).toBe('Paywall');
});
