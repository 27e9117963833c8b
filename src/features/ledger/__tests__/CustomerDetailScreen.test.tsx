import { screen, waitFor } from '@testing-library/react-native';

import {
  buildChequeRow,
  buildCustomerRow,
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

function renderDetail(options: RenderOptions = {}) {
  return renderScreen(CustomerDetailScreen, {
    customers: [CUSTOMER],
    params: { customerId: CUSTOMER.id },
    ...options,
  });
}

test('the card shows pending and bounced cheques', async () => {
  await renderDetail({
    customers: [{ ...CUSTOMER, bouncedChequeCount: 2 }],
    cheques: [buildChequeRow({ customerId: CUSTOMER.id })],
  });

  expect(screen.getByTestId('customer-card')).toHaveTextContent(
    /₪500\.00 in pending cheques.*2 bounced cheques/,
  );
});

test('a merged duplicate opens the customer that was kept', async () => {
  const duplicate = buildCustomerRow({ name: 'Samir', mergedIntoId: CUSTOMER.id });

  await renderDetail({ customers: [CUSTOMER, duplicate], params: { customerId: duplicate.id } });

  expect(screen.getByTestId('customer-card')).toHaveTextContent(/Samir Mansour/);
});

test('Call opens the dialler', async () => {
  const { services } = await renderDetail();

  await pressButton('Call');

  expect(services.links.openUrl).toHaveBeenCalledWith('tel:+972523456789');
});

test('a device without a dialler says that the call did not start', async () => {
  const { services } = await renderDetail();
  jest.mocked(services.links.openUrl).mockRejectedValueOnce(new Error('Unable to open URL'));

  await pressButton('Call');

  expect(services.toast.show).toHaveBeenCalledWith({ message: 'The call did not start' });
});

test('archiving a customer with a balance asks first', async () => {
  const { services } = await renderDetail();
  await pressButton('More actions');

  await pressButton(/^Archive/);

  await waitFor(() =>
    expect(services.dialogs.confirm).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringContaining('₪900.00') }),
    ),
  );
});

test('an archived customer can be restored', async () => {
  const { getWrites } = await renderDetail({ customers: [{ ...CUSTOMER, archived: true }] });

  await pressButton('Restore');

  expect(getWrites()).toMatchObject([{ kind: 'updateCustomer', changes: { archived: false } }]);
});

test('a recorder can neither edit nor archive', async () => {
  await renderDetail({ role: 'recorder' });

  expect(screen.queryByLabelText(/Edit customer|More actions/)).toBeNull();
});

test('an unknown customer gets an explanation', async () => {
  await renderDetail({ customers: [] });

  expect(screen.getByText('This customer is not in the ledger')).toBeOnTheScreen();
});

test.each(['Add debt', 'Add payment', 'Add cheque', 'Edit customer', 'Restore'])(
  '%s opens the paywall when the subscription has expired',
  async (buttonName) => {
    const { getCurrentRoute } = await renderDetail({
      customers: [{ ...CUSTOMER, archived: true }],
      business: { subscriptionStatus: 'expired' },
    });

    await pressButton(buttonName);

    expect(getCurrentRoute().name).toBe('Paywall');
  },
);
