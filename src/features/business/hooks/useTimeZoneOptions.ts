import { useMemo } from 'react';

import { useLanguage, type Language } from '@/shared/i18n';
import { listTimeZones } from '@/shared/lib/dates';
import { describeTimeZone } from '@/shared/lib/timeZones';
import type { SelectOption } from '@/shared/ui';

import { getTimeZoneKeywords } from '../model/searchKeywords';

function createOption(timeZone: string, language: Language): SelectOption {
  const { city, country } = describeTimeZone(timeZone, language);
  return {
    value: timeZone,
    label: city,
    description: country,
    keywords: getTimeZoneKeywords(timeZone),
  };
}

/** `currentTimeZone` comes first, also when it is an old alias such as Asia/Calcutta. */
export function useTimeZoneOptions(currentTimeZone: string): SelectOption[] {
  const language = useLanguage();

  return useMemo(() => {
    const collator = new Intl.Collator(language);
    const otherOptions = listTimeZones()
      .filter((timeZone) => timeZone !== currentTimeZone)
      .map((timeZone) => createOption(timeZone, language))
      .sort((first, second) => collator.compare(first.label, second.label));
    return [createOption(currentTimeZone, language), ...otherOptions];
  }, [currentTimeZone, language]);
}
