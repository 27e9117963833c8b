import {
  createAmountField,
  createOptionalAmountField,
  createRequiredTextField,
} from '../formFields';

test('an amount field gives minor units', () => {
  expect(createAmountField('ILS').parse('47,5')).toBe(4750);
});

test('an ambiguous amount is told that amounts have two decimals', () => {
  const { error } = createAmountField('JOD').safeParse('2,400');

  expect(error?.issues[0]?.message).toMatch('Amounts have two decimals');
});

test('an optional amount left empty is null', () => {
  expect(createOptionalAmountField('ILS').parse(' ')).toBeNull();
});

test.each(['  ', '\u200f', 'sixsix'])(
  'a required text of at most 5 characters refuses "%s"',
  (text) => {
    expect(createRequiredTextField(5).safeParse(text).success).toBe(false);
  },
);
