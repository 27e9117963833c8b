import { parseBalance, type ParsedAmount } from '@/shared/lib/amountParser';
import {
  formatAmountInput,
  groupThousands,
  MAX_AMOUNT,
  MINOR_UNITS_PER_UNIT,
  parseApiAmount,
  type MinorUnits,
} from '@/shared/lib/money';

/** What has been typed on the keypad: numbers joined by operators, such as `40×12.5+30`. */
export type Expression = string;

type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type CalculatorKey = Digit | '.' | '+' | '−' | '×' | '=' | 'backspace' | 'clear';

/** ISO 4217's code for no currency. The keypad types no symbol or group separator. */
const NO_CURRENCY = 'XXX';
const OPERATOR = /[+−×]/;
const TRAILING_OPERATOR = /[+−×]$/;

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

function replaceWithResult(expression: Expression): Expression {
  const { amount } = evaluateExpression(expression);
  return amount === null ? expression : formatAmountInput(amount);
}

/**
 * Returns the expression after a key press. A third decimal or a 13th digit is kept, and refused
 * by `evaluateExpression`: ignoring the key would save an amount other than the one typed.
 */
export function applyKey(expression: Expression, key: CalculatorKey): Expression {
  switch (key) {
    case 'clear':
      return '';
    case 'backspace':
      return expression.slice(0, -1);
    case '=':
      return replaceWithResult(expression);
    case '.':
      return appendDecimalPoint(expression);
    case '+':
    case '−':
    case '×':
      return expression === '' ? '' : expression.replace(TRAILING_OPERATOR, '') + key;
    default:
      return appendDigit(expression, key);
  }
}

/** Multiplies exactly, and rounds the product half up, once, to minor units. */
function multiplyAmounts(factors: MinorUnits[]): bigint {
  const scale = BigInt(MINOR_UNITS_PER_UNIT);
  let numerator = scale;
  let denominator = 1n;
  for (const factor of factors) {
    numerator *= BigInt(factor);
    denominator *= scale;
  }
  return (numerator + denominator / 2n) / denominator;
}

/** Evaluates one term of a sum, with its sign: `−40×12.5`. */
function evaluateTerm(term: string): bigint {
  const product = multiplyAmounts(term.replace(/^[+−]/, '').split('×').map(parseApiAmount));
  return term.startsWith('−') ? -product : product;
}

/** Evaluates with the usual precedence, ignoring an operator that has no operand yet. */
export function evaluateExpression(expression: Expression): ParsedAmount {
  const completeExpression = expression.replace(TRAILING_OPERATOR, '');
  for (const operand of completeExpression.split(OPERATOR)) {
    const parsed = parseBalance(operand, NO_CURRENCY);
    if (parsed.error !== null) {
      return parsed;
    }
  }
  const terms = completeExpression.split(/(?=[+−])/);
  const total = Number(terms.reduce((sum, term) => sum + evaluateTerm(term), 0n));
  if (total > MAX_AMOUNT) {
    return { amount: null, error: 'too_large' };
  }
  return total > 0 ? { amount: total, error: null } : { amount: null, error: 'not_positive' };
}

/** Formats an expression for display: `1,200 + 40 × 12.5`. */
export function formatExpression(expression: Expression): string {
  return expression
    .replace(
      /(\d+)(\.\d*)?/g,
      (_, integerPart: string, fraction = '') => groupThousands(integerPart) + fraction,
    )
    .replace(/[+−×]/g, ' $& ')
    .trim();
}
