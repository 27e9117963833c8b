import { useNavigation } from '@react-navigation/native';
import { act, waitFor } from '@testing-library/react-native';
import { setTimeout as sleep } from 'node:timers/promises';
import { Dimensions } from 'react-native';

import { useIsAppLocked } from '@/features/appLock';
import { useServices } from '@/shared/services';
import { useSessionActions } from '@/shared/session';
import { flushUpdates, pressButton, renderScreen } from '@/shared/testing';
import { Button } from '@/shared/ui';
import { notifyControlMovement, registerAnchor } from '@/shared/ui/feedback/toastAnchors';

import { FeedbackProvider } from '../FeedbackProvider';
import { SHOW_DELAY_MS } from '../toastController';

function Controls() {
  const { toast, dialogs } = useServices();
  const { signOut } = useSessionActions();
  const navigation = useNavigation();
  return (
    <>
      <Button label="Toast" onPress={() => toast.show({ message: 'Sam paid 40' })} />
      <Button label="Alert" onPress={() => dialogs.alert({ title: 'Sam', confirmLabel: 'OK' })} />
      <Button label="Open" onPress={() => navigation.push('Previous')} />
      <Button label="Sign out" onPress={signOut} />
    </>
  );
}

function TestedScreen() {
  return (
    <FeedbackProvider>
      <Controls />
    </FeedbackProvider>
  );
}

async function showToast() {
  const { toast } = (await renderScreen(TestedScreen, { needsMember: false })).services;
  await pressButton('Toast');
  await waitFor(() => expect(toast.show).toHaveBeenCalled());
  jest.mocked(toast.dismiss).mockClear();
  return toast;
}

async function showToastAboveBar() {
  const reserveSpace = jest.fn();
  const measureTop = async () => Dimensions.get('window').height - 200;
  const unregisterAnchor = registerAnchor({ measureTop, reserveSpace });
  return { toast: await showToast().finally(unregisterAnchor), reserveSpace };
}

beforeEach(() => useIsAppLocked.setState(false));

test('a toast appears above the pinned controls', async () => {
  const { toast } = await showToastAboveBar();

  expect(toast.show).toHaveBeenCalledWith(expect.objectContaining({ marginBottom: 208 }));
});

test('a toast that closes releases its space', async () => {
  const { toast, reserveSpace } = await showToastAboveBar();

  jest.mocked(toast.show).mock.lastCall?.[0].onClose?.();

  expect(reserveSpace).toHaveBeenLastCalledWith(0);
});

test('a toast ends when controls move', async () => {
  const toast = await showToast();

  notifyControlMovement();

  expect(toast.dismiss).toHaveBeenCalled();
});

test('a toast ends with its screen', async () => {
  const toast = await showToast();

  await pressButton('Open');

  expect(toast.dismiss).toHaveBeenCalled();
});

test('a toast ends with its session', async () => {
  const toast = await showToast();

  await pressButton('Sign out');

  expect(toast.dismiss).toHaveBeenCalled();
});

test('no toast appears while the app is locked', async () => {
  useIsAppLocked.setState(true);
  const { services } = await renderScreen(TestedScreen);

  await pressButton('Toast');
  await act(() => sleep(2 * SHOW_DELAY_MS));

  expect(services.toast.show).not.toHaveBeenCalled();
});

test('a dialog waits until the app is unlocked', async () => {
  useIsAppLocked.setState(true);
  const { dialogs } = (await renderScreen(TestedScreen)).services;
  await pressButton('Alert');
  expect(dialogs.alert).not.toHaveBeenCalled();

  act(() => useIsAppLocked.setState(false));
  await flushUpdates();

  expect(dialogs.alert).toHaveBeenCalled();
});
