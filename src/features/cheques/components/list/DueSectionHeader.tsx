import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/shared/i18n';
import { formatDate, getMonthStart, type CalendarDate } from '@/shared/lib/dates';
import { useBusiness } from '@/shared/session';
import { Amount, SectionHeader } from '@/shared/ui';

import type { DueSection } from '../../model/dueDates';

interface DueSectionHeaderProps {
  section: DueSection;
  today: CalendarDate;
}

export function DueSectionHeader({ section: { key, total }, today }: DueSectionHeaderProps) {
  const { t } = useTranslation('cheques');
  const language = useLanguage();
  const { currency } = useBusiness();
  const color = key === 'pastDue' ? 'debt' : 'textSecondary';

  function formatTitle(): string {
    if (key === 'pastDue' || key === 'nextWeek') return t(`groups.${key}`);
    if (key === getMonthStart(today)) return t('groups.thisMonth');
    return formatDate(key, language, 'monthYear');
  }

  return (
    <SectionHeader
      title={formatTitle()}
      color={color}
      trailing={
        <Amount amount={total} currency={currency} variant="label" color={color} align="end" />
      }
    />
  );
}
