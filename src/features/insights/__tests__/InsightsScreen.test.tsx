import { fireEvent, screen } from '@testing-library/react-native';

import { buildChequeRow, renderScreen } from '@/shared/testing';

import { InsightsScreen } from '../screens/InsightsScreen';

const EMPTY_INSIGHTS = {
  ageingBuckets: ['0.00', '0.00', '0.00', '0.00'],
  months: [{ month: '2027-01-01', debts: '0.00', payments: '0.00' }],
  today: '2027-01-08',
  members: [],
};

const INSIGHTS = {
  ...EMPTY_INSIGHTS,
  ageingBuckets: ['100.00', '0.00', '0.00', '900.00'],
  months: [
    { month: '2026-12-01', debts: '640.00', payments: '0.00' },
    { month: '2027-01-01', debts: '150.00', payments: '50.00' },
  ],
  members: [
    { memberId: 'rana', memberName: 'Rana', debts: '0.00', payments: '35.00', cheques: '0.00' },
  ],
};

const routes = { 'GET /insights': INSIGHTS };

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

test("a member's totals are listed", async () => {
  await renderScreen(InsightsScreen, { routes });

  expect(await screen.findByText('₪35.00')).toBeOnTheScreen();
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
