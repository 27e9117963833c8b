import { act, render, screen } from '@testing-library/react-native';

import { buildCustomerRow, flushUpdates, prepareDevice } from '@/shared/testing';

import { App } from '../App';

jest.unmock('@/shared/lib/useHasPainted');

const LAUNCH_TIMEOUT_MS = 20_000;
const createdAt = new Date().toISOString();
const NAMESAKES = [1, 2].map(() => buildCustomerRow({ name: 'Samir', phoneE164: null, createdAt }));

/** Launches up to the Ledger's first frame, and returns a function that starts the second. */
async function launchApp() {
  const { server, services } = await prepareDevice({ customers: NAMESAKES });
  const requestFrame = jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0);
  render(<App services={services} />);
  await screen.findAllByText('Samir', {}, { timeout: LAUNCH_TIMEOUT_MS });
  await flushUpdates();

  async function startNextFrame() {
    act(() => requestFrame.mock.calls.splice(0).forEach(([callback]) => callback(0)));
    await flushUpdates();
  }
  return { server, startNextFrame };
}

afterEach(() => jest.restoreAllMocks());

test('an offer to merge is in the first frame, so that it moves no row', async () => {
  await launchApp();

  expect(screen.getByRole('button', { name: 'Review' })).toBeOnTheScreen();
});

test("the bell's list is requested from the second frame", async () => {
  const { server, startNextFrame } = await launchApp();
  expect(server.getRequests('GET /reminders')).toHaveLength(0);

  await startNextFrame();

  expect(server.getRequests('GET /reminders')).toHaveLength(1);
});
