import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildCustomerRow,
  buildCustomerWrite,
  buildLedgerBody,
  pressButton,
  renderScreen,
  respondWithError,
  selectDate,
  type RenderOptions,
} from '@/shared/testing';

import { CustomerFormScreen } from '../screens/CustomerFormScreen';

const OSAMA = buildCustomerRow({
  name: 'أُسامة',
  phoneE164: '+972523456789',
  limitAmount: '2400.00',
});

function renderForm(options: RenderOptions = {}) {
  return renderScreen(CustomerFormScreen, { customers: [OSAMA], params: {}, ...options });
}

function fillFields(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

function selectOptions(...labels: string[]) {
  for (const label of labels) fireEvent.press(screen.getByLabelText(label));
}

test('every field is saved', async () => {
  const { getWrites } = await renderForm();
  fillFields({ Name: ' Dana ', Phone: '054-765-4321', 'Debt limit': '١٬٢٠٠', 'Days to pay': '30' });
  selectOptions('Block', 'Month end', 'Hebrew', 'Formal', 'Remind every month');

  await pressButton('Save');

  expect(getWrites()).toMatchObject([
    {
      kind: 'createCustomer',
      fields: {
        name: 'Dana',
        phoneE164: '+972547654321',
        limitAmount: 1200_00,
        limitMode: 'block',
        termDays: 30,
        termStart: 'month_end',
        language: 'he',
        tone: 'formal',
        autoRemind: true,
      },
    },
  ]);
});

test('what a new customer already owes is saved as an opening balance', async () => {
  const { getWrites } = await renderForm();
  fillFields({ Name: 'Dana', 'Already owes': '47,5' });

  await pressButton('Save');

  const [customer, debt] = getWrites();
  expect(debt).toMatchObject({
    type: 'debt',
    category: 'opening',
    amount: 47_50,
    customerId: customer?.clientId,
  });
});

test.each<[Record<string, string>, RegExp]>([
  [{ Name: ' ' }, /Fill in this field/],
  [{ Name: '\u200f' }, /Fill in this field/],
  [{ Name: 'Dana', 'Debt limit': '-5' }, /below zero/],
  [{ Name: 'x'.repeat(121) }, /120/],
  [{ Name: 'Dana', Phone: '052' }, /Check the phone number/],
  [{ Name: 'Dana', 'Debt limit': '18.375' }, /two decimals/],
])('%j is refused with the cause', async (values, expected) => {
  await renderForm();
  fillFields(values);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test('an opening debt keeps the date that was chosen', async () => {
  const { getWrites, services } = await renderForm();
  fillFields({ Name: 'Dana', 'Already owes': '900' });
  await selectDate(services, 'Owed since, Today', '2020-11-08');

  await pressButton('Save');

  expect(getWrites()[1]).toMatchObject({ occurredOn: '2020-11-08' });
});

test('a limit of 0 is accepted', async () => {
  const { getWrites } = await renderForm();
  fillFields({ Name: 'Dana', 'Debt limit': '0' });

  await pressButton('Save');

  expect(getWrites()).toMatchObject([{ fields: { limitAmount: 0 } }]);
});

test('a third decimal in dinars is rounded in one tap', async () => {
  await renderForm({ business: { currency: 'JOD' } });
  fillFields({ 'Already owes': '18.375' });

  await pressButton('Round to 18.38');

  expect(screen.getByLabelText('Already owes')).toHaveDisplayValue('18.38');
});

test('a hard limit below the opening debt is refused', async () => {
  await renderForm();
  fillFields({ Name: 'Dana', 'Already owes': '200', 'Debt limit': '100' });
  selectOptions('Block');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/cannot be below what is already owed/);
});

test.each<[Record<string, string>, RegExp]>([
  [{ Name: 'اسامه' }, /Same name/],
  [{ Name: 'كراج اسامه' }, /Similar name/],
  [{ Phone: '+972 052-345-6789' }, /Same phone/],
])('%j shows the customer that it may duplicate', async (values, expected) => {
  await renderForm();

  fillFields(values);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a phone number that was searched for fills the phone field', async () => {
  await renderForm({ params: { initialName: '0547654321' } });

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('054-765-4321');
});

test('a recorder cannot set a limit', async () => {
  await renderForm({ role: 'recorder' });

  expect(screen.queryByLabelText('Debt limit')).toBeNull();
});

test('an edit does not revert a field that another member changed meanwhile', async () => {
  const { getWrites, server, syncNow } = await renderForm({ params: { customerId: OSAMA.id } });
  server.routes['GET /ledger'] = buildLedgerBody({
    revision: 2,
    customers: [{ ...OSAMA, tone: 'formal' }],
  });
  await syncNow();
  fillFields({ 'Debt limit': '' });

  await pressButton('Save');

  expect(getWrites()[0]).toHaveProperty('changes', { limitAmount: null });
});

test('an edit that changes nothing queues nothing', async () => {
  const { getWrites } = await renderForm({ params: { customerId: OSAMA.id } });

  await pressButton('Save');

  expect(getWrites()).toEqual([]);
});

test('a refused customer is corrected under its original client id', async () => {
  const write = buildCustomerWrite('Nour Auto');
  const { getWrites, server } = await renderForm({
    writes: [write],
    routes: { 'POST /customers': respondWithError(422, 'validation_failed') },
    params: { refusedClientId: write.clientId },
  });
  server.isOffline = true;
  fillFields({ Phone: '00970 59 912 3456' });

  await pressButton('Save');

  expect(getWrites()).toMatchObject([
    {
      clientId: write.clientId,
      status: 'queued',
      fields: { name: 'Nour Auto', phoneE164: '+970599123456' },
    },
  ]);
});
