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

test.each(['pending', 'cleared', 'bounced'] as const)(
  'a duplicate of a %s cheque is reported offline',
  async (status) => {
    await renderFilledForm({
      cheques: [{ ...RECORDED, bank: 'Bank Leumi', status }],
      isOffline: true,
    });

    expect(await screen.findByText(/^Already recorded for Samir Mansour/)).toBeOnTheScreen();
  },
);

test('a due date in 2207 is refused at its field as soon as it is picked', async () => {
  const { services } = await renderForm();

  await selectDate(services, 'Due date', '2207-01-31');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Check the year/);
});

test('the drawer, the note and the received date are saved with the cheque', async () => {
  const { getWrites, services } = await renderFilledForm();
  fireEvent.changeText(screen.getByLabelText(/^Written by/), 'Lina Haddad');
  fireEvent.changeText(screen.getByLabelText(/^Note/), 'Invoice 20431');
  await selectDate(services, 'Received on, Today', '2026-11-02');

  await pressButton('Save cheque');

  expect(getWrites()).toMatchObject([
    { drawerName: 'Lina Haddad', note: 'Invoice 20431', occurredOn: '2026-11-02' },
  ]);
});

describe('"Save and add another"', () => {
  const keptValues = { occurredOn: '2026-11-02', alreadyDeducted: true };

  test('opens a new form with the received date and "Already deducted"', async () => {
    const { getCurrentRoute, services } = await renderFilledForm();
    fireEvent.press(screen.getByRole('switch', { name: /^Already deducted/ }));
    await selectDate(services, 'Received on, Today', '2026-11-02');

    await pressButton('Save and add another');

    expect(getCurrentRoute()).toMatchObject({ name: 'ChequeForm', params: { keptValues } });
  });

  test('saves the next cheque with those values', async () => {
    const { getWrites } = await renderFilledForm({ params: { keptValues } });

    await pressButton('Save cheque');

    expect(getWrites()).toMatchObject([keptValues]);
  });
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
    cheques: [bounced],
  };

  test('needs no typing', async () => {
    const { getWrites } = await renderForm(options);

    await pressButton('Save cheque');

    expect(getWrites()).toMatchObject([{ amount: 500_00, bank: 'Leumi', number: '000998' }]);
  });

  test('names the cheque that it replaces', async () => {
    const { getWrites } = await renderForm(options);

    await pressButton('Save cheque');

    expect(getWrites()).toMatchObject([{ replacesChequeId: bounced.id }]);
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
