import { screen } from '@testing-library/react-native';

import type { Billing } from '@/shared/services';
import {
  buildProfile,
  pressButton,
  renderScreen,
  respondWithError,
  type RenderOptions,
} from '@/shared/testing';

import { PaywallScreen } from '../screens/PaywallScreen';

const PLAN = { title: 'Dueleaf Monthly', price: '₪39.90' };
const RECEIPT_ROUTE = 'POST /subscription/receipts';

function renderPaywall(billing: Partial<Billing> = {}, options: RenderOptions = {}) {
  return renderScreen(PaywallScreen, {
    business: { subscriptionStatus: 'expired' },
    routes: { [RECEIPT_ROUTE]: { ...buildProfile().business, subscriptionStatus: 'active' } },
    services: {
      billing: {
        getStatus: async () => ({ state: 'expired', plan: PLAN }),
        purchase: async (businessId) => `purchased for ${businessId}`,
        restore: async () => 'restored',
        ...billing,
      },
    },
    ...options,
  });
}

test('shows the plan, its price and period, and the legal links', async () => {
  await renderPaywall();

  for (const text of [PLAN.title, /39\.90/, /a month/, 'Terms', 'Privacy']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ['Subscribe', 'purchased for business-1'],
  ['Restore purchase', 'restored'],
])('submits the receipt from %s', async (buttonName, receipt) => {
  const { server } = await renderPaywall();

  await pressButton(buttonName);

  expect(server.getRequests(RECEIPT_ROUTE).map(({ body }) => body)).toEqual([{ receipt }]);
});

test('closes once the server has accepted the receipt', async () => {
  const { getCurrentRoute } = await renderPaywall();

  await pressButton('Subscribe');

  expect(getCurrentRoute().name).toBe('Previous');
});

test.each([
  [/You were not charged/, 'Subscribe', { purchase: async () => null }],
  [/could not complete/, 'Subscribe', { purchase: () => Promise.reject(new Error('declined')) }],
  [/no active subscription/, 'Restore purchase', { restore: async () => null }],
])('explains an outcome of the store with %s', async (message, buttonName, billing) => {
  await renderPaywall(billing);

  await pressButton(buttonName);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test.each([
  [/no active subscription/, { ...buildProfile().business, subscriptionStatus: 'expired' }],
  [/could not be confirmed/, respondWithError(422, 'validation_failed')],
])('explains an answer of the server with %s', async (message, response) => {
  await renderPaywall({}, { routes: { [RECEIPT_ROUTE]: response } });

  await pressButton('Restore purchase');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('does not offer a second purchase while the first is unconfirmed', async () => {
  await renderPaywall(
    {},
    { routes: { [RECEIPT_ROUTE]: respondWithError(503, 'service_unavailable') } },
  );

  await pressButton('Subscribe');

  await screen.findByText(/will not pay twice/);
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('offers nothing to buy when no store is attached', async () => {
  await renderPaywall({ getStatus: async () => ({ state: 'unavailable' }) });

  await screen.findByText(/cannot be bought/);
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('loads the price again on Retry', async () => {
  const getStatus = jest.fn().mockResolvedValue({ state: 'setup', plan: PLAN });
  await renderPaywall({ getStatus: getStatus.mockRejectedValueOnce(new Error('timeout')) });

  await pressButton('Retry');

  expect(await screen.findByText(PLAN.title)).toBeOnTheScreen();
});

test('takes no payment while the server is unreachable', async () => {
  await renderPaywall({}, { isOffline: true });

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

test('refers a recorder to the owner', async () => {
  await renderPaywall({}, { role: 'recorder' });

  expect(screen.getByText(/ask the owner/)).toBeOnTheScreen();
});

test('closes for a recorder whose business is subscribed again', async () => {
  const routes = { 'GET /me': buildProfile({ role: 'recorder' }) };

  const { getCurrentRoute } = await renderPaywall({}, { routes });

  expect(getCurrentRoute().name).toBe('Previous');
});

test('offers only Restore when the store holds a receipt that the server lacks', async () => {
  await renderPaywall({
    getStatus: async () => ({ state: 'active', plan: PLAN, receipt: 'paid' }),
  });

  expect(await screen.findByText('Restore purchase')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).not.toBeOnTheScreen();
});
