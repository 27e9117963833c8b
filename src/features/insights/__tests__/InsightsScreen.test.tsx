import { fireEvent, screen } from '@testing-library/react-native';

import { buildChequeRow, renderScreen } from '@/shared/testing';

import { InsightsScreen } from '../screens/InsightsScreen';

function buildMonth(month: string, debts = '0.00') {
  return { month, debts, payments: '0.00', adjustments: '0.00' };
}

const EMPTY_INSIGHTS = {
  ageingBuckets: ['0.00', '0.00', '0.00', '0.00'],
  months: [buildMonth('2027-01-01')],
  today: '2027-01-08',
  firstEntryOn: null,
};

const routes = {
  'GET /insights': {
    ...EMPTY_INSIGHTS,
    ageingBuckets: ['100.00', '0.00', '0.00', '900.00'],
    months: [buildMonth('2026-12-01', '640.00'), buildMonth('2027-01-01', '150.00')],
    firstEntryOn: '2026-10-31',
  },
  'GET /insights/months': { items: [buildMonth('2026-10-01'), buildMonth('2026-11-01', '75.00')] },
};

test('an age bucket opens its customers', async () => {
  const { getCurrentRoute } = await renderScreen(InsightsScreen, { routes });

  fireEvent.press(await screen.findByRole('button', { name: 'Over 90 days: ₪900.00' }));

  expect(getCurrentRoute()).toEqual({ name: 'AgeingBucket', params: { index: 3 } });
});

test('selecting a month shows its totals', async () => {
  await renderScreen(InsightsScreen, { routes });

  fireEvent.press(await screen.findByRole('radio', { name: /December 2026/ }));

  expect(screen.getByText('₪640.00')).toBeOnTheScreen();
});

test('the scale covers the largest month', async () => {
  await renderScreen(InsightsScreen, { routes });

  expect(await screen.findByText(/800/, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('earlier months continue before the first one shown', async () => {
  const { server } = await renderScreen(InsightsScreen, { routes });

  fireEvent.press(await screen.findByRole('button', { name: 'Earlier months' }));

  expect(await screen.findByText('₪75.00')).toBeOnTheScreen();
  expect(server.getRequests('GET /insights/months')[0]?.query).toEqual({ to: '2026-11-01' });
});

test('earlier months stop at the first entry', async () => {
  await renderScreen(InsightsScreen, { routes });

  fireEvent.press(await screen.findByRole('button', { name: 'Earlier months' }));

  await screen.findByText('₪75.00');
  expect(screen.getByRole('button', { name: 'Earlier months' })).toBeDisabled();
});

test('the selected month opens its report', async () => {
  const { getCurrentRoute } = await renderScreen(InsightsScreen, { routes });

  fireEvent.press(await screen.findByRole('button', { name: 'See report' }));

  expect(getCurrentRoute()).toEqual({ name: 'PeriodReport', params: { month: '2027-01-01' } });
});

test('pending cheques come from the stored ledger', async () => {
  const cheques = [buildChequeRow({ amount: '2500.00' })];

  await renderScreen(InsightsScreen, { routes, cheques });

  expect(await screen.findByText('₪2,500.00')).toBeOnTheScreen();
});

test('a ledger without entries shows the empty state', async () => {
  await renderScreen(InsightsScreen, { routes: { 'GET /insights': EMPTY_INSIGHTS } });

  expect(await screen.findByText('Nothing to show yet')).toBeOnTheScreen();
});

test('offline, the screen says that it needs a connection', async () => {
  await renderScreen(InsightsScreen, { isOffline: true });

  expect(await screen.findByText('Up-to-date figures need a connection.')).toBeOnTheScreen();
});
