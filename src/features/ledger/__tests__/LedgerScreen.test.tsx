import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList, Keyboard } from 'react-native';

import { addDays, getToday } from '@/shared/lib/dates';
import { parseEntry } from '@/shared/outbox';
import { updatePreferences } from '@/shared/preferences';
import {
  buildChequeRow,
  buildChequeWrite,
  buildCustomerRow,
  buildEntryRow,
  buildEntryWrite,
  flushUpdates,
  pressButton,
  renderScreen,
  respondWithError,
} from '@/shared/testing';

import { LedgerScreen } from '../screens/LedgerScreen';

const TODAY = getToday('Asia/Jerusalem');
const SAMIR = buildCustomerRow({
  name: 'Samir',
  balance: '100.00',
  lastPaymentOn: addDays(TODAY, -74),
});
const NOUR = buildCustomerRow({ name: 'Nour', balance: '500.00', limitAmount: '400.00' });
const customers = [SAMIR, NOUR];

function getRow(name: RegExp) {
  return screen.getByRole('button', { name });
}

function performRowAction(name: RegExp, actionName: string) {
  fireEvent(getRow(name), 'accessibilityAction', { nativeEvent: { actionName } });
}

beforeEach(() => updatePreferences({ hasSeenSwipeHint: false }));

test('the largest balance is listed first', async () => {
  await renderScreen(LedgerScreen, { customers });

  expect(screen.getAllByText(/^(Samir|Nour)$/)[0]).toHaveTextContent('Nour');
});

test('a row shows the days since the last payment and the stale badge', async () => {
  await renderScreen(LedgerScreen, { customers });

  expect(getRow(/Samir/)).toHaveTextContent(/Paid 74 days ago.*Stale/);
});

test('a row with a limit tag and an unsent write omits the stale badge', async () => {
  await renderScreen(LedgerScreen, {
    customers: [{ ...SAMIR, limitAmount: '50.00' }],
    writes: [buildEntryWrite(SAMIR.id)],
    isOffline: true,
  });

  expect(getRow(/Samir/)).toHaveTextContent(/Paid 74 days agoOver limit.*Pending sync/);
});

test('two customers of one name show what tells them apart', async () => {
  const namesake = buildCustomerRow({ name: 'Samir', phoneE164: '+972523456789' });

  await renderScreen(LedgerScreen, { customers: [SAMIR, namesake] });

  const [first, second] = screen.getAllByRole('button', { name: /Samir/ });
  expect(first).toHaveTextContent(/Added 1 Jan.*10:00/);
  expect(second).toHaveTextContent(/52 345 6789/);
});

test('a row whose last payment bounced says so', async () => {
  await renderScreen(LedgerScreen, {
    customers: [{ ...SAMIR, lastPaymentOn: TODAY, lastPaymentBouncedOn: TODAY }],
  });

  expect(getRow(/Samir/)).toHaveTextContent(/Cheque bounced/);
});

test.each([
  [
    'a return',
    buildEntryWrite(SAMIR.id, {
      type: 'payment',
      category: 'return',
      amount: 10_00,
      occurredOn: TODAY,
    }),
  ],
  [
    'an already deducted cheque',
    buildChequeWrite(SAMIR.id, { alreadyDeducted: true, occurredOn: TODAY }),
  ],
])('%s leaves a stale customer stale', async (_, write) => {
  await renderScreen(LedgerScreen, { customers, writes: [write] });

  expect(getRow(/Samir/)).toHaveTextContent(/Paid 74 days ago.*Stale/);
});

test("undoing an archived customer's payment restores the customer", async () => {
  const payment = buildEntryRow({ customerId: SAMIR.id, type: 'payment' });

  await renderScreen(LedgerScreen, {
    customers: [{ ...SAMIR, archived: true, balance: '0.00' }],
    entries: [payment],
    writes: [{ kind: 'undoEntry', clientId: 'undo-1', entry: parseEntry(payment), cheque: null }],
  });

  expect(getRow(/Samir/)).toHaveTextContent(/₪100\.00/);
});

test('a row shows the limit badge', async () => {
  await renderScreen(LedgerScreen, { customers });

  expect(getRow(/Nour/)).toHaveTextContent(/Over limit/);
});

test('a negative balance is shown as credit in Hebrew', async () => {
  await renderScreen(LedgerScreen, {
    customers: [{ ...SAMIR, balance: '-35.00' }],
    language: 'he',
  });

  expect(getRow(/Samir/)).toHaveTextContent(/Samir[^−]?₪35\.00.*יתרת זכות/);
});

