import { useTranslation } from 'react-i18next';

import { useRefreshControl } from '@/shared/lists';
import type { StackScreenProps } from '@/shared/navigation';
import { usePendingCheques } from '@/shared/outbox';
import { EmptyState, ScreenHeader, ScrollScreen } from '@/shared/ui';

import { useInsights } from '../api/insightQueries';
import { AgeingCard } from '../components/AgeingCard';
import { ChequeForecastCard } from '../components/ChequeForecastCard';
import { FiguresStatus } from '../components/FiguresStatus';
import { InsightsSkeleton } from '../components/InsightsSkeleton';
import { MonthsCard } from '../components/MonthsCard';
import { ReportLink } from '../components/ReportLink';

export function InsightsScreen({ navigation }: StackScreenProps<'Insights'>) {
  const { t } = useTranslation(['insights', 'common']);
  const query = useInsights();
  const refreshControl = useRefreshControl(query.refetch);
  const hasPendingCheques = usePendingCheques().length > 0;
  const insights = query.data;
  const isEmpty = insights?.firstEntryOn === null && !hasPendingCheques;

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}
      refreshControl={refreshControl}
    >
      <FiguresStatus query={query} />
      {query.isPending && <InsightsSkeleton />}
      {isEmpty && (
        <EmptyState
          icon="stats-chart-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('common:goToLedger'), onPress: navigation.goBack }}
        />
      )}
      {insights && !isEmpty && (
        <>
          <AgeingCard amounts={insights.ageingBuckets} />
          <ReportLink />
          <MonthsCard {...insights} />
          <ChequeForecastCard />
        </>
      )}
    </ScrollScreen>
  );
}
