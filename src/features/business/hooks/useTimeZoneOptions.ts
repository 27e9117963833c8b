import { useMemo } from 'react';

import { useLanguage } from '@/shared/i18n';
import { formatUtcOffset, listTimeZones } from '@/shared/lib/dates';
import { describeTimeZone } from '@/shared/lib/timeZones';
import type { SelectOption } from '@/shared/ui';

/** `currentTimeZone` comes first, also when it is an old alias such as Asia/Calcutta. */
export function useTimeZoneOptions(currentTimeZone: string): SelectOption[] {
  const language = useLanguage();

  return useMemo(
    () =>
      [...new Set([currentTimeZone, ...listTimeZones()])].map((timeZone) => {
        const { city, country } = describeTimeZone(timeZone, language);
        const offset = formatUtcOffset(timeZone);
        return {
          value: timeZone,
          label: city,
          description: country ? `${country} · ${offset}` : offset,
          keywords: timeZone.replace(/[/_]/g, ' '),
        };
      }),
    [currentTimeZone, language],
  );
}
