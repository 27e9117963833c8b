import { fireEvent, screen } from '@testing-library/react-native';

import { parseEntry } from '@/shared/outbox';
import {
  buildCustomerRow,
  buildEntryRow,
  pressButton,
  pressControl,
  renderScreen,
} from '@/shared/testing';

import { QuickEntryScreen } from '../screens/QuickEntryScreen';

const SAMIR = buildCustomerRow({
  id: 'customer-1',
  balance: '900.00',
  limitAmount: '1000.00',
  limitMode: 'block',
});
const NOUR = buildCustomerRow({ name: 'Nour Auto' });

function renderSheet(params, options = {}) {
  return renderScreen(QuickEntryScreen, {
    customers: [SAMIR, NOUR],
    params: { customerId: SAMIR.id, ...params },
    ...options,
  });
}

function typeAmount(digits) {
  for (const digit of digits) fireEvent.press(screen.getByLabelText(digit));
}

async function selectOther(label) {
  await pressControl('radio', 'Other');
  await pressButton(new RegExp(`^${label}`));
  await screen.findByRole('radio', { name: label });
}

describe('a new entry', () => {
  test('is a cash payment unless another method is chosen', async () => {
    const { getWrites } = await renderSheet({ type: 'payment' });
    typeAmount('40');

    await pressButton('Save payment');

    expect(getWrites()).toMatchObject([{ category: 'payment', paymentMethod: 'cash' }]);
  });

  test.each([
    ['payment', 'Return', 'return'],
    ['payment', 'Discount', 'discount'],
    ['payment', 'Write-off', 'write_off'],
    ['debt', 'Fee', 'fee'],
  ])('of type %s can be a %s, which has no method', async (type, label, category) => {
    const { server } = await renderSheet({ type });
    typeAmount('40');
    await selectOther(label);

    await pressButton(/^Save/);

    expect(server.getRequests('POST /entries')[0].body).toMatchObject({
      type,
      category,
      paymentMethod: null,
    });
  });

  test('can give money back by transfer', async () => {
    const { getWrites } = await renderSheet({ type: 'debt' });
    typeAmount('40');
    await selectOther('Money given back');
    await pressControl('radio', 'Transfer');

    await pressButton(/^Save/);

    expect(getWrites()).toMatchObject([{ category: 'refund', paymentMethod: 'transfer' }]);
  });

  test('loses its category when its type changes', async () => {
    const { getWrites } = await renderSheet({ type: 'payment' });
    typeAmount('40');
    await selectOther('Return');
    await pressControl('radio', 'Debt');

    await pressButton('Save debt');

    expect(getWrites()).toMatchObject([{ type: 'debt', category: 'sale', paymentMethod: null }]);
  });

  test('cannot be a write-off for a recorder', async () => {
    await renderSheet({ type: 'payment' }, { role: 'recorder' });

    await pressControl('radio', 'Other');

    expect(screen.queryByText('Write-off')).toBeNull();
  });
});

describe('a correction', () => {
  const entry = buildEntryRow({ amount: '400.00', note: 'Rebar', occurredOn: '2020-11-08' });

  function renderCorrection(options = {}) {
    return renderSheet({ correctedEntry: parseEntry(entry) }, { entries: [entry], ...options });
  }

  test('replaces the amount and keeps the other values, in one write', async () => {
    const { getWrites } = await renderCorrection();
    typeAmount('40');

    await pressButton('Save correction');

    expect(getWrites()).toMatchObject([
      {
        kind: 'correctEntry',
        entry: { id: entry.id },
        amount: 40_00,
        note: 'Rebar',
        occurredOn: '2020-11-08',
      },
    ]);
  });

  test('can move the entry to another customer', async () => {
    const { server } = await renderCorrection();
    await pressButton(/^Customer/);
    await pressControl('radio', /Nour Auto/);

    await pressButton('Save correction');

    expect(server.getRequests(`POST /entries/${entry.id}/correct`)[0].body).toMatchObject({
      customerId: NOUR.id,
    });
  });

  test('that changes nothing queues nothing', async () => {
    const { getWrites } = await renderCorrection();

    await pressButton('Save correction');

    expect(getWrites()).toEqual([]);
  });

  test.each([
    ['up to the hard limit is saved', '1000.00', '500', 1],
    ['past the hard limit is refused', '1000.00', '501', 0],
    ['that lowers a balance above the limit is saved', '100.00', '300', 1],
  ])('%s', async (_, limitAmount, digits, expectedWriteCount) => {
    const { getWrites } = await renderCorrection({ customers: [{ ...SAMIR, limitAmount }] });
    typeAmount(digits);

    await pressButton('Save correction');

    expect(getWrites()).toHaveLength(expectedWriteCount);
  });
});
