import { fireEvent, screen } from '@testing-library/react-native';

import { buildCustomerRow, renderScreen } from '@/shared/testing';

import { AgeingBucketScreen } from '../screens/AgeingBucketScreen';

const customer = buildCustomerRow({ name: 'Samir', balance: '500.00' });

function renderBucket(items = [{ customerId: customer.id, amount: '200.00' }]) {
  return renderScreen(AgeingBucketScreen, {
    params: { index: 3 },
    customers: [customer],
    routes: { 'GET /insights/ageing/3': { items } },
  });
}

test("a row shows the bucket's share of the balance", async () => {
  await renderBucket();

  expect(await screen.findByText('₪200.00 of ₪500.00')).toBeOnTheScreen();
});

test('one tap opens the reminder', async () => {
  const { getCurrentRoute } = await renderBucket();

  fireEvent.press(await screen.findByRole('button', { name: 'Remind Samir' }));

  expect(getCurrentRoute()).toEqual({ name: 'Reminder', params: { customerId: customer.id } });
});

test('an empty bucket shows the empty state', async () => {
  await renderBucket([]);

  expect(await screen.findByText('No debt of this age')).toBeOnTheScreen();
});
