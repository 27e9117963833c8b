import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/shared/i18n';
import { formatShortDate, formatTime, getCalendarDate, getToday } from '@/shared/lib/dates';
import { formatPhone } from '@/shared/lib/phone';
import type { Customer } from '@/shared/outbox';
import { useBusiness } from '@/shared/session';

/** Returns a formatter of what tells two customers of one name apart: the phone, or the time added. */
export function useFormatIdentity(): (customer: Customer) => string {
  const { t } = useTranslation('ledger');
  const language = useLanguage();
  const { timezone } = useBusiness();

  return useCallback(
    ({ phoneE164, createdAt }) => {
      if (phoneE164 !== null) return formatPhone(phoneE164);
      const date = formatShortDate(
        getCalendarDate(createdAt, timezone),
        language,
        getToday(timezone),
      );
      return t('customer.addedAt', { date, time: formatTime(createdAt, timezone) });
    },
    [t, language, timezone],
  );
}
