import { useTranslation } from 'react-i18next';

import { useConfirmUndo } from '@/features/entries';
import { useLanguage } from '@/shared/i18n';
import { addDays, formatShortDate, getCalendarDate, type CalendarDate } from '@/shared/lib/dates';
import { PagedSectionList } from '@/shared/lists';
import type { TabScreenProps } from '@/shared/navigation';
import { useBusiness, useToday } from '@/shared/session';
import { EmptyState, Screen, ScreenHeader } from '@/shared/ui';

import { useActivityLog } from '../api/activityQueries';
import { ActivityRow } from '../components/ActivityRow';

export function ActivityScreen({ navigation }: TabScreenProps<'Activity'>) {
  const { t } = useTranslation(['activity', 'common']);
  const language = useLanguage();
  const today = useToday();
  const { timezone } = useBusiness();
  const { activities, query } = useActivityLog();
  const confirmUndo = useConfirmUndo();

  function formatDay(day: CalendarDate): string {
    if (day === today) return t('common:today');
    if (day === addDays(today, -1)) return t('common:yesterday');
    return formatShortDate(day, language, today);
  }

  return (
    <Screen>
      <PagedSectionList
        query={query}
        items={activities}
        getGroup={(activity) => getCalendarDate(activity.at, timezone)}
        formatGroupTitle={formatDay}
        renderRow={(activity) => <ActivityRow activity={activity} onUndo={confirmUndo} />}
        header={<ScreenHeader title={t('title')} hasGutter={false} />}
        offlineMessage={t('offline')}
        emptyState={
          <EmptyState
            icon="time-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('common:goToLedger'), onPress: () => navigation.navigate('Ledger') }}
          />
        }
      />
    </Screen>
  );
}
