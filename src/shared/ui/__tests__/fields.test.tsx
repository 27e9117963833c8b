import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { i18n } from '@/shared/i18n';
import { createAmountField, createRequiredTextField } from '@/shared/lib/formFields';
import { ServicesContext } from '@/shared/services';
import { createTestServices } from '@/shared/testing/createTestServices';
import { ThemeProvider } from '@/shared/theme';

import {
  AmountField,
  Button,
  DateField,
  FormField,
  FormTextField,
  PhoneField,
  SearchField,
} from '..';

const schema = z.object({ name: createRequiredTextField(20), amount: createAmountField('ILS') });

function Form({ onSubmit = jest.fn() }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '', amount: '10' },
  });
  return (
    <>
      <FormTextField control={control} name="name" label="Name" />
      <FormField
        control={control}
        name="amount"
        render={(field) => <AmountField {...field} label="Amount" currency="ILS" />}
      />
      <Button label="Save" onPress={handleSubmit((values) => onSubmit(values))} />
    </>
  );
}

function DatePicker({ value, onSelect }) {
  return <Button label="Confirm" onPress={() => onSelect(value)} />;
}

beforeEach(() => i18n.changeLanguage('en'));

test('bound fields submit what was typed', async () => {
  const onSubmit = jest.fn();
  render(<Form onSubmit={onSubmit} />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Dana');
  fireEvent.changeText(screen.getByLabelText('Amount'), '47,5');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith({ name: 'Dana', amount: 4750 }));
});

test('a bound field shows its validation error', async () => {
  render(<Form />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Fill in this field.');
});

test.each([
  ['Name', 'right'],
  ['Amount', 'left'],
])('in Arabic, the %s input is aligned %s', async (label, expected) => {
  await i18n.changeLanguage('ar');

  render(<Form />, { wrapper: ThemeProvider });

  expect(screen.getByLabelText(label)).toHaveStyle({ textAlign: expected });
});

test('the clear button empties a search field', () => {
  const onChange = jest.fn();
  render(<SearchField label="Search" value="sam" onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChange).toHaveBeenCalledWith('');
});

test('an empty date field offers today', () => {
  const onChange = jest.fn();
  render(
    <ServicesContext value={createTestServices({ DatePicker })}>
      <DateField label="Due date" value={null} today="2027-03-05" onChange={onChange} />
    </ServicesContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Due date' }));

  fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));

  expect(onChange).toHaveBeenCalledWith('2027-03-05');
});

test('changing the country keeps the typed phone number', () => {
  const onChange = jest.fn();
  render(<PhoneField label="Phone" value={{ country: 'IL', text: '079' }} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Country, Israel' }));
  fireEvent.changeText(screen.getByLabelText('Search'), '+962');

  fireEvent.press(screen.getByText('Jordan'));

  expect(onChange).toHaveBeenCalledWith({ country: 'JO', text: '079' });
});
