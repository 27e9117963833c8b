import { fireEvent, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { updatePreferences, usePreferences } from '@/shared/preferences';
import {
  buildProfile,
  pressButton,
  renderScreen,
  respondWithError,
  type RenderOptions,
} from '@/shared/testing';

import { BusinessSetupScreen } from '../screens/BusinessSetupScreen';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB', currencyCode: 'GBP' }],
  getCalendars: jest.fn(),
}));

function setDeviceTimeZone(timeZone: string) {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ timeZone, calendar: null, firstWeekday: null, uses24hourClock: null }]);
}

async function renderSetup(options: RenderOptions = {}) {
  const result = await renderScreen(BusinessSetupScreen, {
    profile: { member: null, business: null, userName: 'Nadia' },
    routes: { 'POST /business': {} },
    ...options,
  });
  result.server.routes['GET /me'] = buildProfile();
  return result;
}

async function submitBusiness(name = 'Nur Hardware') {
  fireEvent.changeText(screen.getByLabelText('Business name'), name);
  await pressButton('Open my ledger');
}

beforeEach(() => setDeviceTimeZone('Asia/Amman'));

test('takes its defaults from the device and the account', async () => {
  const { server } = await renderSetup();

  await submitBusiness();

  expect(server.getRequests('POST /business')[0]?.body).toEqual({
    displayName: 'Nadia',
    name: 'Nur Hardware',
    currency: 'JOD',
    timezone: 'Asia/Amman',
    language: 'en',
  });
});

test('uses the currency of the locale when the time zone names no country', async () => {
  setDeviceTimeZone('UTC');

  await renderSetup();

  expect(screen.getByText('British Pound')).toBeOnTheScreen();
});

test('shows a device time zone that the list lacks', async () => {
  setDeviceTimeZone('Asia/Calcutta');

  await renderSetup();

  expect(screen.getByText('Asia/Calcutta')).toBeOnTheScreen();
});

test.each([
  [/^Currency/, 'ils', 'Israeli New Shekel', { currency: 'ILS' }],
  [/^Time zone/, 'emirates', 'Dubai', { timezone: 'Asia/Dubai' }],
])('finds an option of %s by %j', async (field, query, option, expected) => {
  const { server } = await renderSetup();
  await pressButton(field);
  fireEvent.changeText(screen.getByLabelText('Search'), query);
  fireEvent.press(await screen.findByText(option));

  await submitBusiness();

  expect(server.getRequests('POST /business')[0]?.body).toMatchObject(expected);
});

test('requires a business name', async () => {
  await renderSetup();

  await submitBusiness(' ');

  expect(screen.getByRole('alert')).toHaveTextContent('Fill in this field.');
});

test('follows the language of the new business', async () => {
  await updatePreferences({ language: 'he' });
  await renderSetup();

  await submitBusiness();

  expect(usePreferences.getState().language).toBeNull();
});

test('keeps the typed name after a connection failure', async () => {
  await renderSetup({ isOffline: true });

  await submitBusiness();

  await screen.findByText(/No connection/);
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Nur Hardware');
});

test('opens the business that an unanswered earlier attempt created', async () => {
  const { getProfile } = await renderSetup({
    routes: { 'POST /business': respondWithError(409, 'already_member') },
  });

  await submitBusiness();

  expect(getProfile()?.member?.role).toBe('owner');
});

test('lets the user sign out', async () => {
  const { getProfile } = await renderSetup();

  await pressButton('Sign out');

  expect(getProfile()).toBeNull();
});

test('lets the user delete the account', async () => {
  const { getCurrentRoute } = await renderSetup();

  await pressButton('Delete account');

  expect(getCurrentRoute().name).toBe('DeleteAccount');
});
