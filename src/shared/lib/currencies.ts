import type { Language } from '@/shared/i18n';

import arabicSymbolData from './data/arabicCurrencySymbols.json';
import currencyData from './data/currencies.json';

export interface Currency {
  /** The ISO 4217 code. */
  code: string;
  name: string;
  symbol: string;
}

const CURRENCIES: Record<string, Record<Language | 'symbol', string>> = currencyData;
const ARABIC_SYMBOLS: Record<string, { symbol: string }> = arabicSymbolData;

export function getCurrencySymbol(code: string, language: Language): string {
  const arabicSymbol = language === 'ar' ? ARABIC_SYMBOLS[code]?.symbol : undefined;
  return arabicSymbol ?? CURRENCIES[code]?.symbol ?? code;
}

/** Lists the currencies in circulation, sorted by code, with their names in `language`. */
export function listCurrencies(language: Language): Currency[] {
  return Object.entries(CURRENCIES).map(([code, currency]) => ({
    code,
    name: currency[language],
    symbol: getCurrencySymbol(code, language),
  }));
}
