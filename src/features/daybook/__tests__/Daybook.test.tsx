import { screen } from '@testing-library/react-native';

import { addDays, getInstant, getToday } from '@/shared/lib/dates';
import {
  buildChequeRow,
  buildCustomerRow,
  buildEntryRow,
  buildEntryWrite,
  pressButton,
  renderScreen,
  selectDate,
} from '@/shared/testing';

import { Daybook } from '../components/Daybook';
import { DaybookEntriesScreen } from '../screens/DaybookEntriesScreen';

const TIME_ZONE = 'Asia/Jerusalem';
const TODAY = getToday(TIME_ZONE);
const YESTERDAY = addDays(TODAY, -1);
const CUSTOMER = buildCustomerRow({ id: 'customer-1', balance: '900.00' });
const CHEQUE = buildChequeRow({ customerId: CUSTOMER.id });

function buildPayment(amount, overrides = {}) {
  return buildEntryRow({
    type: 'payment',
    paymentMethod: 'cash',
    amount,
    occurredOn: TODAY,
    ...overrides,
  });
}

const ENTRIES = [
  buildPayment('300.00'),
  buildPayment('50.00', { createdBy: 'member-1' }),
  buildPayment('20.00', { type: 'debt', category: 'refund' }),
  buildPayment('700.00', { paymentMethod: 'transfer' }),
  buildPayment('60.00', { paymentMethod: null }),
  buildPayment('120.00', { paymentMethod: null, category: 'return' }),
  buildPayment('500.00', { paymentMethod: null, id: CHEQUE.id, chequeId: CHEQUE.id }),
  buildEntryRow({ amount: '4000.00', occurredOn: TODAY }),
];
const OPTIONS = { customers: [CUSTOMER], cheques: [CHEQUE], entries: ENTRIES };

function DaybookScreen() {
  return <Daybook renderHeader={(actions) => actions} />;
}

function renderDaybook(options = {}) {
  return renderScreen(DaybookScreen, { ...OPTIONS, ...options });
}

test.each([
  ['Cash taken', '₪330.00'],
  ['Transfer', '₪700.00'],
  ['Cheques · 1', '₪500.00'],
  ['Payments with no method', '₪60.00'],
  ['Sold on credit', '₪4,000.00'],
  ['Returns and discounts', '₪120.00'],
  ['Rana', '₪280.00'],
])('the figure "%s" is %s', async (label, expected) => {
  await renderDaybook();

  expect(screen.getByRole('button', { name: new RegExp(label) })).toHaveTextContent(expected, {
    exact: false,
  });
});

test('a recorder sees only their own cash', async () => {
  await renderDaybook({ role: 'recorder' });

  expect(screen.getByRole('button', { name: /Cash you took/ })).toHaveTextContent(/₪50.00/);
});

test('a corrected entry stays with the member who first recorded it', async () => {
  const entry = { ...ENTRIES[0], amount: 300_00 };
  const fields = buildEntryWrite(CUSTOMER.id, {
    type: 'payment',
    paymentMethod: 'cash',
    amount: 30_00,
    occurredOn: TODAY,
  });

  await renderDaybook({ writes: [{ ...fields, kind: 'correctEntry', entry }], isOffline: true });

  expect(screen.getByRole('button', { name: /Rana/ })).toHaveTextContent(/₪10.00/);
});

test('a figure opens its entries', async () => {
  const { getCurrentRoute } = await renderDaybook();

  await pressButton(/^Transfer/);

  expect(getCurrentRoute()).toEqual({
    name: 'DaybookEntries',
    params: { date: TODAY, line: 'transfer' },
  });
});

test("a figure's screen lists only its entries", async () => {
  await renderScreen(DaybookEntriesScreen, {
    ...OPTIONS,
    params: { date: TODAY, line: 'cash', memberId: 'member-2' },
  });

  expect(screen.getAllByRole('button', { name: /Samir Mansour/ })).toHaveLength(2);
});

describe('an entry for another date', () => {
  const createdAt = getInstant(YESTERDAY, 23, TIME_ZONE).toISOString();
  const undoFields = { createdAt, undoneAt: new Date().toISOString(), undoneBy: 'member-1' };
  const original = buildPayment('80.00', { occurredOn: YESTERDAY, ...undoFields });

  test.each([
    ['Recorded by Rana', [buildPayment('80.00', { occurredOn: YESTERDAY })]],
    ['Undone by Rami', [original]],
    ['Corrected by Rami', [original, buildPayment('8.00', { correctsEntryId: original.id })]],
  ])('is listed apart as "%s"', async (expected, entries) => {
    await renderDaybook({ entries });

    expect(await screen.findByRole('button', { name: /₪80.00/ })).toHaveTextContent(expected, {
      exact: false,
    });
  });

  test('counts on its own date', async () => {
    const { services } = await renderDaybook({
      entries: [buildPayment('80.00', { occurredOn: YESTERDAY })],
    });

    await selectDate(services, /^Date, Today/, YESTERDAY);

    expect(await screen.findByRole('button', { name: /Cash taken/ })).toHaveTextContent(/₪80.00/);
  });
});

test('no figure is shown until the history has arrived', async () => {
  await renderDaybook({ isHistoryPending: true });

  expect(screen.queryByText(/₪/)).toBeNull();
});

test("the shared text has each member's figures", async () => {
  const { services } = await renderDaybook();

  await pressButton('Share');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Rana\nCash: ₪280.00\nTransfer: ₪700.00'),
  );
});
