import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { AppState, Button, Text } from 'react-native';

import { useIsOnline } from '@/shared/outbox';
import {
  buildCustomerWrite,
  buildStoredEdits,
  buildStoredUpload,
  flushUpdates,
  pressButton,
  renderScreen,
} from '@/shared/testing';

import { useSignOut, useWriteGuard } from '..';

describe('useWriteGuard', () => {
  const action = jest.fn();
  beforeEach(() => action.mockClear());

  function GuardedButton() {
    const guardWrite = useWriteGuard();
    return <Button title="Add" onPress={() => guardWrite(action)} />;
  }

  test('runs the action while the subscription is active', async () => {
    await renderScreen(GuardedButton);

    await pressButton(/add/i);

    expect(action).toHaveBeenCalledTimes(1);
  });

  test('opens the paywall instead once it has expired', async () => {
    const { getCurrentRoute } = await renderScreen(GuardedButton, {
      business: { subscriptionStatus: 'expired' },
    });

    await pressButton(/add/i);

    expect(getCurrentRoute().name).toBe('Paywall');
    expect(action).not.toHaveBeenCalled();
  });
});

describe('useSignOut', () => {
  function SignOutButton() {
    return <Button title="Sign out" onPress={useSignOut()} />;
  }

  test('signs out without a question when everything is sent', async () => {
    const { services, getProfile } = await renderScreen(SignOutButton);

    await pressButton(/sign out/i);

    expect(services.dialogs.confirm).not.toHaveBeenCalled();
    expect(getProfile()).toBeNull();
  });

  test('counts unsent uploads and edits in the question', async () => {
    const { services } = await renderScreen(SignOutButton, {
      storedValues: {
        ...buildStoredUpload({ kind: 'text', text: 'Sam took 250' }),
        ...buildStoredEdits('cardEdits/draft-1', { amount: '40' }),
      },
    });

    await pressButton(/sign out/i);

    expect(services.dialogs.confirm.mock.lastCall[0].title).toBe('2 changes have not been sent');
  });

  test('stays signed in when the user cancels the question about unsent writes', async () => {
    const { services, getProfile } = await renderScreen(SignOutButton, {
      writes: [buildCustomerWrite()],
    });
    services.dialogs.confirm.mockResolvedValue(false);

    await pressButton(/sign out/i);

    expect(services.dialogs.confirm.mock.lastCall[0].title).toBe('1 change has not been sent');
    expect(getProfile()).not.toBeNull();
  });
});

describe('an offline app syncs again', () => {
  function OnlineState() {
    return <Text>{useIsOnline() ? 'online' : 'offline'}</Text>;
  }

  async function renderOffline() {
    AppState.addEventListener.mockClear();
    const { server } = await renderScreen(OnlineState, { isOffline: true });
    await screen.findByText('offline');
    server.isOffline = false;
  }

  test('when the network returns', async () => {
    await renderOffline();
    const [onNetworkChange] = NetInfo.addEventListener.mock.lastCall;
    onNetworkChange({ type: 'none', isConnected: false });

    onNetworkChange({ type: 'wifi', isConnected: true });
    await flushUpdates();

    expect(screen.getByText('online')).toBeOnTheScreen();
  });

  test('when it returns to the foreground', async () => {
    await renderOffline();

    AppState.addEventListener.mock.calls.forEach(([, onChange]) => onChange('active'));
    await flushUpdates();

    expect(screen.getByText('online')).toBeOnTheScreen();
  });
});
