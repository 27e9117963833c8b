import {
  applyKey,
  computeResultText,
  evaluateExpression,
  formatExpression,
  type CalculatorKey,
} from '../calculator';

test.each<[string, string, CalculatorKey, string]>([
  ['a digit is appended', '12', '5', '125'],
  ['a digit replaces a leading zero', '3+0', '5', '3+5'],
  ['a leading decimal point gets a zero', '', '.', '0.'],
  ['a second decimal point is ignored', '1.5', '.', '1.5'],
  ['an operator cannot come first', '', '−', ''],
  ['an operator replaces the one before it', '5+', '×', '5×'],
  ['equals replaces the expression with its result', '40×12.5', '=', '=500'],
  ['a digit replaces a result', '=120', '5', '5'],
  ['a decimal point replaces a result', '=120', '.', '0.'],
  ['an operator continues from a result', '=120', '+', '120+'],
  ['backspace edits a result', '=120', 'backspace', '12'],
  ['equals keeps an expression that has no valid result', '5−9', '=', '5−9'],
  ['backspace removes one character', '5+3', 'backspace', '5+'],
  ['clear removes everything', '5+3', 'clear', ''],
])('%s', (_, expression, key, expected) => {
  expect(applyKey(expression, key, 'ILS')).toBe(expected);
});

test.each([
  ['a sum is exact', '0.1+0.2', 30],
  ['multiplication precedes addition', '100+2×30−10', 15000],
  ['a product is rounded half up', '1.15×0.5', 58],
  ['a product below the half is rounded down', '1.11×0.4', 44],
  ['a product of three factors is rounded once', '0.05×0.5×100', 250],
  ['a large product is exact', '99999999999.99×9.99', 99899999999990],
  ['a trailing operator is ignored', '25×', 2500],
])('%s', (_, expression, expected) => {
  expect(evaluateExpression(expression, 'ILS').amount).toBe(expected);
});

test.each([
  ['', 'empty'],
  ['0', 'not_positive'],
  ['5−9', 'not_positive'],
  ['18.375', 'ambiguous'],
  ['12.500', 'ambiguous'],
  ['2×18.375', 'ambiguous'],
  ['1000000000000', 'too_large'],
  ['999999999999×2', 'too_large'],
])('"%s" is refused as %s', (expression, expected) => {
  expect(evaluateExpression(expression, 'ILS').error).toBe(expected);
});

test.each([
  ['12.500', 12_50],
  ['0.250', 25],
  ['4×0.125', 50],
])('"%s" in dinars is %d minor units', (expression, expected) => {
  expect(evaluateExpression(expression, 'JOD').amount).toBe(expected);
});

test('a result in dinars keeps its third decimal', () => {
  expect(computeResultText('3×6.125', 'JOD')).toBe('18.375');
});

test('an expression is displayed with grouped digits and spaced operators', () => {
  expect(formatExpression('1200+40×12.5000')).toBe('1,200 + 40 × 12.5000');
});
