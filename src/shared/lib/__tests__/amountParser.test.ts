import fc from 'fast-check';

import { LANGUAGES } from '@/shared/i18n';

import examples from '../../../../fixtures/amount-examples.json';
import { findRoundedAmount, parseAmount, parseBalance } from '../amountParser';
import { formatMoney, MAX_AMOUNT, parseApiAmount } from '../money';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

test.each(examples)(
  '"$input" in $currency gives amount $expected and error $error',
  ({ input, currency, expected, error }) => {
    const amount = expected === null ? null : parseApiAmount(expected);

    expect(parseAmount(input, currency)).toEqual({ amount, error });
  },
);

test.each([
  ['0', 0],
  ['-0', 0],
  ['-60', -6000],
  ['-₪1,200.50', -120050],
])('the balance "%s" is %d minor units', (input, expected) => {
  expect(parseBalance(input, 'ILS').amount).toBe(expected);
});

test('every displayed amount parses back to itself', () => {
  const amounts = fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT });
  const currencies = fc.constantFrom('ILS', 'JOD', 'USD', 'CAD', 'EUR');

  fc.assert(
    fc.property(
      amounts,
      currencies,
      fc.constantFrom(...LANGUAGES),
      (amount, currency, language) => {
        expect(parseBalance(formatMoney(amount, currency, language), currency).amount).toBe(amount);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('an accepted amount keeps every significant digit that was typed', () => {
  const getSignificantDigits = (text: string) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');

  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'01259., ') }), (input) => {
      const { amount } = parseAmount(input, 'ILS');
      fc.pre(amount !== null);

      expect(getSignificantDigits(String(amount))).toBe(getSignificantDigits(input));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['18.375', 'JOD', 18_38],
  ['18.374', 'KWD', 18_37],
  ['1,200.505', 'JOD', 1200_51],
  ['-١٨٫٣٧٥', 'JOD', -18_38],
  ['12.500', 'JOD', null],
  ['18,375', 'JOD', null],
  ['18.3751', 'JOD', null],
  ['0.004', 'JOD', null],
  ['18.375', 'ILS', null],
])('"%s" in %s is offered the rounded amount %s', (input, currency, expected) => {
  expect(findRoundedAmount(input, currency)).toBe(expected);
});
