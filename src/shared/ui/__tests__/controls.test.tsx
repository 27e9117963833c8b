import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner, Button, Checkbox, IconButton, ProgressBar, SegmentedControl, SwitchRow } from '..';

const ENTRY_TYPES = [
  { value: 'debt', label: 'Debt' },
  { value: 'payment', label: 'Payment' },
];

test('a button calls its handler without the press event', () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledWith();
});

test.each(['isLoading', 'isDisabled'])('a button with %s is disabled', (prop) => {
  render(<Button label="Save" onPress={jest.fn()} {...{ [prop]: true }} />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test("an icon button's label includes its badge count", () => {
  render(
    <IconButton icon="add" accessibilityLabel="Reminders" badgeCount={7} onPress={jest.fn()} />,
  );

  expect(screen.getByRole('button')).toHaveAccessibleName('Reminders, 7');
});

test('a segmented control marks only its value as checked', () => {
  render(
    <SegmentedControl
      accessibilityLabel="Type"
      options={ENTRY_TYPES}
      value="payment"
      onChange={jest.fn()}
    />,
  );

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Payment');
});

test('a segmented control reports the pressed option', () => {
  const onChange = jest.fn();
  render(
    <SegmentedControl
      accessibilityLabel="Type"
      options={ENTRY_TYPES}
      value={null}
      onChange={onChange}
    />,
  );

  fireEvent.press(screen.getByRole('radio', { name: 'Debt' }));

  expect(onChange).toHaveBeenCalledWith('debt');
});

test('pressing a checked checkbox clears it', () => {
  const onChange = jest.fn();
  render(<Checkbox accessibilityLabel="Import Dana" value onChange={onChange} />);

  fireEvent.press(screen.getByRole('checkbox', { checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

test("pressing a switch row's label toggles it", () => {
  const onChange = jest.fn();
  render(<SwitchRow label="Remind every month" value={false} onChange={onChange} />);

  fireEvent.press(screen.getByText('Remind every month'));

  expect(onChange).toHaveBeenCalledWith(true);
});

test.each([
  [1.4, 100],
  [-0.2, 0],
  [NaN, 0],
])('a progress of %d is clamped to %d percent', (progress, expected) => {
  render(<ProgressBar accessibilityLabel="Limit" progress={progress} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expected });
});

test('an error banner is announced to the screen reader', () => {
  render(<Banner tone="error" message="Not saved" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not saved');
});
