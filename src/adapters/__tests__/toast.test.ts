import { Snackbar } from 'react-native-snackbar';

import { toast } from '../toast';

jest.mock('react-native-snackbar', () => ({ Snackbar: { show: jest.fn(), dismiss: jest.fn() } }));

test('the snackbar carries the message and the action', () => {
  const onPress = jest.fn();

  toast.show({ message: 'Payment saved', action: { label: 'Undo', onPress } });

  expect(jest.mocked(Snackbar.show).mock.lastCall).toMatchObject([
    { text: 'Payment saved', action: { text: 'Undo', onPress } },
  ]);
});
