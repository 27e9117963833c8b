import { useMemo } from 'react';

import { useLanguage } from '@/shared/i18n';
import { listCurrencies } from '@/shared/lib/currencies';
import type { SelectOption } from '@/shared/ui';

export function useCurrencyOptions(): SelectOption[] {
  const language = useLanguage();

  return useMemo(
    () =>
      listCurrencies(language).map(({ code, name, symbol }) => ({
        value: code,
        label: name,
        description: symbol === code ? code : `${code} · ${symbol}`,
      })),
    [language],
  );
}
