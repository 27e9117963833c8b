import { screen } from '@testing-library/react-native';

import {
  buildCustomerRow,
  buildEntryRow,
  failNextStorageWrite,
  pressButton,
  pressControl,
  renderScreen,
} from '@/shared/testing';

import { MergeOffer } from '../components/MergeOffer';
import { MergeCustomersScreen } from '../screens/MergeCustomersScreen';

const SAMIR = buildCustomerRow({ name: 'Samir Mansour', balance: '900.00' });
const DUPLICATE = buildCustomerRow({
  name: 'Samir Mansur',
  balance: '100.00',
  phoneE164: '+972523456789',
  createdAt: new Date().toISOString(),
});

describe('the merge screen', () => {
  async function renderMerge() {
    const customers = [SAMIR, DUPLICATE];
    const entries = customers.map(({ id }) => buildEntryRow({ customerId: id }));
    const result = await renderScreen(MergeCustomersScreen, {
      customers,
      entries,
      params: { customerId: SAMIR.id },
    });
    await pressButton(/Samir Mansur/);
    return result;
  }

  test('previews the merged account', async () => {
    await renderMerge();
    await screen.findByText('Entries');

    expect(screen.getByTestId('merge-preview')).toHaveTextContent(
      /Samir Mansour.*52 345 6789.*₪1,000.00Entries2/,
    );
  });

  test('merges into the customer who is chosen to stay', async () => {
    const { getWrites } = await renderMerge();
    await pressControl('radio', /Samir Mansur/);

    await pressButton('Merge');

    expect(getWrites()).toMatchObject([
      { kind: 'mergeCustomers', customerId: SAMIR.id, targetId: DUPLICATE.id },
    ]);
  });

  test('shows a failed save', async () => {
    await renderMerge();
    failNextStorageWrite();

    await pressButton('Merge');

    expect(screen.getByRole('alert')).toHaveTextContent(/space/);
  });
});

describe('the offer to merge', () => {
  const namesake = { ...DUPLICATE, name: SAMIR.name };

  test('proposes to keep the older customer', async () => {
    const { getCurrentRoute } = await renderScreen(MergeOffer, { customers: [namesake, SAMIR] });

    await pressButton('Review');

    expect(getCurrentRoute().params).toEqual({
      customerId: SAMIR.id,
      otherCustomerId: namesake.id,
    });
  });

  test('is not made for namesakes with different phones', async () => {
    await renderScreen(MergeOffer, {
      customers: [namesake, { ...SAMIR, phoneE164: '+972547654321' }],
    });

    expect(screen.queryByText('Review')).toBeNull();
  });

  test('ends when it is dismissed', async () => {
    await renderScreen(MergeOffer, { customers: [{ ...namesake, id: 'dismissed' }, SAMIR] });

    await pressButton('Dismiss');

    expect(screen.queryByText('Review')).toBeNull();
  });
});
