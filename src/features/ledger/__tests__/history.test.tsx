import { fireEvent, screen } from '@testing-library/react-native';

import { parseEntry } from '@/shared/outbox';
import {
  buildChequeRow,
  buildChequeWrite,
  buildCustomerRow,
  buildEntryRow,
  buildEntryWrite,
  buildLedgerBody,
  openTestLedger,
  pressButton,
  renderScreen,
} from '@/shared/testing';

import { readHistoryPage } from '../api/historyQueries';
import { CustomerDetailScreen } from '../screens/CustomerDetailScreen';

const CUSTOMER = buildCustomerRow({ id: 'customer-1', balance: '900.00' });
const REBAR = buildEntryRow({ note: 'Rebar' });

function renderHistory(entries, options = {}) {
  return renderScreen(CustomerDetailScreen, {
    customers: [CUSTOMER],
    entries,
    params: { customerId: CUSTOMER.id },
    isOffline: true,
    ...options,
  });
}

function getRow(name) {
  return screen.getByRole('button', { name });
}

test('a row shows its author and the running balance', async () => {
  await renderHistory([REBAR]);

  expect(getRow(/Rebar/)).toHaveTextContent(/7 Jan · Rana.*\+₪100\.00.*₪900\.00/);
});

test.each([
  ['Return · 2 bags', { type: 'payment', category: 'return', note: '2 bags' }],
  ['Transfer', { type: 'payment', paymentMethod: 'transfer' }],
  ['Money given back · Cash', { category: 'refund', paymentMethod: 'cash' }],
  ['Opening balance', { category: 'opening' }],
])('a row can be titled "%s"', async (expected, fields) => {
  await renderHistory([buildEntryRow(fields)]);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('an undone entry is struck through', async () => {
  await renderHistory([{ ...REBAR, undoneAt: '2027-01-08T08:00:00Z', undoneBy: 'member-1' }]);

  expect(screen.getByText('Rebar')).toHaveStyle({ textDecorationLine: 'line-through' });
});

test('a cheque row shows its number and due date', async () => {
  const cheque = buildChequeRow({ customerId: CUSTOMER.id });

  await renderHistory([buildEntryRow({ type: 'payment', chequeId: cheque.id })], {
    cheques: [cheque],
  });

  expect(getRow(/Cheque 000417/)).toHaveTextContent(/Due 5 Mar/);
});

test('an already deducted cheque is one row that leaves the balance as it was', async () => {
  await renderHistory([REBAR], {
    writes: [buildChequeWrite(CUSTOMER.id, { alreadyDeducted: true })],
  });

  expect(getRow(/₪500\.00/)).toHaveTextContent(/Already deducted[^+−]*₪500\.00₪900\.00/);
  expect(getRow(/Rebar/)).toHaveTextContent(/₪900\.00/);
});

test('a corrected entry is one row, marked as corrected', async () => {
  const fields = buildEntryWrite(CUSTOMER.id, { note: 'Rebar', amount: 10_00 });

  await renderHistory([REBAR], {
    writes: [{ ...fields, kind: 'correctEntry', entry: parseEntry(REBAR) }],
  });

  expect(getRow(/Rebar/)).toHaveTextContent(/Corrected.*₪10\.00.*₪810\.00/);
});

test("an open history gets another phone's entry", async () => {
  const { server, syncNow } = await renderHistory([buildEntryRow({ amount: '60.00' })], {
    customers: [{ ...CUSTOMER, balance: '60.00' }],
    isOffline: false,
  });
  server.routes['GET /ledger'] = buildLedgerBody({
    revision: 2,
    customers: [{ ...CUSTOMER, balance: '560.00' }],
    entries: [buildEntryRow({ amount: '500.00', note: 'Sand', revision: 2 })],
  });

  await syncNow();

  expect(await screen.findByRole('button', { name: /Sand/ })).toHaveTextContent(/₪560\.00/);
});

test("a queued entry's running balance is the customer's balance", async () => {
  await renderHistory([buildEntryRow({ amount: '60.00' }), buildEntryRow({ amount: '500.00' })], {
    customers: [{ ...CUSTOMER, balance: '560.00' }],
    writes: [buildEntryWrite(CUSTOMER.id, { amount: 25_00, note: 'Nails' })],
  });

  expect(getRow(/Nails/)).toHaveTextContent(/₪585\.00/);
});

test('no running balance is shown until the history has arrived', async () => {
  await renderHistory([], {
    isHistoryPending: true,
    writes: [buildEntryWrite(CUSTOMER.id, { note: 'Nails' })],
  });

  expect(getRow(/Nails/)).not.toHaveTextContent(/₪1,000\.00/);
});

test('running balances continue on the next page', async () => {
  const entries = Array.from({ length: 40 }, () => buildEntryRow({ amount: '10.00' }));
  const ledger = await openTestLedger({ customers: [CUSTOMER], entries });
  const readPage = (cursor) =>
    ledger.read((reader) =>
      readHistoryPage(reader, { customerId: CUSTOMER.id, search: null, cursor }),
    );

  const firstPage = await readPage(null);
  const secondPage = await readPage(firstPage.nextCursor);

  await ledger.close();
  const balances = [...firstPage.items, ...secondPage.items].map((entry) => entry.balanceAfter);
  expect(balances).toEqual(entries.map((_, index) => 900_00 - index * 10_00));
});

test.each(['sand', '٤٧'])('a search for "%s" keeps only the matching entry', async (query) => {
  await renderHistory([REBAR, buildEntryRow({ note: 'Sand', amount: '47.50' })]);
  await pressButton('Search notes and amounts');

  fireEvent.changeText(screen.getByLabelText('Search notes and amounts'), query);

  expect(await screen.findByRole('button', { name: /Rana/ })).toHaveTextContent(/Sand/);
});

test('an account with no entries says so', async () => {
  await renderHistory([]);

  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});
