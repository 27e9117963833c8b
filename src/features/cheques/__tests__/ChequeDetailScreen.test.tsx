import { screen, waitFor } from '@testing-library/react-native';

import type { ChequeRow } from '@/shared/outbox';
import {
  buildChequeRow,
  buildChequeWrite,
  buildCustomerRow,
  buildEntryRow,
  pressButton,
  renderScreen,
  type RenderOptions,
} from '@/shared/testing';

import { ChequeDetailScreen } from '../screens/ChequeDetailScreen';

/** After a debt of 800, and a cheque of 500 that bounced with a fee of 35. */
const CUSTOMER = buildCustomerRow({ balance: '835.00', bouncedChequeCount: 1 });
const BOUNCED = buildChequeRow({
  customerId: CUSTOMER.id,
  status: 'bounced',
  settledOn: '2020-03-06',
  bounceEntryId: 'bounce-1',
  events: [
    { action: 'cheque_recorded', memberId: 'member-2', at: '2020-01-05T08:00:00Z' },
    {
      action: 'cheque_rescheduled',
      memberId: 'member-2',
      at: '2020-02-01T08:00:00Z',
      previousDueDate: '2020-02-05',
      dueDate: '2020-03-05',
    },
    {
      action: 'cheque_bounced',
      memberId: 'member-1',
      at: '2020-03-06T12:30:00Z',
      reason: 'no_funds',
      feeAmount: '35.00',
    },
  ],
});
const OF_CHEQUE = { customerId: CUSTOMER.id, chequeId: BOUNCED.id, amount: '500.00' };
const PAYMENT = buildEntryRow({ ...OF_CHEQUE, id: BOUNCED.id, type: 'payment', note: 'Invoice 7' });
const ENTRIES = [
  PAYMENT,
  buildEntryRow({ ...OF_CHEQUE, id: 'bounce-1', type: 'cheque_bounce', createdBy: 'member-1' }),
  buildEntryRow({ ...OF_CHEQUE, category: 'fee', amount: '35.00', createdBy: 'member-1' }),
];

function buildUnbouncedCheque(overrides: Partial<ChequeRow>) {
  return buildChequeRow({ id: BOUNCED.id, customerId: CUSTOMER.id, ...overrides });
}

async function renderDetail(options: RenderOptions = {}) {
  const result = await renderScreen(ChequeDetailScreen, {
    customers: [CUSTOMER],
    cheques: [BOUNCED],
    entries: ENTRIES,
    params: { chequeId: BOUNCED.id },
    isOffline: true,
    ...options,
  });
  await screen.findByText(/^Due date$|not on this phone/);
  return result;
}

test.each([
  'Rami · 6 Mar 2020, 14:30',
  'From 5 Feb 2020 to 5 Mar 2020',
  'No funds',
  'Bank fee ₪35.00',
])('the timeline says "%s" offline', async (text) => {
  await renderDetail();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test.each([
  ['Undo and cancel cheque', '₪800.00'],
  ['Undo bounce', '₪300.00'],
])('"%s" states a balance without the fee', async (buttonName, expectedBalance) => {
  const { services } = await renderDetail();

  await pressButton(buttonName);

  expect(services.dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringContaining(expectedBalance) }),
  );
});

test('a cancelled cheque offers no action', async () => {
  await renderDetail();

  await pressButton('Undo and cancel cheque');

  await screen.findByText('Cancelled');
  expect(screen.queryByRole('button', { name: /Undo|Mark|Record again/ })).toBeNull();
});

test('undoing the bounce lets the cheque be settled again', async () => {
  await renderDetail();

  await pressButton('Undo bounce');

  expect(await screen.findByRole('button', { name: /^Mark cleared/ })).toBeOnTheScreen();
});

test('a bounced cheque says that it has no replacement', async () => {
  await renderDetail();

  expect(screen.getByText(/^No cheque has replaced/)).toBeOnTheScreen();
});

test('"Record again" opens the form on the bounced cheque', async () => {
  const { getCurrentRoute } = await renderDetail();

  await pressButton('Record again');

  expect(getCurrentRoute()).toMatchObject({
    name: 'ChequeForm',
    params: { bouncedCheque: { id: BOUNCED.id } },
  });
});

describe('a replaced cheque', () => {
  const writes = [buildChequeWrite(CUSTOMER.id, { number: '900', replacesChequeId: BOUNCED.id })];

  test('links to its replacement', async () => {
    const { getCurrentRoute } = await renderDetail({ writes });

    await pressButton(/900/);

    expect(getCurrentRoute().params).toEqual({ chequeId: writes[0]?.clientId });
  });

  test('offers no undo', async () => {
    await renderDetail({ writes });

    expect(screen.queryByRole('button', { name: /^Undo/ })).toBeNull();
  });
});

test('a mistaken "cleared" is undone without retyping', async () => {
  const cheques = [buildUnbouncedCheque({ status: 'cleared' })];
  const { getWrites } = await renderDetail({ cheques, entries: [PAYMENT] });

  await pressButton('Undo “cleared”');

  expect(getWrites()).toMatchObject([
    { kind: 'correctCheque', amount: 500_00, occurredOn: BOUNCED.occurredOn, note: 'Invoice 7' },
  ]);
});

test('undoing a series leaves its cleared cheques', async () => {
  const cheques = [
    buildUnbouncedCheque({ seriesId: 'series-1' }),
    buildChequeRow({ customerId: CUSTOMER.id, seriesId: 'series-1', number: '2' }),
    buildChequeRow({
      customerId: CUSTOMER.id,
      seriesId: 'series-1',
      number: '3',
      status: 'cleared',
    }),
  ];
  const { getWrites } = await renderDetail({ cheques, entries: [PAYMENT] });
  const expectedUndo = { kind: 'undoEntry', cheque: { status: 'pending' } };

  await pressButton('Undo the whole series');

  await waitFor(() => expect(getWrites()).toMatchObject([expectedUndo, expectedUndo]));
});

test("a recorder can undo their own bounce but not another member's cheque", async () => {
  await renderDetail({ role: 'recorder' });

  expect(screen.getByRole('button', { name: /^Undo/ })).toHaveAccessibleName('Undo bounce');
});

test('a queued cheque opens with its author', async () => {
  const write = buildChequeWrite(CUSTOMER.id);

  await renderDetail({ writes: [write], params: { chequeId: write.clientId } });

  expect(screen.getByText(/^Rami · /)).toBeOnTheScreen();
});

test('an unknown cheque says how to get it', async () => {
  await renderDetail({ params: { chequeId: 'unknown' } });

  expect(screen.getByText(/^Connect to the internet/)).toBeOnTheScreen();
});

test.each(['Undo bounce', 'Record again'])(
  '%s opens the paywall when the subscription has expired',
  async (buttonName) => {
    const { getCurrentRoute } = await renderDetail({ business: { subscriptionStatus: 'expired' } });

    await pressButton(buttonName);

    expect(getCurrentRoute().name).toBe('Paywall');
  },
);
