import { Snackbar } from 'react-native-snackbar';

import { toast } from '../toast';

jest.mock('react-native-snackbar', () => ({ Snackbar: { show: jest.fn(), dismiss: jest.fn() } }));
jest.useFakeTimers();

afterEach(() => {
  jest.clearAllTimers();
  jest.clearAllMocks();
});

test('the snackbar waits for a closing sheet', () => {
  toast.show({ message: 'Payment saved' });

  expect(Snackbar.show).not.toHaveBeenCalled();
});

test('the snackbar carries the message and the action', () => {
  const onPress = jest.fn();

  toast.show({ message: 'Payment saved', action: { label: 'Undo', onPress } });
  jest.runAllTimers();

  expect(jest.mocked(Snackbar.show).mock.lastCall).toMatchObject([
    { text: 'Payment saved', action: { text: 'Undo', onPress } },
  ]);
});

test('a dismissal also cancels a snackbar that has not appeared yet', () => {
  toast.show({ message: 'Payment saved' });

  toast.dismiss();
  jest.runAllTimers();

  expect(Snackbar.show).not.toHaveBeenCalled();
});
