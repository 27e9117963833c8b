import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HistoryProgress, QueryErrorBanner } from '@/shared/lists';
import { useHistoryStatus } from '@/shared/outbox';
import { useToday } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Button, EmptyState, SettingsGroup } from '@/shared/ui';

import { ChequeResult } from './ChequeResult';
import { EntryResult } from './EntryResult';
import { useRecordSearch } from '../../api/searchQueries';
import { useAddCustomerAction } from '../../hooks/useAddCustomerAction';

interface RecordResultsProps {
  query: string;
  hasCustomerMatches: boolean;
}

/** The entries and cheques that a search finds, below its customers. */
export function RecordResults({ query, hasCustomerMatches }: RecordResultsProps) {
  const { t } = useTranslation(['ledger', 'common']);
  const today = useToday();
  const { isComplete } = useHistoryStatus();
  const { search, showMore } = useRecordSearch(query);
  const addCustomerAction = useAddCustomerAction(query);
  const { entries = [], cheques = [], hasMoreEntries, hasMoreCheques } = search.data ?? {};
  const hasRecordMatches = entries.length + cheques.length > 0;
  const isSearched = isComplete && search.data?.query === query;
  const showMoreButton = (
    <Button variant="plain" size="small" label={t('common:showMore')} onPress={showMore} />
  );

  return (
    <View style={styles.results}>
      {entries.length > 0 && (
        <SettingsGroup title={t('search.entries')}>
          {entries.map((entry) => (
            <EntryResult key={entry.id} entry={entry} query={query} today={today} />
          ))}
          {hasMoreEntries && showMoreButton}
        </SettingsGroup>
      )}
      {cheques.length > 0 && (
        <SettingsGroup title={t('search.cheques')}>
          {cheques.map((cheque) => (
            <ChequeResult key={cheque.id} cheque={cheque} query={query} />
          ))}
          {hasMoreCheques && showMoreButton}
        </SettingsGroup>
      )}
      {search.error && <QueryErrorBanner error={search.error} onRetry={search.refetch} />}
      <HistoryProgress />
      {!hasCustomerMatches && hasRecordMatches && addCustomerAction && (
        <Button {...addCustomerAction} variant="plain" size="small" />
      )}
      {!hasCustomerMatches && !hasRecordMatches && (
        <EmptyState
          icon="search-outline"
          title={t(isSearched ? 'search.nothingFound' : 'search.noResults', { query })}
          action={addCustomerAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  results: { gap: spacing.xs, paddingTop: spacing.xs },
});
