import {
  formatAmountInput,
  formatApiAmount,
  formatMoney,
  formatMoneyChange,
  MAX_AMOUNT,
  parseApiAmount,
} from '../money';

describe.each([
  ['0.00', 0],
  ['0.05', 5],
  ['-0.50', -50],
  ['1.15', 115],
  ['999999999999.99', MAX_AMOUNT],
])('the API amount %s', (text, amount) => {
  test('parses exactly', () => {
    expect(parseApiAmount(text)).toBe(amount);
  });

  test('formats exactly', () => {
    expect(formatApiAmount(amount)).toBe(text);
  });
});

test.each([
  [18432050, 'ILS', '₪184,320.50'],
  [99900, 'USD', '$999.00'],
  [MAX_AMOUNT, 'JOD', 'JOD\u00a0999,999,999,999.99'],
])('%d minor units of %s display as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test.each([
  [85000, '\u2066+₪850.00\u2069'],
  [-85000, '\u2066−₪850.00\u2069'],
])('a change of %d keeps its sign at the left', (change, expected) => {
  expect(formatMoneyChange(change, 'ILS')).toBe(expected);
});

test.each([
  [240000, '2400'],
  [4750, '47.50'],
])('%d minor units fill an input as %s', (amount, expected) => {
  expect(formatAmountInput(amount)).toBe(expected);
});

test('in Arabic, an Arabic symbol follows the signed digits', () => {
  expect(formatMoney(-1250_50, 'JOD', 'ar')).toBe('\u2068\u2066−1,250.50\u2069\u00a0د.أ.\u2069');
});
