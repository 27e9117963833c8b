import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AppState, TextInput, type AppStateStatus } from 'react-native';

import { usePreferences } from '@/shared/preferences';
import type { AuthenticationResult } from '@/shared/services';
import { flushUpdates, pressButton, renderScreen } from '@/shared/testing';

import { AppLock } from '../components/AppLock';
import { LOCK_TIMEOUT_MS } from '../hooks/useLockState';

const deviceLock = { authenticate: jest.fn(), setPreviewHidden: jest.fn() };

beforeEach(() => jest.clearAllMocks());

function NoteInput() {
  const [note, setNote] = useState('');
  return <TextInput aria-label="Note" value={note} onChangeText={setNote} />;
}

function LockedForm() {
  return (
    <AppLock>
      <NoteInput />
    </AppLock>
  );
}

/** Every authentication after the launch is refused. */
async function launchApp(result: AuthenticationResult, isAppLockEnabled = true) {
  usePreferences.setState({ isAppLockEnabled });
  deviceLock.authenticate.mockResolvedValue(result);
  await renderScreen(LockedForm, { services: { deviceLock } });
  deviceLock.authenticate.mockResolvedValue('refused');
}

async function changeAppState(appState: AppStateStatus, nowMs = 0) {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(nowMs);
    listeners.forEach(([, listener]) => listener(appState));
    clock.mockRestore();
  });
  await flushUpdates();
}

async function leaveApp(durationMs: number) {
  await changeAppState('background');
  await changeAppState('active', durationMs);
}

function isCovered() {
  return screen.queryByLabelText('Note') === null;
}

test.each([
  ['refused', true],
  ['authenticated', false],
  ['unavailable', false],
] as const)('at launch, the result %s leaves isCovered=%s', async (result, expected) => {
  await launchApp(result);

  expect(isCovered()).toBe(expected);
});

test.each([
  [LOCK_TIMEOUT_MS - 1, false],
  [LOCK_TIMEOUT_MS, true],
  [-LOCK_TIMEOUT_MS, true],
])('an absence of %i ms leaves isCovered=%s', async (durationMs, expected) => {
  await launchApp('authenticated');

  await leaveApp(durationMs);

  expect(isCovered()).toBe(expected);
});

test('covers the app while it is inactive', async () => {
  await launchApp('authenticated');

  await changeAppState('inactive');

  expect(isCovered()).toBe(true);
});

test('hides the system preview', async () => {
  await launchApp('authenticated');

  expect(deviceLock.setPreviewHidden).toHaveBeenLastCalledWith(true);
});

test('does not lock again after a slow passcode entry', async () => {
  await launchApp('refused');
  await changeAppState('inactive');
  deviceLock.authenticate.mockResolvedValueOnce('authenticated');
  await pressButton('Unlock');

  await changeAppState('active', LOCK_TIMEOUT_MS);

  expect(isCovered()).toBe(false);
});

test('keeps form input while locked', async () => {
  await launchApp('authenticated');
  fireEvent.changeText(screen.getByLabelText('Note'), '3 bags');
  await leaveApp(LOCK_TIMEOUT_MS);
  deviceLock.authenticate.mockResolvedValue('authenticated');

  await pressButton('Unlock');

  expect(screen.getByDisplayValue('3 bags')).toBeOnTheScreen();
});

test('never locks when it is off', async () => {
  await launchApp('refused', false);

  await leaveApp(LOCK_TIMEOUT_MS);

  expect(isCovered()).toBe(false);
});

test('after a background launch, the prompt waits until the app is opened', async () => {
  const { currentState } = AppState;
  AppState.currentState = 'background';
  await launchApp('refused');
  AppState.currentState = currentState;
  deviceLock.authenticate.mockResolvedValue('authenticated');

  await changeAppState('active');

  expect(isCovered()).toBe(false);
});
