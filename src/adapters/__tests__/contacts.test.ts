import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';

import { PermissionDeniedError } from '@/shared/services';

import { contacts } from '../contacts';

jest.mock('expo-contacts/legacy', () => ({
  presentContactPickerAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const presentPicker = presentContactPickerAsync as jest.Mock;
const requestPermission = requestPermissionsAsync as jest.Mock;

beforeEach(() => {
  presentPicker.mockResolvedValue(null);
  requestPermission.mockClear().mockResolvedValue({ granted: true });
});

afterEach(() => jest.restoreAllMocks());

test('iOS requests no permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await contacts.pickContact();

  expect(requestPermission).not.toHaveBeenCalled();
});

test('a denied permission on Android rejects with PermissionDeniedError', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  requestPermission.mockResolvedValue({ granted: false });

  await expect(contacts.pickContact()).rejects.toThrow(PermissionDeniedError);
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
