import { useTranslation } from 'react-i18next';

import { countDaysBetween, type CalendarDate } from '@/shared/lib/dates';
import { useToday } from '@/shared/session';
import { Tag, Text } from '@/shared/ui';

export function DueCountdown({ dueDate }: { dueDate: CalendarDate }) {
  const { t } = useTranslation('cheques');
  const dayCount = countDaysBetween(useToday(), dueDate);

  if (dayCount < 0) {
    return (
      <Tag tone="debt" icon="alert-circle" label={t('detail.pastDue', { count: -dayCount })} />
    );
  }
  return (
    <Text variant="control" weight="regular">
      {dayCount === 0 ? t('detail.dueToday') : t('detail.dueIn', { count: dayCount })}
    </Text>
  );
}
