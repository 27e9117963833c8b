import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/shared/api';
import { parseCheque } from '@/shared/outbox';
import {
  buildChequeRow,
  buildChequeWrite,
  buildCustomerRow,
  buildHistoryRow,
  pressButton,
  renderScreen,
  type RenderOptions,
} from '@/shared/testing';

import { ChequeDetailScreen } from '../screens/ChequeDetailScreen';

/** After a debt of 800, and a cheque of 500 that bounced. */
const CUSTOMER = buildCustomerRow({ balance: '800.00', bouncedChequeCount: 1 });
const BOUNCED = buildChequeRow({
  customerId: CUSTOMER.id,
  status: 'bounced',
  bounceEntryId: 'bounce-1',
});
const DETAIL: Schemas['ChequeDetail'] = {
  ...BOUNCED,
  customerName: CUSTOMER.name,
  canUndo: true,
  paymentEntry: buildHistoryRow({ id: BOUNCED.id, type: 'payment', createdBy: 'member-2' }),
  bounceEntry: buildHistoryRow({ id: 'bounce-1', type: 'cheque_bounce', createdBy: 'member-1' }),
  events: [
    {
      action: 'cheque_recorded',
      memberName: 'Rana',
      at: '2020-01-05T08:00:00Z',
      clientId: BOUNCED.id,
    },
    {
      action: 'cheque_bounced',
      memberName: 'Rami',
      at: '2020-03-06T12:30:00Z',
      clientId: 'bounce-1',
    },
  ],
};

async function renderDetail(options: RenderOptions = {}) {
  const result = await renderScreen(ChequeDetailScreen, {
    customers: [CUSTOMER],
    params: { chequeId: BOUNCED.id },
    routes: { 'GET /cheques/{id}': DETAIL },
    ...options,
  });
  await screen.findByText(/^History$|needs a connection/);
  return result;
}

test('the history says who acted and when, in business time', async () => {
  await renderDetail();

  expect(screen.getByText('Rami · 6 Mar 2020, 14:30')).toBeOnTheScreen();
});

test('cancelling a bounced cheque leaves the balance at the debt', async () => {
  const { services } = await renderDetail();

  await pressButton('Undo and cancel cheque');

  expect(services.dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringContaining('₪800.00') }),
  );
});

test('a cancelled cheque offers no action', async () => {
  await renderDetail();

  await pressButton('Undo and cancel cheque');

  expect(screen.queryByRole('button', { name: /Undo|Mark|Record again/ })).toBeNull();
});

test('undoing the bounce lets the cheque be settled again', async () => {
  await renderDetail();

  await pressButton('Undo bounce');

  expect(screen.getByRole('button', { name: /^Mark cleared/ })).toBeOnTheScreen();
});

test('"Record again" opens the form on the bounced cheque', async () => {
  const { getCurrentRoute } = await renderDetail();

  await pressButton('Record again');

  expect(getCurrentRoute()).toMatchObject({
    name: 'ChequeForm',
    params: { bouncedCheque: { id: BOUNCED.id } },
  });
});

test("a recorder can undo their own bounce but not another member's cheque", async () => {
  await renderDetail({ role: 'recorder' });

  expect(screen.getByRole('button', { name: /^Undo/ })).toHaveAccessibleName('Undo bounce');
});

test('a queued cheque opens offline with its author', async () => {
  const write = buildChequeWrite(CUSTOMER.id);

  await renderDetail({ writes: [write], params: { chequeId: write.clientId }, isOffline: true });

  expect(screen.getByText(/^Rami · /)).toBeOnTheScreen();
});

test('a settled cheque opens offline from the row that was tapped', async () => {
  const params = { chequeId: BOUNCED.id, cheque: parseCheque(BOUNCED) };

  await renderDetail({ params, isOffline: true });

  expect(screen.getByText('Bounced')).toBeOnTheScreen();
});

test('an unknown cheque says that it needs a connection', async () => {
  await renderDetail({ isOffline: true });

  expect(screen.getByText(/^This cheque is not saved on this phone/)).toBeOnTheScreen();
});

test.each(['Undo bounce', 'Record again'])(
  '%s opens the paywall when the subscription has expired',
  async (buttonName) => {
    const { getCurrentRoute } = await renderDetail({ business: { subscriptionStatus: 'expired' } });

    await pressButton(buttonName);

    expect(getCurrentRoute().name).toBe('Paywall');
  },
);
