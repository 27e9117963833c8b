import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildProfile,
  flushUpdates,
  pressButton,
  renderScreen,
  respondWithError,
  type RenderOptions,
} from '@/shared/testing';

import { CodeEntryScreen } from '../screens/CodeEntryScreen';

const CONTACT = 'nadia@example.com';
const WRONG_CODE_ROUTES = { 'POST /auth/verify': respondWithError(401, 'code_invalid') };

function renderCodeEntry(options: RenderOptions = {}) {
  return renderScreen(CodeEntryScreen, {
    isSignedOut: true,
    params: { contact: CONTACT },
    ...options,
    routes: {
      'POST /auth/verify': { token: 'token' },
      'POST /auth/code': () => undefined,
      ...options.routes,
    },
  });
}

function getCell(index: number) {
  return screen.getByTestId(`otp_input_${index}`);
}

function getCellValues(): string[] {
  return screen.getAllByLabelText('Sign-in code').map((cell) => cell.props.value);
}

async function enterText(text: string, cellIndex = 0) {
  fireEvent.changeText(getCell(cellIndex), text);
  await flushUpdates();
}

test.each(['048213', '٠٤٨٢١٣'])('signs in when the last digit of %s is typed', async (code) => {
  const { getProfile } = await renderCodeEntry();

  for (const [index, digit] of [...code].entries()) await enterText(digit, index);

  expect(getProfile()).toEqual(buildProfile());
});

test.each([
  ['048213', 0],
  ['048213', 3],
  ['٠٤٨٢١٣', 0],
  [' 048 213\n', 0],
  ['9048213', 0],
  ['Your code is 048213. It works for 10 minutes.', 0],
])('verifies the code in %j pasted into cell %i', async (text, cellIndex) => {
  const { server } = await renderCodeEntry();

  await enterText(text, cellIndex);

  expect(server.getRequests('POST /auth/verify')).toMatchObject([
    { body: { contact: CONTACT, code: '048213' } },
  ]);
});

test('lets a cell receive more than one character', async () => {
  await renderCodeEntry();

  expect(getCell(0).props.maxLength).toBeUndefined();
});

test('ignores a letter', async () => {
  await renderCodeEntry();

  await enterText('a');

  expect(getCellValues().join('')).toBe('');
});

test('keeps the digits on Backspace after a skipped cell', async () => {
  await renderCodeEntry();
  await enterText('04');

  fireEvent(getCell(4), 'keyPress', { nativeEvent: { key: 'Backspace' } });

  expect(getCellValues()).toEqual(['0', '4', '', '', '', '']);
});

test('erases the previous digit on Backspace in an empty cell', async () => {
  await renderCodeEntry();
  await enterText('04');

  fireEvent(getCell(2), 'keyPress', { nativeEvent: { key: 'Backspace' } });

  expect(getCellValues().join('')).toBe('0');
});

test('shows "Code invalid" and empty cells after a wrong code', async () => {
  await renderCodeEntry({ routes: WRONG_CODE_ROUTES });

  await enterText('111111');

  expect(await screen.findByText('Code invalid')).toBeOnTheScreen();
  expect(getCellValues().join('')).toBe('');
});

test('retries the same code after a connection failure', async () => {
  const { server, getProfile } = await renderCodeEntry({ isOffline: true });
  await enterText('048213');
  await screen.findByText(/No connection/);
  server.isOffline = false;

  await pressButton('Retry');

  expect(getProfile()).toEqual(buildProfile());
});

test('does not verify a used code again when only the profile failed to load', async () => {
  const { server, getProfile } = await renderCodeEntry({
    routes: { 'GET /me': respondWithError(503, 'service_unavailable') },
  });
  await enterText('048213');
  await screen.findByRole('alert');
  Object.assign(server.routes, WRONG_CODE_ROUTES, { 'GET /me': buildProfile() });

  await pressButton('Retry');

  expect(getProfile()).toEqual(buildProfile());
});

test('offers no new code right after sending one', async () => {
  await renderCodeEntry();

  expect(screen.queryByText('Send a new code')).toBeNull();
});

describe('30 seconds later', () => {
  beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
  afterEach(() => jest.useRealTimers());

  test('sends a new code', async () => {
    const { server } = await renderCodeEntry();
    jest.setSystemTime(Date.now() + 30_000);

    fireEvent.press(await screen.findByText('Send a new code'));

    await screen.findByText(/A new code is on its way/);
    expect(server.getRequests('POST /auth/code')).toMatchObject([{ body: { contact: CONTACT } }]);
  });
});

test('asks for a new code when a lost response has used this one up', async () => {
  const { server } = await renderCodeEntry({
    routes: { 'POST /auth/verify': () => Promise.reject(new TypeError('Network request failed')) },
  });
  await enterText('048213');
  Object.assign(server.routes, WRONG_CODE_ROUTES);

  await pressButton('Retry');

  expect(screen.getByText(/that code was used up/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});
