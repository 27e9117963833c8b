import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildChequeRow,
  buildChequeWrite,
  buildCustomerRow,
  failNextStorageWrite,
  pressButton,
  readPendingPhotos,
  renderScreen,
  type RenderOptions,
} from '@/shared/testing';

import { ChequeSeriesScreen } from '../screens/ChequeSeriesScreen';

const CUSTOMER = buildCustomerRow({ balance: '3000.00' });
const FIRST_CHEQUE = buildChequeWrite(CUSTOMER.id, { number: '000998', dueDate: '2027-01-31' });

function renderSeries(options: RenderOptions = {}) {
  const params = { firstCheque: FIRST_CHEQUE, chequeCount: 4 };
  return renderScreen(ChequeSeriesScreen, {
    customers: [CUSTOMER],
    isOffline: true,
    params,
    ...options,
  });
}

async function correctLastCheque(label: string, text: string) {
  await pressButton(/001001/);
  fireEvent.changeText(screen.getByLabelText(label), text);
}

test('each cheque is queued as an ordinary write, with its corrections', async () => {
  const { getWrites } = await renderSeries();
  await correctLastCheque('Amount', '120.50');

  await pressButton('Save 4 cheques');

  expect(getWrites()).toMatchObject([
    { kind: 'createCheque', number: '000998', dueDate: '2027-01-31', amount: 500_00 },
    { kind: 'createCheque', number: '000999', dueDate: '2027-02-28', amount: 500_00 },
    { kind: 'createCheque', number: '001000', dueDate: '2027-03-31', amount: 500_00 },
    { kind: 'createCheque', number: '001001', dueDate: '2027-04-30', amount: 120_50 },
  ]);
});

test('a double tap saves one series', async () => {
  const { getWrites } = await renderSeries();
  fireEvent.press(screen.getByRole('button', { name: 'Save 4 cheques' }));

  await pressButton('Save 4 cheques');

  expect(getWrites()).toHaveLength(4);
});

test('the total follows a correction', async () => {
  await renderSeries();

  await correctLastCheque('Amount', '120.50');

  expect(screen.getByText('₪1,620.50')).toBeOnTheScreen();
});

test('one invalid cheque prevents the whole series', async () => {
  const { getWrites } = await renderSeries();
  await correctLastCheque('Amount', '0');

  await pressButton('Save 4 cheques');

  expect(getWrites()).toEqual([]);
});

test('an invalid cheque stays expanded with its error', async () => {
  await renderSeries();
  await correctLastCheque('Amount', '');

  await pressButton(/001001/);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount.');
});

test('full storage saves none of the cheques', async () => {
  const { getWrites } = await renderSeries();
  failNextStorageWrite();

  await pressButton('Save 4 cheques');

  expect(getWrites()).toEqual([]);
});

test('a number that is already recorded is reported', async () => {
  await renderSeries({ cheques: [buildChequeRow({ customerId: CUSTOMER.id, number: '001000' })] });

  expect(await screen.findByText(/^Already recorded/)).toBeOnTheScreen();
});

test('a number that the series repeats is reported on both cheques', async () => {
  await renderSeries();

  await correctLastCheque('Cheque number', '000998');

  expect(screen.getAllByText(/^Another cheque in this series/)).toHaveLength(2);
});

test("the form's photo is queued for the first cheque", async () => {
  const photo = { uri: 'file:///photo.jpg', mimeType: 'image/jpeg' };
  const { getWrites } = await renderSeries({
    params: { firstCheque: FIRST_CHEQUE, chequeCount: 4, photo },
  });

  await pressButton('Save 4 cheques');

  expect(await readPendingPhotos()).toMatchObject([{ entryId: getWrites()[0]?.clientId }]);
});

test("the toast's Undo cancels the whole series", async () => {
  const { getWrites, services } = await renderSeries();
  await pressButton('Save 4 cheques');
  const expectedUndos = getWrites().map(({ clientId }) => ({
    kind: 'undoEntry',
    entry: { id: clientId },
  }));

  await act(async () => jest.mocked(services.toast.show).mock.lastCall?.[0].action?.onPress());

  await waitFor(() => expect(getWrites().slice(4)).toMatchObject(expectedUndos));
});
