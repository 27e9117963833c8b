import { Snackbar } from 'react-native-snackbar';

import { toast } from '../toast';

jest.mock('react-native-snackbar', () => ({
  Snackbar: {
    show: jest.fn(),
    onSnackbarVisibility: jest.fn(),
    DISMISS_EVENT_SWIPE: 0,
    DISMISS_EVENT_ACTION: 1,
    DISMISS_EVENT_TIMEOUT: 2,
    DISMISS_EVENT_MANUAL: 3,
    SHOW_EVENT: 5,
  },
}));

test('the snackbar carries the message and the action', () => {
  const onPress = jest.fn();

  toast.show({ message: 'Payment saved', action: { label: 'Undo', onPress } });

  expect(jest.mocked(Snackbar.show).mock.lastCall).toMatchObject([
    { text: 'Payment saved', action: { text: 'Undo', onPress } },
  ]);
});

test.each([
  ['DISMISS_EVENT_TIMEOUT', 1],
  ['DISMISS_EVENT_ACTION', 1],
  ['DISMISS_EVENT_SWIPE', 1],
  ['DISMISS_EVENT_MANUAL', 0],
  ['SHOW_EVENT', 0],
] as const)('%s calls onClose %i times', (eventName, expectedCount) => {
  const onClose = jest.fn();
  toast.show({ message: 'Payment saved', onClose });

  jest.mocked(Snackbar.onSnackbarVisibility).mock.lastCall?.[0]({ event: Snackbar[eventName] });

  expect(onClose).toHaveBeenCalledTimes(expectedCount);
});
