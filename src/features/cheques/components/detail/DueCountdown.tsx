import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/shared/i18n';
import { countDaysBetween, formatDate } from '@/shared/lib/dates';
import type { Cheque } from '@/shared/outbox';
import { useToday } from '@/shared/session';
import { Tag, Text } from '@/shared/ui';

export function DueCountdown({ cheque: { dueDate, location } }: { cheque: Cheque }) {
  const { t } = useTranslation('cheques');
  const language = useLanguage();
  const dayCount = countDaysBetween(useToday(), dueDate);

  function formatCountdown(): string {
    if (dayCount < 0) return t('detail.wasDue', { date: formatDate(dueDate, language) });
    return dayCount === 0 ? t('detail.dueToday') : t('detail.dueIn', { count: dayCount });
  }

  if (dayCount < 0 && location === 'in_hand') {
    return (
      <Tag tone="debt" icon="alert-circle" label={t('detail.pastDue', { count: -dayCount })} />
    );
  }
  return (
    <Text variant="control" weight="regular">
      {formatCountdown()}
    </Text>
  );
}
