import { StyleSheet, View } from 'react-native';

import { SubscriptionBanner } from '@/features/billing';
import { InsightsButton } from '@/features/insights';
import { ReminderBell } from '@/features/reminders';
import { useLedger } from '@/shared/outbox';
import { useBusiness } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { ScreenHeader } from '@/shared/ui';

import { SearchBar, type ListOptionsProps } from './SearchBar';
import { SummaryCard } from './SummaryCard';
import { SwipeHint } from './SwipeHint';
import { TotalCard } from './TotalCard';
import type { LedgerSummary } from '../../model/ledgerSummary';

interface LedgerHeaderProps extends ListOptionsProps {
  summary: LedgerSummary;
}

export function LedgerHeader({ summary, options, onChangeOptions }: LedgerHeaderProps) {
  const business = useBusiness();
  const { isLoaded, customers } = useLedger();
  const hasCustomers = customers.length > 0;
  // During a search the totals are hidden, or the keyboard would cover the results.
  const isSearching = options.query !== '';

  return (
    <>
      <ScreenHeader
        title={business.name}
        hasGutter={false}
        actions={
          <>
            <InsightsButton />
            <ReminderBell />
          </>
        }
      />
      <View style={styles.content}>
        {!isSearching && <SubscriptionBanner />}
        {!isSearching && (
          <TotalCard receivable={isLoaded ? summary.receivable : null}>
            {hasCustomers && (
              <SummaryCard
                stale={summary.stale}
                onPressStale={() => onChangeOptions({ filter: 'stale' })}
              />
            )}
          </TotalCard>
        )}
        {hasCustomers && <SearchBar options={options} onChangeOptions={onChangeOptions} />}
        {hasCustomers && !isSearching && <SwipeHint />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: spacing.sm },
});
