import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MergeOffer } from '@/features/customers';
import { useLanguage } from '@/shared/i18n';
import { formatDate, getMonthStart } from '@/shared/lib/dates';
import { HistoryProgress, PagedSectionList } from '@/shared/lists';
import type { StackScreenProps } from '@/shared/navigation';
import { useCustomer, useHistoryStatus } from '@/shared/outbox';
import { useIsOwner } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { EmptyState, IconButton, Screen, ScreenHeader, SearchField } from '@/shared/ui';

import { useHistory } from '../api/historyQueries';
import { AddEntryFooter } from '../components/detail/AddEntryFooter';
import { ArchivedBanner } from '../components/detail/ArchivedBanner';
import { CustomerActions } from '../components/detail/CustomerActions';
import { CustomerCard } from '../components/detail/CustomerCard';
import { HistoryRow } from '../components/detail/HistoryRow';
import { OwnerActions } from '../components/detail/OwnerActions';
import { MissingCustomer } from '../components/MissingCustomer';

/** In points: the header, the smallest card, its actions and the footer. */
const MIN_HEIGHT_AROUND_ROWS = 404;

export function CustomerDetailScreen({ navigation, route }: StackScreenProps<'CustomerDetail'>) {
  const { customerId } = route.params;
  const { t } = useTranslation('ledger');
  const language = useLanguage();
  const isOwner = useIsOwner();
  const customer = useCustomer(customerId);
  const { isComplete } = useHistoryStatus();
  // Null while the search is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const searchQuery = searchText?.trim() ?? '';
  const { items, query } = useHistory(customerId, searchQuery);

  function renderEmptyState() {
    if (!isComplete) return <View />;
    return searchQuery ? (
      <EmptyState icon="search-outline" title={t('search.nothingFound', { query: searchQuery })} />
    ) : (
      <EmptyState
        icon="receipt-outline"
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
      />
    );
  }

  if (!customer) return <MissingCustomer />;

  return (
    <Screen>
      {searchText === null ? (
        <ScreenHeader
          onBack={navigation.goBack}
          actions={
            <>
              <IconButton
                icon="search-outline"
                accessibilityLabel={t('history.search')}
                onPress={() => setSearchText('')}
              />
              {isOwner && <OwnerActions customer={customer} />}
            </>
          }
        />
      ) : (
        <>
          <ScreenHeader title={customer.name} onBack={() => setSearchText(null)} />
          <SearchField
            autoFocus
            label={t('history.search')}
            value={searchText}
            onChange={setSearchText}
            style={styles.searchField}
          />
        </>
      )}
      <PagedSectionList
        query={query}
        items={items}
        getGroup={(entry) => getMonthStart(entry.occurredOn)}
        formatGroupTitle={(monthStart) => formatDate(monthStart, language, 'monthYear')}
        renderRow={(entry) => <HistoryRow entry={entry} />}
        header={
          <View style={styles.header}>
            {searchText === null && (
              <>
                {customer.archived && <ArchivedBanner customer={customer} />}
                {isOwner && <MergeOffer customerId={customer.id} />}
                <CustomerCard customer={customer} />
                <CustomerActions customer={customer} />
              </>
            )}
            <HistoryProgress />
          </View>
        }
        emptyState={renderEmptyState()}
        reservedHeight={searchText === null ? MIN_HEIGHT_AROUND_ROWS : undefined}
      />
      {searchText === null && <AddEntryFooter customerId={customer.id} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  searchField: { marginHorizontal: spacing.gutter, marginBottom: spacing.xxs },
});
