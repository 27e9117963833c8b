import { useState, type ReactNode } from 'react';

import type { CalendarDate } from '@/shared/lib/dates';
import { HistoryProgress, QueryErrorBanner, useRefreshControl } from '@/shared/lists';
import { useMember, useToday } from '@/shared/session';
import { ScrollScreen, SkeletonRows } from '@/shared/ui';

import { DayFigures } from './DayFigures';
import { DayStepper } from './DayStepper';
import { OtherDateChanges } from './OtherDateChanges';
import { ShareDayButton } from './ShareDayButton';
import { useDaySummary } from '../api/daybookQueries';

/** One day's money, for the evening cash count. A recorder sees only their own entries. */
export function Daybook({ renderHeader }: { renderHeader: (actions: ReactNode) => ReactNode }) {
  const member = useMember();
  const today = useToday();
  const refreshControl = useRefreshControl();
  // Null follows today, also past midnight.
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const date = selectedDate ?? today;
  const scope = { date, memberId: member.role === 'owner' ? undefined : member.id };
  const { data: summary, error, refetch } = useDaySummary(scope);

  return (
    <ScrollScreen refreshControl={refreshControl}>
      {renderHeader(summary && <ShareDayButton date={date} summary={summary} />)}
      <DayStepper
        date={date}
        today={today}
        onChange={(value) => setSelectedDate(value === today ? null : value)}
      />
      <HistoryProgress />
      {error && <QueryErrorBanner error={error} onRetry={refetch} />}
      {!summary && !error && <SkeletonRows rowCount={4} />}
      {summary && <DayFigures scope={scope} summary={summary} />}
      {summary && <OtherDateChanges key={date} scope={scope} />}
    </ScrollScreen>
  );
}
