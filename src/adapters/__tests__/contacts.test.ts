import { presentContactPickerAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';

import { contacts } from '../contacts';

jest.mock('expo', () => ({
  requireNativeModule: () => ({ pickPhone: async () => ({ name: 'Fadi', number: '0525550177' }) }),
}));
jest.mock('expo-contacts/legacy', () => ({ presentContactPickerAsync: jest.fn() }));

const presentPicker = presentContactPickerAsync as jest.Mock;

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  presentPicker.mockResolvedValue(null);
});

afterEach(() => jest.restoreAllMocks());

test('Android uses the picker that needs no permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await contacts.pickContact()).toMatchObject({
    name: 'Fadi',
    phones: [{ number: '0525550177' }],
  });
});

test('cancelling resolves to null', async () => {
  expect(await contacts.pickContact()).toBeNull();
});

test.each([
  [{ name: 'Dr Fadi Khoury', firstName: 'Fadi' }, 'Dr Fadi Khoury'],
  [{ firstName: 'Fadi', lastName: 'Khoury', company: 'Galil' }, 'Fadi Khoury'],
  [{ company: 'Galil' }, 'Galil'],
  [{}, ''],
])('the name of %j is %j', async (contact, expectedName) => {
  presentPicker.mockResolvedValue(contact);

  expect(await contacts.pickContact()).toEqual({ name: expectedName, phones: [] });
});

test('a phone without a number is omitted', async () => {
  const mobile = { label: 'mobile', number: '0525550177' };
  presentPicker.mockResolvedValue({ phoneNumbers: [{ label: 'home' }, mobile] });

  expect((await contacts.pickContact())?.phones).toEqual([mobile]);
});

test('an error of the picker is passed on', async () => {
  presentPicker.mockRejectedValue(new Error('No activity found'));

  await expect(contacts.pickContact()).rejects.toThrow('No activity found');
});
