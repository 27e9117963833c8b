import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/shared/api';
import {
  buildChequeRow,
  buildCustomerRow,
  buildCustomerWrite,
  buildEntryWrite,
  buildHistoryRow,
  buildLedgerBody,
  flushUpdates,
  pressButton,
  renderScreen,
  type RenderOptions,
} from '@/shared/testing';

import { CustomerDetailScreen } from '../screens/CustomerDetailScreen';

const CUSTOMER = buildCustomerRow({
  id: 'customer-1',
  balance: '900.00',
  phoneE164: '+972523456789',
});
const HISTORY_ROUTE = 'GET /customers/{id}/history';

function renderDetail(items: Schemas['HistoryItem'][], options: RenderOptions = {}) {
  return renderScreen(CustomerDetailScreen, {
    customers: [CUSTOMER],
    params: { customerId: CUSTOMER.id },
    routes: { [HISTORY_ROUTE]: { items, nextCursor: null } },
    ...options,
  });
}

test('a history row shows its author and the running balance', async () => {
  await renderDetail([buildHistoryRow({ note: 'Rebar', balanceAfter: '900.00' })]);

  expect(screen.getByRole('button', { name: /Rebar/ })).toHaveTextContent(
    /7 Jan · Rana.*\+₪100\.00.*₪900\.00/,
  );
});

test('an undone entry is struck through', async () => {
  await renderDetail([
    buildHistoryRow({ note: 'Rebar', undoneAt: '2027-01-08T08:00:00Z', undoneByName: 'Nabil' }),
  ]);

  expect(screen.getByText('Rebar')).toHaveStyle({ textDecorationLine: 'line-through' });
});

test('a cheque row shows its number and due date', async () => {
  await renderDetail([buildHistoryRow({ type: 'payment', cheque: buildChequeRow() })]);

  expect(screen.getByRole('button', { name: /Cheque 000417/ })).toHaveTextContent(/Due 5 Mar/);
});

test('the card shows pending and bounced cheques', async () => {
  await renderDetail([], {
    customers: [{ ...CUSTOMER, bouncedChequeCount: 2 }],
    cheques: [buildChequeRow({ customerId: CUSTOMER.id })],
  });

  expect(screen.getByTestId('customer-card')).toHaveTextContent(
    /₪500\.00 in pending cheques.*2 bounced cheques/,
  );
});

test('reaching the end of the history loads the next page', async () => {
  const firstPage = { items: [buildHistoryRow({ note: 'Rebar' })], nextCursor: 'page-2' };
  const secondPage = { items: [buildHistoryRow({ note: 'Cement' })], nextCursor: null };
  await renderDetail([], {
    routes: { [HISTORY_ROUTE]: ({ query }) => (query.cursor ? secondPage : firstPage) },
  });

  fireEvent(screen.getByText('Rebar'), 'endReached');

  expect(await screen.findByText('Cement')).toBeOnTheScreen();
});

test('reaching the end during a refetch does not discard its new rows', async () => {
  const firstPage = { items: [buildHistoryRow({ note: 'Rebar' })], nextCursor: 'page-2' };
  const { server, syncNow } = await renderDetail([], { routes: { [HISTORY_ROUTE]: firstPage } });
  let resolveRefetch: (page: object) => void = jest.fn();
  const refetchedPage = new Promise((resolve) => (resolveRefetch = resolve));
  server.routes['GET /ledger'] = buildLedgerBody({ revision: 2 });
  server.routes[HISTORY_ROUTE] = ({ query }) =>
    query.cursor ? { items: [], nextCursor: null } : refetchedPage;
  await syncNow();
  await flushUpdates();

  fireEvent(screen.getByText('Rebar'), 'endReached');
  resolveRefetch({ ...firstPage, items: [buildHistoryRow({ note: 'Sand' })] });

  expect(await screen.findByText('Sand')).toBeOnTheScreen();
});

describe('offline, a customer who was never opened', () => {
  beforeEach(() => renderDetail([], { isOffline: true, writes: [buildEntryWrite(CUSTOMER.id)] }));

  test('has the right balance', () => {
    expect(screen.getByTestId('customer-card')).toHaveTextContent(/₪1,000\.00/);
  });

  test('says that the history needs a connection', () => {
    expect(screen.getByText('The full history needs a connection.')).toBeOnTheScreen();
  });
});

test('a customer added offline has an empty history, not a missing one', async () => {
  const write = buildCustomerWrite();

  await renderDetail([], {
    isOffline: true,
    writes: [write],
    params: { customerId: write.clientId },
  });

  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});

test('Call opens the dialler', async () => {
  const { services } = await renderDetail([]);

  await pressButton('Call');

  expect(services.links.openUrl).toHaveBeenCalledWith('tel:+972523456789');
});

test('a device without a dialler says that the call did not start', async () => {
  const { services } = await renderDetail([]);
  jest.mocked(services.links.openUrl).mockRejectedValueOnce(new Error('Unable to open URL'));

  await pressButton('Call');

  expect(services.toast.show).toHaveBeenCalledWith({ message: 'The call did not start' });
});

test('archiving a customer with a balance asks first', async () => {
  const { services } = await renderDetail([]);
  await pressButton('More actions');

  await pressButton(/^Archive/);

  await waitFor(() =>
    expect(services.dialogs.confirm).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringContaining('₪900.00') }),
    ),
  );
});

test('an archived customer can be restored', async () => {
  const { getWrites } = await renderDetail([], { customers: [{ ...CUSTOMER, archived: true }] });

  await pressButton('Restore');

  expect(getWrites()).toMatchObject([{ kind: 'updateCustomer', changes: { archived: false } }]);
});

test('a recorder can neither edit nor archive', async () => {
  await renderDetail([], { role: 'recorder' });

  expect(screen.queryByLabelText(/Edit customer|More actions/)).toBeNull();
});

test('an unknown customer gets an explanation', async () => {
  await renderDetail([], { customers: [] });

  expect(screen.getByText('This customer is not in the ledger')).toBeOnTheScreen();
});

test.each(['Add debt', 'Add payment', 'Add cheque', 'Edit customer', 'Restore'])(
  '%s opens the paywall when the subscription has expired',
  async (buttonName) => {
    const { getCurrentRoute } = await renderDetail([], {
      customers: [{ ...CUSTOMER, archived: true }],
      business: { subscriptionStatus: 'expired' },
    });

    await pressButton(buttonName);

    expect(getCurrentRoute().name).toBe('Paywall');
  },
);
