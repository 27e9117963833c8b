import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addMonths, getMonthStart } from '@/shared/lib/dates';
import { QueryErrorBanner } from '@/shared/lists';
import { IconButton, Skeleton } from '@/shared/ui';

import { InsightCard } from './InsightCard';
import { MonthsChart } from './MonthsChart';
import { useMonths } from '../api/insightQueries';
import type { Insights } from '../model/insights';

/** That of the chart with its legend, so that the cards below stay still while months load. */
const SKELETON_HEIGHT = 284;

export function MonthsCard({ months: latestMonths, today, firstEntryOn }: Insights) {
  const { t } = useTranslation('insights');
  const [monthOffset, setMonthOffset] = useState(0);
  const monthCount = latestMonths.length;
  const lastMonth = addMonths(getMonthStart(today), monthOffset);
  const firstMonth = addMonths(lastMonth, 1 - monthCount);
  const isLatest = monthOffset === 0;
  const { data: earlierMonths, error, refetch } = useMonths(isLatest ? null : lastMonth);
  const months = isLatest ? latestMonths : earlierMonths;

  const actions = (
    <>
      <IconButton
        isRepeatable
        icon="chevron-back"
        variant="tinted"
        accessibilityLabel={t('months.earlier')}
        isDisabled={!firstEntryOn || firstEntryOn >= firstMonth}
        onPress={() => setMonthOffset(monthOffset - monthCount)}
      />
      <IconButton
        isRepeatable
        icon="chevron-forward"
        variant="tinted"
        accessibilityLabel={t('months.later')}
        isDisabled={isLatest}
        onPress={() => setMonthOffset(monthOffset + monthCount)}
      />
    </>
  );

  return (
    <InsightCard title={t('months.title')} actions={actions}>
      {error && <QueryErrorBanner error={error} offlineMessage={t('offline')} onRetry={refetch} />}
      {!months && !error && <Skeleton height={SKELETON_HEIGHT} />}
      {months && <MonthsChart months={months} />}
    </InsightCard>
  );
}
