import { getLanguage } from '@/shared/i18n';

import { hasRightToLeftText, isolateLeftToRight, isolateText } from './bidi';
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

/** Puts `sign` and `symbol` before `digits`, except that an Arabic symbol is read after them. */
export function addCurrencySymbol(digits: string, symbol: string, sign = ''): string {
  if (hasRightToLeftText(symbol)) {
    return isolateText(isolateLeftToRight(sign + digits) + NO_BREAK_SPACE + symbol);
  }
  const text = symbol + (/[A-Za-z.]$/.test(symbol) ? NO_BREAK_SPACE : '') + digits;
  return sign === '' ? text : isolateLeftToRight(sign + text);
}

function formatMagnitude(amount: MinorUnits): string {
  return groupThousands(formatApiAmount(Math.abs(amount)));
}

/** Formats an amount for display: `₪1,250.00`. Only the symbol depends on `language`. */
export function formatMoney(
  amount: MinorUnits,
  currency: string,
  language = getLanguage(),
): string {
  const symbol = getCurrencySymbol(currency, language);
  return addCurrencySymbol(formatMagnitude(amount), symbol, amount < 0 ? MINUS_SIGN : '');
}

/** Formats a change of balance with its sign: `+₪850.00` or `−₪1,200.00`. */
export function formatMoneyChange(
  change: MinorUnits,
  currency: string,
  language = getLanguage(),
): string {
  return change > 0
    ? addCurrencySymbol(formatMagnitude(change), getCurrencySymbol(currency, language), '+')
    : formatMoney(change, currency, language);
}

export function sumAmounts(amounts: readonly MinorUnits[]): MinorUnits {
  return amounts.reduce((total, amount) => total + amount, 0);
}
