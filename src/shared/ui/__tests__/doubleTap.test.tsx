import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button, IconButton, ListRow, SwitchRow } from '..';

let nowMs = 0;

function tapControl(name, { role = 'button', delayMs = 10_000, pageY = 300 } = {}) {
  nowMs += delayMs;
  fireEvent.press(screen.getByRole(role, { name }), {
    nativeEvent: { pageX: 100, pageY, timestamp: nowMs },
  });
}

function renderControls() {
  const onPress = jest.fn();
  render(
    <>
      <Button label="Approve" onPress={onPress} />
      <ListRow title="Next row" onPress={onPress} />
      <IconButton isRepeatable icon="add" accessibilityLabel="Next day" onPress={onPress} />
      <SwitchRow label="Reminders" value={false} onChange={onPress} />
    </>,
  );
  return onPress;
}

test.each(['Approve', 'Next row'])('a double tap that ends on "%s" is one action', (name) => {
  const onPress = renderControls();
  tapControl('Approve');

  tapControl(name, { delayMs: 400 });

  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([{ delayMs: 600 }, { delayMs: 100, pageY: 360 }])(
  'a second tap with %j is another action',
  (options) => {
    const onPress = renderControls();
    tapControl('Approve');

    tapControl('Next row', options);

    expect(onPress).toHaveBeenCalledTimes(2);
  },
);

test.each([
  ['button', 'Next day'],
  ['switch', 'Reminders'],
])('a repeatable %s counts both taps', (role, name) => {
  const onPress = renderControls();
  tapControl(name, { role });

  tapControl(name, { role, delayMs: 100 });

  expect(onPress).toHaveBeenCalledTimes(2);
});
