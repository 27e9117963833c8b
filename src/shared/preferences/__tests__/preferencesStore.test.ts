import AsyncStorage from '@react-native-async-storage/async-storage';

import { restorePreferences, updatePreferences, usePreferences } from '..';

beforeEach(() => updatePreferences(usePreferences.getInitialState()));

test('a changed preference is stored with the format version', async () => {
  await updatePreferences({ language: 'ar' });

  const stored = JSON.parse((await AsyncStorage.getItem('preferences')) ?? '');
  expect(stored).toMatchObject({ state: { language: 'ar' }, version: 1 });
});

test('stored preferences are restored over the defaults', async () => {
  await AsyncStorage.setItem('preferences', '{"state":{"appearance":"dark"},"version":1}');

  await restorePreferences();

  expect(usePreferences.getState()).toMatchObject({ appearance: 'dark', language: null });
});

test('unreadable preferences leave the defaults in place', async () => {
  await AsyncStorage.setItem('preferences', '{"state":');

  await restorePreferences();

  expect(usePreferences.getState()).toEqual(usePreferences.getInitialState());
});
