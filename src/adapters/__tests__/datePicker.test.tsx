import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { CalendarDialog } from '../datePicker/CalendarDialog';
import { CalendarSheet } from '../datePicker/CalendarSheet';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props: object) => <View testID="calendar" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

const LATE_ON_MARCH_5 = new Date(2027, 2, 5, 23, 30);
const CHANGE_EVENT = { nativeEvent: { timestamp: LATE_ON_MARCH_5.getTime(), utcOffset: 0 } };

const props = { title: 'Due date', value: '2027-03-01', onSelect: jest.fn(), onDismiss: jest.fn() };

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

beforeEach(() => jest.clearAllMocks());

describe('CalendarDialog', () => {
  test('reports the chosen day', () => {
    render(<CalendarDialog {...props} />);

    getDialogOptions()?.onValueChange?.(CHANGE_EVENT, LATE_ON_MARCH_5);

    expect(props.onSelect).toHaveBeenCalledWith('2027-03-05');
  });

  test('reports a dismissal', () => {
    render(<CalendarDialog {...props} />);

    getDialogOptions()?.onDismiss?.();

    expect(props.onDismiss).toHaveBeenCalled();
  });

  test('is not reset when its parent renders again', () => {
    render(<CalendarDialog {...props} />);

    screen.rerender(<CalendarDialog {...props} onSelect={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('CalendarSheet', () => {
  test('reports nothing before Done', () => {
    render(<CalendarSheet {...props} />);

    fireEvent(screen.getByTestId('calendar'), 'valueChange', CHANGE_EVENT, LATE_ON_MARCH_5);

    expect(props.onSelect).not.toHaveBeenCalled();
  });

  test('reports the chosen day on Done', () => {
    render(<CalendarSheet {...props} />);
    fireEvent(screen.getByTestId('calendar'), 'valueChange', CHANGE_EVENT, LATE_ON_MARCH_5);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onSelect).toHaveBeenCalledWith('2027-03-05');
  });
});