test('a queued debt is in the balance and marked as pending', async () => {
  await renderScreen(LedgerScreen, {
    customers,
    writes: [buildEntryWrite(SAMIR.id)],
    isOffline: true,
  });

  expect(getRow(/Samir/)).toHaveTextContent(/₪200\.00.*Pending sync/);
});

test('the summary totals the pending cheques', async () => {
  const cheques = customers.map(({ id }) => buildChequeRow({ customerId: id, amount: '750.00' }));

  await renderScreen(LedgerScreen, { customers, cheques });

  expect(screen.getByLabelText('Pending cheques, ₪1,500.00')).toBeOnTheScreen();
});

test('the stale total filters the list', async () => {
  await renderScreen(LedgerScreen, { customers });

  await pressButton(/^Stale · 1/);

  expect(screen.queryByText('Nour')).toBeNull();
});

test('the last row opens the archived customers', async () => {
  await renderScreen(LedgerScreen, { customers: [SAMIR, { ...NOUR, archived: true }] });

  await pressButton(/Archived/);

  expect(screen.getByText('Nour')).toBeOnTheScreen();
});

test('a touch reads the history, and the tap that follows does not read it again', async () => {
  const { services, getCurrentRoute } = await renderScreen(LedgerScreen, { customers });
  const query = jest.spyOn(services.database, 'query');
  fireEvent(getRow(/Samir/), 'touchStart');
  await flushUpdates();
  expect(query).toHaveBeenCalledTimes(1);

  await pressButton(/Samir/);

  expect(query).toHaveBeenCalledTimes(1);
  expect(getCurrentRoute()).toEqual({ name: 'CustomerDetail', params: { customerId: SAMIR.id } });
});

test('a search scrolls the list to its top', async () => {
  await renderScreen(LedgerScreen, { customers });
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

  fireEvent.changeText(screen.getByLabelText('Search the ledger'), 'Sa');

  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false });
});

test('a search with no result offers to add that customer', async () => {
  const { getCurrentRoute } = await renderScreen(LedgerScreen, { customers });
  fireEvent.changeText(screen.getByLabelText('Search the ledger'), 'Dana ');

  await pressButton('Add as a new customer');

  expect(getCurrentRoute()).toEqual({ name: 'CustomerForm', params: { initialName: 'Dana' } });
});

test.each(['debt', 'payment'])('the swipe for a %s has an accessibility action', async (type) => {
  const { getCurrentRoute } = await renderScreen(LedgerScreen, { customers });

  performRowAction(/Samir/, type);

  expect(getCurrentRoute()).toEqual({ name: 'QuickEntry', params: { customerId: SAMIR.id, type } });
});

test('a swipe closes the keyboard of the search', async () => {
  await renderScreen(LedgerScreen, { customers });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  performRowAction(/Samir/, 'debt');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a swipe opens the paywall when the subscription has expired', async () => {
  const { getCurrentRoute } = await renderScreen(LedgerScreen, {
    customers,
    business: { subscriptionStatus: 'expired' },
  });

  performRowAction(/Samir/, 'debt');

  expect(getCurrentRoute().name).toBe('Paywall');
});

test('the first swipe removes the swipe hint', async () => {
  await renderScreen(LedgerScreen, { customers });
  const hint = screen.getByText(/^Swipe right/);

  performRowAction(/Samir/, 'debt');

  expect(hint).not.toBeOnTheScreen();
});

test('an empty ledger invites the first customer', async () => {
  await renderScreen(LedgerScreen);

  expect(screen.getByText('Add your first customer or import a notebook page.')).toBeOnTheScreen();
});

describe('a ledger that failed to load', () => {
  beforeEach(() =>
    renderScreen(LedgerScreen, {
      routes: { 'GET /ledger': respondWithError(503, 'service_unavailable') },
    }),
  );

  test('shows no zero total', () => {
    expect(screen.queryByText('₪0.00')).toBeNull();
  });

  test('offers a retry', () => {
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

test('Add customer opens the paywall when the subscription has expired', async () => {
  const { getCurrentRoute } = await renderScreen(LedgerScreen, {
    business: { subscriptionStatus: 'expired' },
  });

  await pressButton('Add customer');

  expect(getCurrentRoute().name).toBe('Paywall');
});
