import { screen } from '@testing-library/react-native';

import { parseCheque } from '@/shared/outbox';
import {
  buildChequeRow,
  buildCustomerRow,
  buildEntryRow,
  pressButton,
  renderScreen,
  typeText,
  type RenderOptions,
} from '@/shared/testing';

import { ChequeCorrectionScreen } from '../screens/ChequeCorrectionScreen';

const CUSTOMER = buildCustomerRow();
const CHEQUE = buildChequeRow({
  customerId: CUSTOMER.id,
  occurredOn: '2025-11-02',
  drawerName: 'Lina',
});
const PAYMENT = buildEntryRow({
  id: CHEQUE.id,
  chequeId: CHEQUE.id,
  customerId: CUSTOMER.id,
  type: 'payment',
  occurredOn: CHEQUE.occurredOn,
  note: 'Invoice 7',
});

async function renderCorrection(options: RenderOptions = {}) {
  const result = await renderScreen(ChequeCorrectionScreen, {
    customers: [CUSTOMER],
    cheques: [CHEQUE],
    entries: [PAYMENT],
    params: { cheque: parseCheque(CHEQUE) },
    isOffline: true,
    ...options,
  });
  await screen.findByLabelText('Bank');
  return result;
}

test('a new amount is one correction that keeps the other fields', async () => {
  const { getWrites } = await renderCorrection();
  await typeText('Amount', '450');

  await pressButton('Save correction');

  expect(getWrites()).toMatchObject([
    {
      kind: 'correctCheque',
      amount: 450_00,
      number: '000417',
      occurredOn: '2025-11-02',
      drawerName: 'Lina',
      note: 'Invoice 7',
    },
  ]);
});

test('a new number updates the cheque in place', async () => {
  const { getWrites } = await renderCorrection();
  await typeText('Cheque number', '000418');

  await pressButton('Save correction');

  expect(getWrites()).toEqual([expect.objectContaining({ changes: { number: '000418' } })]);
});

test('an unchanged form queues nothing', async () => {
  const { getWrites } = await renderCorrection();

  await pressButton('Save correction');

  expect(getWrites()).toEqual([]);
});

test('the cheque is no duplicate of itself', async () => {
  await renderCorrection();

  await typeText('Cheque number', '417');

  expect(screen.queryByText(/^Already recorded/)).toBeNull();
});

test("a recorder is not offered the amount of another member's cheque", async () => {
  await renderCorrection({ role: 'recorder' });

  expect(screen.queryByLabelText('Amount')).toBeNull();
});
