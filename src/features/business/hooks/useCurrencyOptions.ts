import { useMemo } from 'react';

import { useLanguage } from '@/shared/i18n';
import { listCurrencies } from '@/shared/lib/currencies';
import type { SelectOption } from '@/shared/ui';

import { buildCurrencyKeywords } from '../model/searchKeywords';

export function useCurrencyOptions(): SelectOption[] {
  const language = useLanguage();

  return useMemo(() => {
    const keywordsByCode = buildCurrencyKeywords();
    return listCurrencies(language).map(({ code, name, symbol }) => ({
      value: code,
      label: name,
      description: symbol === code ? code : `${code} · ${symbol}`,
      keywords: keywordsByCode[code],
    }));
  }, [language]);
}
