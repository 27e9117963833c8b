import { fireEvent, screen } from '@testing-library/react-native';

import { usePreferences } from '@/shared/preferences';
import {
  buildProfile,
  flushUpdates,
  pressButton,
  pressControl,
  renderScreen,
  respondWithError,
} from '@/shared/testing';

import { SettingsScreen } from '../screens/SettingsScreen';

const OWNER_LABELS = [
  'Business name',
  'Currency',
  'Time zone',
  'Business language',
  'Team',
  'Backup',
  'Subscription',
  'Delete account',
];

beforeEach(() => usePreferences.setState(usePreferences.getInitialState()));

async function pickOption(rowName: RegExp, optionName: RegExp, query?: string) {
  await pressButton(rowName);
  if (query) fireEvent.changeText(screen.getByLabelText('Search'), query);
  fireEvent.press(await screen.findByRole('radio', { name: optionName }));
  await flushUpdates();
}

test.each([
  ['owner', OWNER_LABELS],
  ['recorder', []],
] as const)('shows the %s only the settings of that role', async (role, expectedLabels) => {
  await renderScreen(SettingsScreen, { role });

  expect(OWNER_LABELS.filter((label) => screen.queryByText(label))).toEqual(expectedLabels);
});

test('says that a currency change converts nothing', async () => {
  const { services } = await renderScreen(SettingsScreen);

  await pickOption(/Currency/, /US Dollar/, 'USD');

  expect(jest.mocked(services.dialogs.confirm).mock.lastCall?.[0].message).toMatch(
    /not converted.*₪100\.00 becomes \$100\.00/,
  );
});

test('keeps the currency when the confirmation is declined', async () => {
  const { server, services } = await renderScreen(SettingsScreen);
  jest.mocked(services.dialogs.confirm).mockResolvedValue(false);

  await pickOption(/Currency/, /US Dollar/, 'USD');

  expect(server.getRequests('PATCH /business')).toEqual([]);
});

test('shows a time zone once it is saved', async () => {
  const { server } = await renderScreen(SettingsScreen);
  server.routes['PATCH /business'] = ({ body }) => buildProfile({ business: body }).business;

  await pickOption(/Time zone/, /Amman/, 'Amman');

  expect(screen.getByRole('button', { name: /Time zone/ })).toHaveTextContent(/Amman/);
});

test('says when a setting was not saved', async () => {
  const { services } = await renderScreen(SettingsScreen, {
    routes: { 'PATCH /business': respondWithError(500, 'internal_error') },
  });

  await pickOption(/Business language/, /עברית/);

  expect(services.dialogs.alert).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Not saved' }),
  );
});

test('says that a business setting needs a connection', async () => {
  const { services } = await renderScreen(SettingsScreen, { isOffline: true });

  await pressButton(/Currency/);

  expect(services.toast.show).toHaveBeenCalledWith({ message: 'Needs a connection' });
});

test.each([/Business name/, /Currency/, /Import/])(
  'opens the paywall from %s when expired',
  async (name) => {
    const { getCurrentRoute } = await renderScreen(SettingsScreen, {
      business: { subscriptionStatus: 'expired' },
    });

    await pressButton(name);

    expect(getCurrentRoute().name).toBe('Paywall');
  },
);

test.each([
  [/^Language/, /العربية/, { language: 'ar' }],
  [/Appearance/, /Dark/, { appearance: 'dark' }],
])('stores %s on the device while offline', async (rowName, optionName, expected) => {
  await renderScreen(SettingsScreen, { role: 'recorder', isOffline: true });

  await pickOption(rowName, optionName);

  expect(usePreferences.getState()).toMatchObject(expected);
});

test.each([
  { isEnabled: false, result: 'authenticated', expected: true },
  { isEnabled: false, result: 'unavailable', expected: false },
  { isEnabled: true, result: 'refused', expected: true },
  { isEnabled: true, result: 'unavailable', expected: false },
] as const)(
  'switching app lock from $isEnabled gives $expected when authentication is $result',
  async ({ isEnabled, result, expected }) => {
    usePreferences.setState({ isAppLockEnabled: isEnabled });
    const { services } = await renderScreen(SettingsScreen, { role: 'recorder' });
    jest.mocked(services.deviceLock.authenticate).mockResolvedValue(result);

    await pressControl('switch', 'App lock');

    expect(usePreferences.getState().isAppLockEnabled).toBe(expected);
  },
);

test('signs out', async () => {
  const { getProfile } = await renderScreen(SettingsScreen);

  await pressButton(/Sign out/);

  expect(getProfile()).toBeNull();
});
