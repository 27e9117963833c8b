import { hasThreeDecimals, parseAmount, type ParsedAmount } from '@/shared/lib/amountParser';
import { formatAmountInput, groupThousands, type MinorUnits } from '@/shared/lib/money';

/**
 * What has been typed on the keypad: numbers joined by operators, such as `40×12.5+30`. A leading
 * `=` marks a result, which the next digit replaces instead of extending.
 */
export type Expression = string;

type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type CalculatorKey = Digit | '.' | '+' | '−' | '×' | '=' | 'backspace' | 'clear';

const RESULT_MARK = '=';
const OPERATOR = /[+−×]/;
const TRAILING_OPERATOR = /[+−×]$/;

export function createResultExpression(amount: MinorUnits): Expression {
  return RESULT_MARK + formatAmountInput(amount);
}

function removeResultMark(expression: Expression): Expression {
  return expression.replace(RESULT_MARK, '');
}

export function hasOperator(expression: Expression): boolean {
  return OPERATOR.test(expression);
}

function getLastOperand(expression: Expression): string {
  return expression.split(OPERATOR).pop() ?? '';
}

function appendDigit(expression: Expression, digit: Digit): Expression {
  return getLastOperand(expression) === '0' ? expression.slice(0, -1) + digit : expression + digit;
}

function appendDecimalPoint(expression: Expression): Expression {
  const operand = getLastOperand(expression);
  if (operand.includes('.')) {
    return expression;
  }
  return expression + (operand === '' ? '0.' : '.');
}

function replaceWithResult(expression: Expression, currency: string): Expression {
  const { amount } = evaluateExpression(expression, currency);
  return amount === null ? expression : createResultExpression(amount);
}

/**
 * Returns the expression after a key press. An extra decimal or a 13th digit is kept, and refused
 * by `evaluateExpression`: ignoring the key would save an amount other than the one typed.
 */
export function applyKey(expression: Expression, key: CalculatorKey, currency: string): Expression {
  const displayedText = removeResultMark(expression);
  const typedText = expression.startsWith(RESULT_MARK) ? '' : expression;
  switch (key) {
    case 'clear':
      return '';
    case 'backspace':
      return displayedText.slice(0, -1);
    case '=':
      return replaceWithResult(expression, currency);
    case '.':
      return appendDecimalPoint(typedText);
    case '+':
    case '−':
    case '×':
      return displayedText === '' ? '' : displayedText.replace(TRAILING_OPERATOR, '') + key;
    default:
      return appendDigit(typedText, key);
  }
}

// The arithmetic is exact: a number is an integer count of units of its last decimal.

function parseOperand(operand: string, decimalCount: number): bigint {
  const [integerPart, fractionPart = ''] = operand.split('.');
  return BigInt(integerPart + fractionPart.padEnd(decimalCount, '0'));
}

function formatTotal(total: bigint, decimalCount: number): string {
  if (total < 0n) return `-${formatTotal(-total, decimalCount)}`;
  const digits = String(total).padStart(decimalCount + 1, '0');
  return `${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
}

/** Evaluates one term of a sum, with its sign: `−40×12.5`. The product is rounded half up, once. */
function evaluateTerm(term: string, decimalCount: number): bigint {
  const scale = BigInt(10 ** decimalCount);
  let numerator = scale;
  let denominator = 1n;
  for (const factor of term.replace(/^[+−]/, '').split('×')) {
    numerator *= parseOperand(factor, decimalCount);
    denominator *= scale;
  }
  const product = (numerator + denominator / 2n) / denominator;
  return term.startsWith('−') ? -product : product;
}

/**
 * Returns the result as a decimal number with the decimals of `currency`, or else the first operand
 * that has more. It uses the usual precedence, and ignores an operator that has no operand yet.
 */
export function computeResultText(expression: Expression, currency: string): string {
  const text = removeResultMark(expression).replace(TRAILING_OPERATOR, '');
  if (text === '') return '';
  const decimalCount = hasThreeDecimals(currency) ? 3 : 2;
  const overlongOperand = text
    .split(OPERATOR)
    .find((operand) => (operand.split('.')[1]?.length ?? 0) > decimalCount);
  if (overlongOperand) return overlongOperand;

  const terms = text.split(/(?=[+−])/);
  const total = terms.reduce((sum, term) => sum + evaluateTerm(term, decimalCount), 0n);
  return formatTotal(total, decimalCount);
}

export function evaluateExpression(expression: Expression, currency: string): ParsedAmount {
  return parseAmount(computeResultText(expression, currency), currency);
}

/** Formats an expression for display: `1,200 + 40 × 12.5`. */
export function formatExpression(expression: Expression): string {
  return removeResultMark(expression)
    .replace(
      /(\d+)(\.\d*)?/g,
      (_, integerPart: string, fraction = '') => groupThousands(integerPart) + fraction,
    )
    .replace(/[+−×]/g, ' $& ')
    .trim();
}
