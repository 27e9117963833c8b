import { isolateLeftToRight } from './bidi';
import { getCurrencySymbol } from './currencies';

/** An integer count of hundredths of the business's currency: 12.50 is 1250. */
export type MinorUnits = number;

export const MINOR_UNITS_PER_UNIT = 100;

/** The largest value of the server's `numeric(14,2)`: 12 integer digits and 2 decimals. */
export const MAX_AMOUNT: MinorUnits = 99_999_999_999_999;

const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00a0';

/** Converts an API amount, such as `"-1250.00"`, without passing through a binary fraction. */
export function parseApiAmount(text: string): MinorUnits {
  const [integerPart, fractionPart = ''] = text.split('.');
  return Number(integerPart + fractionPart.padEnd(2, '0'));
}

/** Converts an amount to the API's form, such as `"-1250.00"`. */
export function formatApiAmount(amount: MinorUnits): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Formats an amount as the initial text of an input: `1250` or `47.50`. */
export function formatAmountInput(amount: MinorUnits): string {
  return formatApiAmount(amount).replace(/\.00$/, '');
}

/** Adds thousands separators to a decimal number that has at most two decimals. */
export function groupThousands(decimalText: string): string {
  return decimalText.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** Returns what precedes the digits of an amount: `₪`, or `JOD` and a space. */
export function getCurrencyPrefix(currency: string): string {
  const symbol = getCurrencySymbol(currency);
  return /[A-Za-z.]$/.test(symbol) ? symbol + NO_BREAK_SPACE : symbol;
}

/** Formats an amount for display, the same in every language: `₪1,250.00`. */
export function formatMoney(amount: MinorUnits, currency: string): string {
  const text = getCurrencyPrefix(currency) + groupThousands(formatApiAmount(Math.abs(amount)));
  return amount < 0 ? isolateLeftToRight(MINUS_SIGN + text) : text;
}

/** Formats a change of balance with its sign: `+₪850.00` or `−₪1,200.00`. */
export function formatMoneyChange(change: MinorUnits, currency: string): string {
  const text = formatMoney(change, currency);
  return change > 0 ? isolateLeftToRight(`+${text}`) : text;
}

export function sumAmounts(amounts: readonly MinorUnits[]): MinorUnits {
  return amounts.reduce((total, amount) => total + amount, 0);
}
