import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/shared/i18n';
import {
  formatShortDate,
  formatTime,
  getCalendarDate,
  type CalendarDate,
} from '@/shared/lib/dates';
import { QueryErrorBanner } from '@/shared/lists';
import { useBusiness, useToday } from '@/shared/session';
import { Banner, Card, IconBadge, ListRow, SkeletonRows } from '@/shared/ui';

import { useBackupStatus } from '../api/backupSchedule';

export function BackupStatusCard() {
  const { t } = useTranslation(['backups', 'common']);
  const language = useLanguage();
  const today = useToday();
  const { timezone } = useBusiness();
  const { data: status, error, refetch } = useBackupStatus();

  function formatDay(date: CalendarDate): string {
    return date === today ? t('common:today') : formatShortDate(date, language, today);
  }

  function formatInstant(instant: string) {
    return {
      date: formatDay(getCalendarDate(instant, timezone)),
      time: formatTime(instant, timezone),
    };
  }

  if (!status) {
    return error ? (
      <QueryErrorBanner
        error={error}
        offlineMessage={t('status.offline')}
        onRetry={() => refetch()}
      />
    ) : (
      <SkeletonRows rowCount={1} />
    );
  }

  const { succeededAt, failure, failedAt, nextBackupOn } = status;
  return (
    <>
      <Card isPadded={false}>
        <ListRow
          leading={
            nextBackupOn && !failure ? (
              <IconBadge icon="shield-checkmark-outline" />
            ) : (
              <IconBadge icon="shield-outline" tone="neutral" />
            )
          }
          title={
            nextBackupOn ? t('status.next', { date: formatDay(nextBackupOn) }) : t('status.off')
          }
          subtitle={
            succeededAt ? t('status.lastSent', formatInstant(succeededAt)) : t('status.neverSent')
          }
        />
      </Card>
      {nextBackupOn && failure && failedAt ? (
        <Banner
          tone="error"
          title={t('status.failed', formatInstant(failedAt))}
          message={t(`failures.${failure}`)}
        />
      ) : null}
    </>
  );
}
