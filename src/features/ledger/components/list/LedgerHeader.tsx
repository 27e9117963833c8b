import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccountNotice } from '@/features/account';
import { SubscriptionBanner } from '@/features/billing';
import { MergeOffer } from '@/features/customers';
import { useLedger } from '@/shared/outbox';
import { useBusiness, useIsOwner } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { TotalCard } from '@/shared/ui';

import { LedgerTitle } from './LedgerTitle';
import { SearchBar, type ListOptionsProps } from './SearchBar';
import { SummaryCard } from './SummaryCard';
import { SwipeHint } from './SwipeHint';
import type { LedgerSummary } from '../../model/ledgerSummary';

interface LedgerHeaderProps extends ListOptionsProps {
  summary: LedgerSummary;
}

/** Renders after every write, so its parts that show no balance are memoised. */
export function LedgerHeader({ summary, options, onChangeOptions }: LedgerHeaderProps) {
  const { t } = useTranslation('ledger');
  const { currency } = useBusiness();
  const isOwner = useIsOwner();
  const { isLoaded, customers } = useLedger();
  const { receivable, stale } = summary;
  const hasCustomers = customers.length > 0;
  // During a search the totals are hidden, or the keyboard would cover the results.
  const isSearching = options.query !== '';

  return (
    <>
      <LedgerTitle />
      <View style={styles.content}>
        {!isSearching && <SubscriptionBanner />}
        {!isSearching && (
          <TotalCard
            testID="total-receivable"
            icon="wallet-outline"
            label={
              isLoaded && receivable.customerCount > 0
                ? t('total.owedBy', { count: receivable.customerCount })
                : t('total.owed')
            }
            amount={isLoaded ? receivable.amount : null}
            currency={currency}
          >
            {hasCustomers && (
              <SummaryCard
                staleCount={stale.customerCount}
                staleAmount={stale.amount}
                onChangeOptions={onChangeOptions}
              />
            )}
          </TotalCard>
        )}
        {!isSearching && isOwner && <MergeOffer />}
        {!isSearching && <AccountNotice />}
        {hasCustomers && <SearchBar options={options} onChangeOptions={onChangeOptions} />}
        {hasCustomers && !isSearching && <SwipeHint />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: spacing.sm },
});
