import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { ActionMenu, ModalSheet, PickerSheet, SelectField } from '..';

const CUSTOMERS = [
  ...Array.from({ length: 5000 }, (_, index) => ({ value: `${index}`, label: `Shop ${index}` })),
  { value: 'osama', label: 'أُسامة' },
];

function openCustomerPicker(onChange = jest.fn()) {
  render(<SelectField label="Customer" options={CUSTOMERS} value={null} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Customer' }));
}

test('a picker mounts only its first rows', () => {
  openCustomerPicker();

  expect(screen.getAllByRole('radio').length).toBeLessThan(50);
});

test('a long picker lists the current value first', () => {
  render(
    <PickerSheet
      isVisible
      title="Customer"
      options={CUSTOMERS}
      value="osama"
      onSelect={jest.fn()}
      onClose={jest.fn()}
    />,
  );

  expect(screen.getAllByRole('radio')[0]).toBeChecked();
});

test('a picker finds an option by another spelling', () => {
  openCustomerPicker();

  fireEvent.changeText(screen.getByLabelText('Search'), 'اسامه');

  expect(screen.getByRole('radio')).toHaveTextContent('أُسامة');
});

test('a picker names a query that matches nothing', () => {
  openCustomerPicker();

  fireEvent.changeText(screen.getByLabelText('Search'), 'Zed');

  expect(screen.getByText('No results for “Zed”')).toBeOnTheScreen();
});

test('a picker reports the selected value', () => {
  const onChange = jest.fn();
  openCustomerPicker(onChange);

  fireEvent.press(screen.getByText('Shop 3'));

  expect(onChange).toHaveBeenCalledWith('3');
});

test('a picker closes on selection', () => {
  openCustomerPicker();

  fireEvent.press(screen.getByText('Shop 3'));

  expect(screen.queryByLabelText('Search')).toBeNull();
});

test('the Android back button closes a modal sheet', () => {
  const onClose = jest.fn();
  render(<ModalSheet isVisible title="Filter" onClose={onClose} />);

  fireEvent(screen.getByText('Filter'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a menu closes before its action runs', async () => {
  const events = [];
  const actions = [{ label: 'Share', onPress: () => events.push('action') }];
  render(
    <ActionMenu isVisible title="More" actions={actions} onClose={() => events.push('close')} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  await waitFor(() => expect(events).toEqual(['close', 'action']));
});
