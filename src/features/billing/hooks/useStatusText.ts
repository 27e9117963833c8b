import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/shared/i18n';
import { formatDate } from '@/shared/lib/dates';
import { useBusiness } from '@/shared/session';

import { useSetupDayCount } from './useSetupDayCount';

export function useStatusText(): string {
  const { t } = useTranslation('billing');
  const language = useLanguage();
  const { subscriptionStatus, paidUntil } = useBusiness();
  const dayCount = useSetupDayCount();

  if (subscriptionStatus === 'expired') return t(paidUntil ? 'status.ended' : 'status.setupEnded');
  if (subscriptionStatus === 'active' && paidUntil) {
    return t('status.paidUntil', { date: formatDate(paidUntil, language) });
  }
  if (dayCount === null) return t('status.free');
  return dayCount === 0 ? t('status.lastDay') : t('status.daysLeft', { count: dayCount });
}
