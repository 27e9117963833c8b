import { screen } from '@testing-library/react-native';

import { parseCustomer } from '@/shared/outbox';
import { buildChequeRow, buildCustomerRow, renderScreen } from '@/shared/testing';

import { PendingChequesNotice } from '../components/PendingChequesNotice';

const CUSTOMER = buildCustomerRow({ limitAmount: '12000.00' });
const CHEQUE = buildChequeRow({ customerId: CUSTOMER.id, amount: '11000.00' });

function renderNotice(newBalance: number) {
  const Notice = () => (
    <PendingChequesNotice customer={parseCustomer(CUSTOMER)} newBalance={newBalance} />
  );
  return renderScreen(Notice, { customers: [CUSTOMER], cheques: [CHEQUE, buildChequeRow()] });
}

test('the notice gives the excess of the balance and the pending cheques together', async () => {
  await renderNotice(1500_00);

  expect(screen.getByText('With pending cheques, ₪500.00 over the limit')).toBeOnTheScreen();
});

test('there is no notice at exactly the limit', async () => {
  await renderNotice(1000_00);

  expect(screen.queryByText(/over the limit/)).toBeNull();
});
