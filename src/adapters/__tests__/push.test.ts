import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { createPush } from '../push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const nativeModule = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const CONTENT = { chequeId: 'cheque-1', title: 'Cheque due tomorrow', body: '₪200.00 from Sam' };

function buildResponse(data: object) {
  return { notification: { request: { content: { data } } } };
}

afterEach(() => jest.resetAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the answer %j is %s', async (status, expected) => {
  nativeModule.requestPermissionsAsync.mockResolvedValue(status);

  await expect(createPush().requestPermission()).resolves.toBe(expected);
});

test("register returns the platform's own token", async () => {
  nativeModule.getDevicePushTokenAsync.mockResolvedValue({ data: 'token' });

  await expect(createPush().register()).resolves.toEqual({ token: 'token', platform: Platform.OS });
});

test('register rejects when the platform has no token', async () => {
  nativeModule.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  await expect(createPush().register()).rejects.toThrow('SERVICE_NOT_AVAILABLE');
});

test('a future notification is scheduled under the id of its cheque', async () => {
  const triggerAt = Date.now() + 60_000;

  await createPush().scheduleNotification({ ...CONTENT, triggerAt });

  expect(nativeModule.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { identifier: 'cheque-1', trigger: { type: 'date', date: triggerAt, channelId: 'cheques' } },
  ]);
});

test('a notification whose time has passed has no date trigger', async () => {
  await createPush().scheduleNotification({ ...CONTENT, triggerAt: Date.now() });

  expect(nativeModule.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
    channelId: 'cheques',
  });
});

test('the tap that launched the app is reported to the first listener only', () => {
  const { getLastNotificationResponse, clearLastNotificationResponse } = nativeModule;
  getLastNotificationResponse.mockReturnValue(buildResponse({ chequeId: 'cheque-1' }));
  clearLastNotificationResponse.mockImplementation(() => getLastNotificationResponse.mockReset());
  const listener = jest.fn();

  createPush().onOpen(listener);
  createPush().onOpen(listener);

  expect(listener.mock.calls).toEqual([['cheque-1']]);
});

test.each([
  [{ chequeId: 'cheque-1' }, [['cheque-1']]],
  [{}, []],
])('a tap on a notification with the data %j reports %j', (data, expected) => {
  const listener = jest.fn();
  createPush().onOpen(listener);

  nativeModule.addNotificationResponseReceivedListener.mock.lastCall[0](buildResponse(data));

  expect(listener.mock.calls).toEqual(expected);
});

describe('on Android, a notification that was due two hours ago', () => {
  const HOUR_MS = 3_600_000;
  const request = { identifier: 'cheque-1' };

  afterEach(() => jest.restoreAllMocks());

  const DEFAULT_DEVICE = {
    apiLevel: 34,
    appState: 'active',
    uptimeHours: 3,
    scheduled: [] as object[],
    presented: [] as object[],
  };

  test.each([
    ['the phone stayed on', true, {}],
    ['a force stop left it scheduled', false, { scheduled: [request] }],
    ['the phone has booted since', false, { uptimeHours: 1 }],
    ['it is still visible', true, { uptimeHours: 1, presented: [{ request }] }],
    ['the launch may follow a force stop on Android 15', false, { apiLevel: 35 }],
    ['Android 15 runs the background task', true, { apiLevel: 35, appState: 'background' }],
  ])('if %s, has wasShown=%s', async (_name, expected, overrides) => {
    const device = { ...DEFAULT_DEVICE, ...overrides };
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(device.apiLevel);
    Object.assign(AppState, { currentState: device.appState });
    jest.spyOn(performance, 'now').mockReturnValue(device.uptimeHours * HOUR_MS);
    nativeModule.getAllScheduledNotificationsAsync.mockResolvedValue(device.scheduled);
    nativeModule.getPresentedNotificationsAsync.mockResolvedValue(device.presented);

    const wasShown = await createPush().wasShown({
      ...CONTENT,
      triggerAt: Date.now() - 2 * HOUR_MS,
    });

    expect(wasShown).toBe(expected);
  });
});
