import { removeInvisibleMarks } from './bidi';
import { getCurrencySymbol } from './currencies';
import { extractDigits, normalizeDigits } from './digits';
import { MAX_AMOUNT, parseApiAmount, type MinorUnits } from './money';

type AmountError = 'empty' | 'invalid' | 'ambiguous' | 'not_positive' | 'too_large';
export type ParsedAmount =
  { amount: MinorUnits; error: null } | { amount: null; error: AmountError };

/** Prices in these currencies are written with three decimals, so `2,400` may mean 2.4. */
const THREE_DECIMAL_CURRENCIES = new Set(['BHD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND']);

/** Captures the integer part, the decimal separator and the fraction: `2400,75`. */
const UNGROUPED_NUMBER = /^(\d*)(?:([.,٫])(\d*))?$/;
/** Captures the integer part, the group separator and the fraction: `2.400,75`. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,٬' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,٫](\d*))?$/;

function refuseAmount(error: AmountError): ParsedAmount {
  return { amount: null, error };
}

function removeCurrency(text: string, currency: string): string {
  const symbol = getCurrencySymbol(currency).replace(/[$.]/g, '\\$&');
  const currencyPattern = `(?:${currency}|${symbol}|[$£¥\u20a0-\u20c1])`;
  return text.replace(new RegExp(`^(-?) ?${currencyPattern} ?| ?${currencyPattern}$`, 'i'), '$1');
}

function normalizeAmountText(input: string, currency: string): string {
  const text = normalizeDigits(removeInvisibleMarks(input))
    .replace(/\s+/g, ' ')
    .replace(/،/g, ',')
    .replace(/’/g, "'")
    .replace(/[−–]/g, '-')
    .trim();
  return removeCurrency(text, currency);
}

/** Tells whether the only separator of `text` could be a decimal one before three decimals. */
function mayHaveThreeDecimals(text: string, currency: string): boolean {
  const pattern = THREE_DECIMAL_CURRENCIES.has(currency) ? /^\d+[.,]\d{3}$/ : /^\d+\.\d{3}$/;
  return pattern.test(text);
}

/** Parses a typed balance, which may be zero or negative. It never rounds or guesses. */
export function parseBalance(input: string, currency: string): ParsedAmount {
  const text = normalizeAmountText(input, currency);
  if (text === '') {
    return refuseAmount('empty');
  }
  const unsignedText = text.replace(/^- ?/, '');
  const match = GROUPED_NUMBER.exec(unsignedText) ?? UNGROUPED_NUMBER.exec(unsignedText);
  if (match === null || !/\d/.test(unsignedText)) {
    return refuseAmount('invalid');
  }
  const [, integerPart = '', , fractionPart = ''] = match;
  if (fractionPart.length > 2 || mayHaveThreeDecimals(unsignedText, currency)) {
    return refuseAmount('ambiguous');
  }
  const magnitude = parseApiAmount(`${extractDigits(integerPart)}.${fractionPart}`);
  if (magnitude > MAX_AMOUNT) {
    return refuseAmount('too_large');
  }
  const isNegative = text.startsWith('-') && magnitude > 0;
  return { amount: isNegative ? -magnitude : magnitude, error: null };
}

/** Parses a typed amount, which must be above zero. See fixtures/amount-examples.json. */
export function parseAmount(input: string, currency: string): ParsedAmount {
  const parsed = parseBalance(input, currency);
  return parsed.amount !== null && parsed.amount <= 0 ? refuseAmount('not_positive') : parsed;
}
