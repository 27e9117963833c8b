import { screen } from '@testing-library/react-native';

import {
  buildCustomerRow,
  buildEntryRow,
  pressButton,
  pressControl,
  renderScreen,
} from '@/shared/testing';

import { CustomerDetailScreen } from '../screens/CustomerDetailScreen';
import { LedgerScreen } from '../screens/LedgerScreen';

const PARTLY_DUE = buildCustomerRow({ name: 'Mansour', balance: '500.00', termDays: 30 });
const NOT_DUE = buildCustomerRow({ name: 'Galilee', balance: '200.00', termDays: 30 });
const customers = [PARTLY_DUE, NOT_DUE];
const entries = customers.map(({ id }) =>
  buildEntryRow({ customerId: id, amount: '200.00', occurredOn: '2099-01-01' }),
);
const DETAIL_OPTIONS = { customers, entries, params: { customerId: PARTLY_DUE.id } };

test('customer detail shows what is due now', async () => {
  await renderScreen(CustomerDetailScreen, DETAIL_OPTIONS);

  expect(await screen.findByText(/300\.00.* due now/)).toBeOnTheScreen();
});

test('customer detail shows no amount due until the history has arrived', async () => {
  await renderScreen(CustomerDetailScreen, { ...DETAIL_OPTIONS, isHistoryPending: true });

  expect(screen.queryByText(/due now/)).toBeNull();
});

test('the filter lists only the customers with an amount due, and shows it', async () => {
  await renderScreen(LedgerScreen, { customers, entries });
  await pressButton(/filter/i);

  await pressControl('radio', 'Due now');
  await pressButton('Done');

  expect(await screen.findByText(/300\.00.* due now/)).toBeOnTheScreen();
  expect(screen.queryByText('Galilee')).toBeNull();
});
