import { screen } from '@testing-library/react-native';

import { addDays, getToday } from '@/shared/lib/dates';
import { pressButton, renderScreen } from '@/shared/testing';

import { SubscriptionBanner } from '../components/SubscriptionBanner';

function renderDuringSetup(dayCount: number, services = ['billing']) {
  const setupEndsAt = `${addDays(getToday('Asia/Jerusalem'), dayCount)}T10:00:00Z`;
  return renderScreen(SubscriptionBanner, {
    business: { subscriptionStatus: 'setup', setupEndsAt },
    routes: { 'GET /capabilities': { services } },
  });
}

test.each([
  [7, '7 days of free setup left'],
  [1, '1 day of free setup left'],
  [0, 'Free setup ends today'],
])('counts down with %i days left', async (dayCount, expectedText) => {
  await renderDuringSetup(dayCount);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows nothing in the first week', async () => {
  await renderDuringSetup(8);

  expect(screen.queryByText(/setup/)).toBeNull();
});

test('shows no countdown where the setup period does not end', async () => {
  await renderDuringSetup(1, []);

  expect(screen.queryByText(/setup/)).toBeNull();
});

test('keeps the last known status while offline', async () => {
  await renderScreen(SubscriptionBanner, {
    business: { subscriptionStatus: 'expired' },
    isOffline: true,
  });

  expect(screen.getByText('The ledger is read-only')).toBeOnTheScreen();
});

test('opens the paywall', async () => {
  const { getCurrentRoute } = await renderDuringSetup(3);

  await pressButton('Subscribe');

  expect(getCurrentRoute().name).toBe('Paywall');
});
