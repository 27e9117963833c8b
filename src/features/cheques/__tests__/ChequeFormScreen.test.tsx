import { fireEvent, screen } from '@testing-library/react-native';

import { getToday } from '@/shared/lib/dates';
import { parseCheque } from '@/shared/outbox';
import {
  buildChequeRow,
  buildChequeWrite,
  buildCustomerRow,
  createTestPush,
  failNextStorageWrite,
  flushUpdates,
  pressButton,
  readPendingPhotos,
  renderScreen,
  respondWithError,
  selectDate,
  takePhoto,
  type RenderOptions,
} from '@/shared/testing';

import { ChequeFormScreen } from '../screens/ChequeFormScreen';

jest.mock('../hooks/useDebouncedValue');

const CUSTOMER = buildCustomerRow({ balance: '300.00' });
const RECORDED = buildChequeRow({ customerId: CUSTOMER.id, bank: 'Leumi', number: '000998' });

function renderForm(options: RenderOptions = {}) {
  const params = { customerId: CUSTOMER.id, ...options.params };
  return renderScreen(ChequeFormScreen, { customers: [CUSTOMER], ...options, params });
}

async function renderFilledForm(options: RenderOptions = {}) {
  const result = await renderForm(options);
  fireEvent.changeText(screen.getByLabelText('Amount'), '200');
  fireEvent.changeText(screen.getByLabelText('Bank'), 'Leumi');
  fireEvent.changeText(screen.getByLabelText('Cheque number'), '000998');
  await selectDate(result.services, 'Due date', '2027-01-31');
  return result;
}

test("a cheque is queued with its number as text and the business's date", async () => {
  const { getWrites } = await renderFilledForm();

  await pressButton('Save cheque');

  expect(getWrites()).toMatchObject([
    {
      kind: 'createCheque',
      customerId: CUSTOMER.id,
      amount: 200_00,
      bank: 'Leumi',
      number: '000998',
      dueDate: '2027-01-31',
      occurredOn: getToday('Asia/Jerusalem'),
      alreadyDeducted: false,
    },
  ]);
});

test('a double tap saves one cheque', async () => {
  const { getWrites } = await renderFilledForm();
  fireEvent.press(screen.getByRole('button', { name: 'Save cheque' }));

  await pressButton('Save cheque');

  expect(getWrites()).toHaveLength(1);
});

test('the "Already deducted" switch is saved with the cheque', async () => {
  const { getWrites } = await renderFilledForm();
  fireEvent.press(screen.getByRole('switch', { name: /^Already deducted/ }));

  await pressButton('Save cheque');

  expect(getWrites()).toMatchObject([{ alreadyDeducted: true }]);
});

test('a form opened without a customer requires one', async () => {
  await renderFilledForm({ params: { customerId: undefined } });

  await pressButton('Save cheque');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Choose the customer/);
});

test('a business without customers is asked to add one', async () => {
  await renderForm({ customers: [] });

  expect(screen.getByRole('button', { name: 'Add customer' })).toBeOnTheScreen();
});

test('a suggestion fills in the bank offline', async () => {
  await renderForm({ cheques: [RECORDED], isOffline: true });

  await pressButton('Leumi');

  expect(screen.getByLabelText('Bank')).toHaveDisplayValue('Leumi');
});

test('a duplicate of a pending cheque is reported offline', async () => {
  await renderFilledForm({ cheques: [RECORDED], isOffline: true });

  expect(screen.getByText(/^Already recorded for Samir Mansour/)).toBeOnTheScreen();
});

test('a duplicate of an old settled cheque is found on the server', async () => {
  await renderFilledForm({
    routes: {
      'GET /cheques': ({ query }) => ({
        items: query.number === '000998' ? [{ ...RECORDED, status: 'cleared' }] : [],
        nextCursor: null,
      }),
    },
  });

  expect(await screen.findByText(/\(Cleared\)/, {}, { timeout: 5_000 })).toBeOnTheScreen();
});

test('a series opens its preview', async () => {
  const { getCurrentRoute } = await renderFilledForm();
  fireEvent.press(screen.getByRole('switch', { name: /^Monthly series/ }));
  fireEvent.changeText(screen.getByLabelText('Number of cheques'), '4');

  await pressButton('Review cheques');

  expect(getCurrentRoute()).toMatchObject({
    name: 'ChequeSeries',
    params: { chequeCount: 4, firstCheque: { number: '000998' } },
  });
});

test('a save that storage refuses is shown in the open form', async () => {
  await renderFilledForm({ isOffline: true });
  failNextStorageWrite();

  await pressButton('Save cheque');

  expect(screen.getByRole('alert')).toHaveTextContent(/storage|space/i);
});

test('leaving a filled form asks first', async () => {
  const { services } = await renderFilledForm();

  await pressButton('Back');

  expect(services.dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Discard changes?' }),
  );
});

test.each([
  ['requestable', 1],
  ['denied', 0],
] as const)('with the permission %s, a save prompts %i times', async (permission, expected) => {
  const push = createTestPush({ getPermission: async () => permission });
  await renderFilledForm({ services: { push } });

  await pressButton('Save cheque');

  expect(push.requestPermission).toHaveBeenCalledTimes(expected);
});

test('a refused cheque is corrected under its own id and date', async () => {
  const write = buildChequeWrite(CUSTOMER.id, { occurredOn: '2020-05-01' });
  const { server } = await renderForm({
    writes: [write],
    params: { refusedClientId: write.clientId },
    routes: { 'POST /cheques': respondWithError(422, 'validation_failed') },
  });
  fireEvent.changeText(screen.getByLabelText('Amount'), '450');

  await pressButton('Save cheque');
  await flushUpdates();

  expect(server.getRequests('POST /cheques')).toMatchObject([
    { body: { clientId: write.clientId, amount: '450.00', occurredOn: '2020-05-01' } },
  ]);
});

describe('recording a bounced cheque again', () => {
  const bounced = { ...RECORDED, status: 'bounced' } as const;
  const options = {
    params: { bouncedCheque: parseCheque(bounced) },
    routes: { 'GET /cheques': { items: [bounced], nextCursor: null } },
  };

  test('needs no typing', async () => {
    const { getWrites } = await renderForm(options);

    await pressButton('Save cheque');

    expect(getWrites()).toMatchObject([{ amount: 500_00, bank: 'Leumi', number: '000998' }]);
  });

  test('is not reported as a duplicate', async () => {
    await renderForm(options);
    await flushUpdates();

    expect(screen.queryByText(/^Already recorded/)).toBeNull();
  });
});

test('a photo is queued for the saved cheque', async () => {
  const { getWrites, services } = await renderFilledForm();
  await takePhoto(services);

  await pressButton('Save cheque');

  expect(await readPendingPhotos()).toMatchObject([{ entryId: getWrites()[0]?.clientId }]);
});
