import { useTranslation } from 'react-i18next';

import { QueryErrorBanner, useRefreshControl } from '@/shared/lists';
import type { StackScreenProps } from '@/shared/navigation';
import { usePendingCheques, usePendingWrites } from '@/shared/outbox';
import { Banner, EmptyState, ScreenHeader, ScrollScreen } from '@/shared/ui';

import { useInsights } from '../api/insightQueries';
import { AgeingCard } from '../components/AgeingCard';
import { ChequeForecastCard } from '../components/ChequeForecastCard';
import { InsightsSkeleton } from '../components/InsightsSkeleton';
import { MembersCard } from '../components/MembersCard';
import { MonthsCard } from '../components/MonthsCard';
import { hasAnyAmount } from '../model/insights';

export function InsightsScreen({ navigation }: StackScreenProps<'Insights'>) {
  const { t } = useTranslation(['insights', 'common']);
  const { data: insights, error, isPending, refetch } = useInsights();
  const refreshControl = useRefreshControl(refetch);
  const hasPendingWrites = usePendingWrites().length > 0;
  const hasPendingCheques = usePendingCheques().length > 0;
  const isEmpty = insights && !hasAnyAmount(insights) && !hasPendingCheques;

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}
      refreshControl={refreshControl}
    >
      {error && <QueryErrorBanner error={error} offlineMessage={t('offline')} onRetry={refetch} />}
      {insights && hasPendingWrites && <Banner tone="warning" message={t('pendingWrites')} />}
      {isPending && <InsightsSkeleton />}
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
          <MonthsCard months={insights.months} />
          <ChequeForecastCard />
          <MembersCard date={insights.today} members={insights.members} />
        </>
      )}
    </ScrollScreen>
  );
}
