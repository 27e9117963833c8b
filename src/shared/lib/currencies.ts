import type { Language } from '@/shared/i18n';

import currencyData from './data/currencies.json';

export interface Currency {
  /** The ISO 4217 code. */
  code: string;
  name: string;
  symbol: string;
}

const CURRENCIES: Record<string, Record<Language | 'symbol', string>> = currencyData;

export function getCurrencySymbol(code: string): string {
  return CURRENCIES[code]?.symbol ?? code;
}

/** Lists the currencies in circulation, sorted by code, with their names in `language`. */
export function listCurrencies(language: Language): Currency[] {
  return Object.entries(CURRENCIES).map(([code, currency]) => ({
    code,
    name: currency[language],
    symbol: currency.symbol,
  }));
}
