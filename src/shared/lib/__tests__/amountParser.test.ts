import fc from 'fast-check';

import examples from '../../../../fixtures/amount-examples.json';
import { parseAmount, parseBalance } from '../amountParser';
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
    fc.property(amounts, currencies, (amount, currency) => {
      expect(parseBalance(formatMoney(amount, currency), currency).amount).toBe(amount);
    }),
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
