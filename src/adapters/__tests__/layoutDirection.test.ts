import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';

import { setLayoutDirection } from '../layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test('the current direction needs no reload', async () => {
  await setLayoutDirection('ltr');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('a new direction reloads the app', async () => {
  await setLayoutDirection('rtl');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('a direction that a reload did not apply causes no second reload', async () => {
  await setLayoutDirection('rtl');

  await setLayoutDirection('rtl');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
