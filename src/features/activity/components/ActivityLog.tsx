import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmUndo } from '@/features/entries';
import { useLanguage } from '@/shared/i18n';
import { addDays, formatShortDate, getCalendarDate, type CalendarDate } from '@/shared/lib/dates';
import { PagedSectionList } from '@/shared/lists';
import { useBusiness, useToday } from '@/shared/session';
import { EmptyState, Screen } from '@/shared/ui';

import { ActivityRow } from './ActivityRow';
import { FilterButton } from './FilterButton';
import { FilterChips } from './FilterChips';
import { useActivityLog } from '../api/activityQueries';
import type { ActivityFilters } from '../model/filters';

export function ActivityLog({ renderHeader }: { renderHeader: (actions: ReactNode) => ReactNode }) {
  const { t } = useTranslation(['activity', 'common']);
  const navigation = useNavigation();
  const language = useLanguage();
  const today = useToday();
  const { timezone } = useBusiness();
  const [filters, setFilters] = useState<ActivityFilters>({});
  const { activities, query } = useActivityLog(filters);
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
        header={
          <>
            {renderHeader(<FilterButton filters={filters} onChange={setFilters} />)}
            <FilterChips filters={filters} onChange={setFilters} />
          </>
        }
        offlineMessage={t('offline')}
        emptyState={
          Object.values(filters).some(Boolean) ? (
            <EmptyState
              icon="search-outline"
              title={t('filters.noMatch')}
              action={{ label: t('filters.clear'), onPress: () => setFilters({}) }}
            />
          ) : (
            <EmptyState
              icon="time-outline"
              title={t('empty.title')}
              message={t('empty.message')}
              action={{
                label: t('common:goToLedger'),
                onPress: () => navigation.navigate('Tabs', { screen: 'Ledger' }),
              }}
            />
          )
        }
      />
    </Screen>
  );
}
