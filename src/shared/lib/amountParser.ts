import { removeInvisibleMarks } from './bidi';
import { getCurrencySymbol } from './currencies';
import { extractDigits, normalizeDigits } from './digits';
import { MAX_AMOUNT, parseApiAmount, type MinorUnits } from './money';

type AmountError = 'empty' | 'invalid' | 'ambiguous' | 'not_positive' | 'negative' | 'too_large';
export type ParsedAmount =
  { amount: MinorUnits; error: null } | { amount: null; error: AmountError };

/** Prices in these currencies are written with three decimals, so `2,400` may mean 2.4. */
const THREE_DECIMAL_CURRENCIES = new Set(['BHD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND']);

// Each pattern captures the integer part, a separator and the fraction.
/** `2400,75` */
const UNGROUPED_NUMBER = /^(\d*)(?:([.,٫])(\d*))?$/;
/** `2.400,75` */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,٬' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,٫](\d*))?$/;
/** `1,21,840.50` */
const LAKH_GROUPED_NUMBER = /^([1-9]\d?(,)(?:\d{2},)+\d{3})(?:\.(\d*))?$/;

/** A typed number, cut after its second decimal. */
interface TruncatedNumber {
  sign: 1 | -1;
  magnitude: MinorUnits;
  extraDecimals: string;
}

export function hasThreeDecimals(currency: string): boolean {
  return THREE_DECIMAL_CURRENCIES.has(currency);
}

function refuseAmount(error: AmountError): ParsedAmount {
  return { amount: null, error };
}

function removeCurrency(text: string, currency: string): string {
  const symbols = [getCurrencySymbol(currency, 'en'), getCurrencySymbol(currency, 'ar')];
  const symbolPattern = symbols.join('|').replaceAll('$', '[$]').replaceAll('.', '[.]?');
  const currencyPattern = `(?:${currency}|${symbolPattern}|[$£¥\u20a0-\u20c1])`;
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

function parseNumber(input: string, currency: string): TruncatedNumber | AmountError {
  const text = normalizeAmountText(input, currency);
  if (text === '') return 'empty';
  const unsignedText = text.replace(/^- ?/, '');
  if (hasThreeDecimals(currency) && /^[1-9]\d{0,2},\d{3}$/.test(unsignedText)) return 'ambiguous';

  // A single point is a decimal point, so `2.400` is never read as 2400.
  const patterns = /^\d+\.\d+$/.test(unsignedText)
    ? [UNGROUPED_NUMBER]
    : [GROUPED_NUMBER, LAKH_GROUPED_NUMBER, UNGROUPED_NUMBER];
  const match = patterns.map((pattern) => pattern.exec(unsignedText)).find(Boolean);
  if (!match || !/\d/.test(unsignedText)) return 'invalid';

  const [, integerPart = '', , fractionPart = ''] = match;
  return {
    sign: text.startsWith('-') ? -1 : 1,
    magnitude: parseApiAmount(`${extractDigits(integerPart)}.${fractionPart.slice(0, 2)}`),
    extraDecimals: fractionPart.slice(2),
  };
}

/** Parses a typed balance, which may be zero or negative. It never rounds or guesses. */
export function parseBalance(input: string, currency: string): ParsedAmount {
  const number = parseNumber(input, currency);
  if (typeof number === 'string') return refuseAmount(number);

  const { sign, magnitude, extraDecimals } = number;
  const isExact = extraDecimals === '' || (extraDecimals === '0' && hasThreeDecimals(currency));
  if (!isExact) return refuseAmount('ambiguous');
  if (magnitude > MAX_AMOUNT) return refuseAmount('too_large');
  return { amount: magnitude === 0 ? 0 : sign * magnitude, error: null };
}

/** Parses a typed amount, which must be above zero. See fixtures/amount-examples.json. */
export function parseAmount(input: string, currency: string): ParsedAmount {
  const parsed = parseBalance(input, currency);
  return parsed.amount !== null && parsed.amount <= 0 ? refuseAmount('not_positive') : parsed;
}

export function parseNonNegativeAmount(input: string, currency: string): ParsedAmount {
  const parsed = parseBalance(input, currency);
  return parsed.amount !== null && parsed.amount < 0 ? refuseAmount('negative') : parsed;
}

/** Returns `input` rounded half up, if it is refused only for the third decimal of `currency`. */
export function findRoundedAmount(input: string, currency: string): MinorUnits | null {
  const number = parseNumber(input, currency);
  if (typeof number === 'string' || !hasThreeDecimals(currency)) return null;
  if (!/^[1-9]$/.test(number.extraDecimals)) return null;

  const magnitude = number.magnitude + (number.extraDecimals >= '5' ? 1 : 0);
  return magnitude > 0 && magnitude <= MAX_AMOUNT ? number.sign * magnitude : null;
}
