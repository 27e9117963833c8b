import * as Sentry from '@sentry/react-native';

import { startCrashReports } from '../crashReports';

const mockSend = jest.fn().mockResolvedValue({});

// The real SDK, with a transport that keeps every envelope in memory.
jest.mock('@sentry/react-native', () => {
  // Importing the SDK starts an interval, which would keep Jest from exiting.
  jest.useFakeTimers();
  const sdk = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  const transport = () => ({ send: mockSend, flush: async () => true });
  return { ...sdk, init: (options: object) => sdk.init({ ...options, transport }) };
});

const PRIVATE_VALUES = {
  name: 'Samir Mansour',
  arabicName: 'أسامة',
  note: '3 bags of cement',
  amount: '98765.43',
  phone: '972523456789',
  token: 'Zx81-secret-token',
};
const PRIVATE_TEXT = Object.values(PRIVATE_VALUES).join(' ');

const reportError = startCrashReports('https://key@sentry.invalid/1');

async function getSentText(): Promise<string> {
  await Sentry.flush();
  return JSON.stringify(mockSend.mock.calls);
}

beforeEach(() => {
  mockSend.mockClear();
  Sentry.setUser({ username: PRIVATE_TEXT });
  Sentry.setTag('customer', PRIVATE_TEXT);
  Sentry.setExtra('write', PRIVATE_VALUES);
  Sentry.setContext('device', { name: PRIVATE_TEXT, model: 'Pixel 9' });
  Sentry.addBreadcrumb({ category: 'console', message: PRIVATE_TEXT });
  Sentry.addBreadcrumb({ type: 'http', data: { url: `/cheques?query=${PRIVATE_TEXT}` } });
});

test.each([
  ['an error and its cause', new TypeError(PRIVATE_TEXT, { cause: new Error(PRIVATE_TEXT) })],
  ['a message that resembles a stack', new Error(`failed\n  at ${PRIVATE_TEXT}`)],
  ['a thrown object', PRIVATE_VALUES],
  ['a thrown string', PRIVATE_TEXT],
])('no private value survives in the report of %s', async (_, thrownValue) => {
  reportError(thrownValue);

  const sentText = await getSentText();
  expect(mockSend).toHaveBeenCalledTimes(1);
  expect(Object.values(PRIVATE_VALUES).filter((value) => sentText.includes(value))).toEqual([]);
});

test('a report names the error type, the function and the phone model', async () => {
  function parseLedger() {
    return new RangeError(PRIVATE_TEXT);
  }

  reportError(parseLedger());

  expect(await getSentText()).toMatch(/Pixel 9.*RangeError.*parseLedger/);
});
