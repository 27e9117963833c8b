import { fireEvent, screen } from '@testing-library/react-native';

import type { DeviceContact } from '@/shared/services';
import { buildCustomerRow, pressButton, renderScreen } from '@/shared/testing';

import { CustomerFormScreen } from '../screens/CustomerFormScreen';

const CUSTOMER = buildCustomerRow({ name: 'Abu Fadi', phoneE164: '+972525550100' });
const MOBILE = { label: 'mobile', number: '052-555-0177' };
const WORK = { label: 'work', number: '04-655-0123' };

async function renderForm(phones: DeviceContact['phones'], params = {}) {
  const pickContact = jest.fn().mockResolvedValue({ name: 'Fadi Khoury', phones });
  const options = { params, customers: [CUSTOMER], services: { contacts: { pickContact } } };
  return { ...(await renderScreen(CustomerFormScreen, options)), pickContact };
}

test("a contact fills a new customer's name and phone", async () => {
  const { getWrites } = await renderForm([MOBILE]);
  await pressButton('Choose from contacts');

  await pressButton('Save');

  expect(getWrites()).toMatchObject([
    { fields: { name: 'Fadi Khoury', phoneE164: '+972525550177' } },
  ]);
});

test('the user chooses among several numbers', async () => {
  await renderForm([WORK, MOBILE]);
  await pressButton('Choose from contacts');

  await pressButton(/Mobile/);

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('052-555-0177');
});

test('a contact without a number is explained', async () => {
  await renderForm([]);

  await pressButton('Choose from contacts');

  expect(screen.getByText(/has no phone number/)).toBeOnTheScreen();
});

test("a contact without a number does not inherit the previous contact's", async () => {
  const { pickContact } = await renderForm([MOBILE]);
  await pressButton('Choose from contacts');
  pickContact.mockResolvedValue({ name: 'Noam', phones: [] });

  await pressButton('Choose from contacts');

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('');
});

test("a contact changes only an existing customer's phone", async () => {
  const { getWrites } = await renderForm([MOBILE], { customerId: CUSTOMER.id });
  await pressButton('Choose from contacts');

  await pressButton('Save');

  expect(getWrites()[0]).toHaveProperty('changes', { phoneE164: '+972525550177' });
});

test('cancelling the picker keeps the typed name', async () => {
  const { pickContact } = await renderForm([]);
  pickContact.mockResolvedValue(null);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Sam');

  await pressButton('Choose from contacts');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
});

test('an error of the picker is explained', async () => {
  const { pickContact } = await renderForm([]);
  pickContact.mockRejectedValue(new Error('No activity found'));

  await pressButton('Choose from contacts');

  expect(screen.getByText(/Could not read the contact/)).toBeOnTheScreen();
});
