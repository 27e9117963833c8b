import { fireEvent, screen } from '@testing-library/react-native';

import { addDays, getToday } from '@/shared/lib/dates';
import {
  buildChequeRow,
  buildChequeWrite,
  buildCustomerRow,
  pressButton,
  pressControl,
  renderScreen,
  typeText,
  type RenderOptions,
} from '@/shared/testing';

import { ChequesScreen } from '../screens/ChequesScreen';

jest.mock('../hooks/useDebouncedValue');

const TODAY = getToday('Asia/Jerusalem');
const CUSTOMER = buildCustomerRow({ balance: '100.00' });
const CHEQUE = buildChequeRow({ customerId: CUSTOMER.id, amount: '200.00', dueDate: TODAY });
const CLEARED = buildChequeRow({
  customerId: CUSTOMER.id,
  number: '555',
  status: 'cleared',
  settledOn: '2026-11-03',
});

function renderCheques(options: RenderOptions = {}) {
  return renderScreen(ChequesScreen, { customers: [CUSTOMER], cheques: [CHEQUE], ...options });
}

async function searchCheques(text: string) {
  await pressButton('Search cheques');
  await typeText('Customer, bank or number', text);
}

test('an empty list says what to do next', async () => {
  await renderCheques({ cheques: [] });

  expect(screen.getByText(/^Record a post-dated cheque/)).toBeOnTheScreen();
});

test('pending cheques are grouped by due date', async () => {
  await renderCheques({
    cheques: [CHEQUE, { ...CHEQUE, id: 'late', dueDate: addDays(TODAY, -1) }],
  });

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Cheques', 'Past due', 'Next 7 days']);
});

test('a queued cheque is listed as pending sync', async () => {
  await renderCheques({ cheques: [], writes: [buildChequeWrite(CUSTOMER.id)] });

  expect(screen.getByText('Pending sync')).toBeOnTheScreen();
});

test('a row opens its cheque', async () => {
  const { getCurrentRoute } = await renderCheques();

  await pressButton(/Samir Mansour/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'ChequeDetail',
    params: { chequeId: CHEQUE.id },
  });
});

test.each([
  [/^Mark cleared/, 'the balance of Samir Mansour stays ₪100.00'],
  [/^Mark bounced/, 'the balance of Samir Mansour will be ₪300.00'],
])('%s first states the effect on the balance', async (button, expected) => {
  const { services } = await renderCheques();

  await pressButton(button);

  expect(services.dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringContaining(expected) }),
  );
});

test('a declined confirmation queues nothing', async () => {
  const { services, getWrites } = await renderCheques();
  jest.mocked(services.dialogs.confirm).mockResolvedValue(false);

  await pressButton(/^Mark bounced/);

  expect(getWrites()).toEqual([]);
});

test('a double tap bounces a cheque once', async () => {
  const { getWrites } = await renderCheques();
  fireEvent.press(screen.getByRole('button', { name: /^Mark bounced/ }));

  await pressButton(/^Mark bounced/);

  expect(getWrites()).toMatchObject([{ kind: 'bounceCheque', occurredOn: TODAY }]);
});

test('a cheque cleared offline moves to the Cleared tab', async () => {
  await renderCheques({ isOffline: true });
  await pressButton(/^Mark cleared/);

  await pressControl('radio', 'Cleared');

  expect(screen.getByText('Arab Bank · 000417')).toBeOnTheScreen();
});

test.each([/^Mark cleared/, 'Add cheque'])('%s opens the paywall when expired', async (button) => {
  const { getCurrentRoute } = await renderCheques({ business: { subscriptionStatus: 'expired' } });

  await pressButton(button);

  expect(getCurrentRoute().name).toBe('Paywall');
});

test('a search without a result names the query', async () => {
  await renderCheques();

  await searchCheques('Leumi');

  expect(screen.getByText('No cheque matches “Leumi”')).toBeOnTheScreen();
});

test('a search finds a settled cheque beyond the loaded pages', async () => {
  await renderCheques({
    routes: {
      'GET /cheques': ({ query }) =>
        query.search === '555'
          ? { items: [CLEARED], nextCursor: null }
          : { items: [{ ...CLEARED, id: 'recent', number: '1' }], nextCursor: 'next' },
    },
  });
  await pressControl('radio', 'Cleared');

  await searchCheques('555');

  expect(await screen.findByText('Arab Bank · 555', {}, { timeout: 5_000 })).toBeOnTheScreen();
});

test('a ledger that never loaded shows the failure instead of skeletons', async () => {
  await renderCheques({ routes: { 'GET /ledger': () => new Response(null, { status: 502 }) } });

  expect(await screen.findByText('The ledger could not be loaded')).toBeOnTheScreen();
});
