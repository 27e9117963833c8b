import { Alert } from 'react-native';

import { dialogs } from '../dialogs';

const OPTIONS = { title: 'Archive?', confirmLabel: 'Archive', cancelLabel: 'Cancel' };

const showAlert = jest.spyOn(Alert, 'alert');

function pressOnNextAlert(label: string) {
  showAlert.mockImplementationOnce((_title, _message, buttons) =>
    buttons?.find(({ text }) => text === label)?.onPress?.(),
  );
}

test('confirm resolves to true for the confirm button', async () => {
  pressOnNextAlert('Archive');

  await expect(dialogs.confirm(OPTIONS)).resolves.toBe(true);
});

test('confirm resolves to false for the cancel button', async () => {
  pressOnNextAlert('Cancel');

  await expect(dialogs.confirm(OPTIONS)).resolves.toBe(false);
});

test('confirm resolves to false when the back button dismisses the dialog', async () => {
  showAlert.mockImplementationOnce((_title, _message, _buttons, options) => options?.onDismiss?.());

  await expect(dialogs.confirm(OPTIONS)).resolves.toBe(false);
});

test('alert resolves when its button is pressed', async () => {
  pressOnNextAlert('OK');

  await expect(
    dialogs.alert({ title: 'Limit reached', confirmLabel: 'OK' }),
  ).resolves.toBeUndefined();
});
