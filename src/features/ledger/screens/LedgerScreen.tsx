import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { findNamesakeIds } from '@/features/customers';
import { getPhoneQuery } from '@/shared/lib/customerSearch';
import { useHasPainted } from '@/shared/lib/useHasPainted';
import { useRefreshControl } from '@/shared/lists';
import { useLedger, type Customer } from '@/shared/outbox';
import { useToday } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Button, Screen, SectionHeader, useListContentStyle } from '@/shared/ui';

import { ArchivedRow } from '../components/list/ArchivedRow';
import { CustomerListItem } from '../components/list/CustomerListItem';
import { LedgerHeader } from '../components/list/LedgerHeader';
import { LedgerPlaceholder } from '../components/list/LedgerPlaceholder';
import { RecordResults } from '../components/search/RecordResults';
import { useCustomerList } from '../hooks/useCustomerList';
import { useCustomerRowHeight } from '../hooks/useCustomerRowHeight';
import { summarizeLedger } from '../model/ledgerSummary';

/** In points: the system's bars, the tab bar, and the list's header outside a search. */
const MIN_HEIGHT_AROUND_ROWS = 340;

export function LedgerScreen() {
  const { t } = useTranslation(['ledger', 'common']);
  const today = useToday();
  const { customers, unsyncedIds } = useLedger();
  const {
    visibleCustomers,
    options,
    query,
    searchesRecords,
    describeMatch,
    updateOptions,
    showAllMatches,
  } = useCustomerList(customers, today);
  const summary = useMemo(() => summarizeLedger(customers, today), [customers, today]);
  const phoneQuery = getPhoneQuery(query);
  // Comparing every name takes longer than rendering the first rows, so a launch shows them first.
  const namesakeIds = useHasPainted() ? findNamesakeIds(customers) : null;

  const listRef = useRef<FlatList<Customer>>(null);
  useScrollToTop(listRef);
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl();
  const rowHeight = useCustomerRowHeight();
  const listHeight = useWindowDimensions().height - MIN_HEIGHT_AROUND_ROWS;
  const initialRowCount = Math.max(Math.ceil(listHeight / rowHeight), 1);
  const headerHeight = useRef(0);
  const [isSearchFocused, setIsSearchFocused] = useState(false);

  // A search hides the totals, which would move a scrolled search field off the screen.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [options.query]);

  const hasArchivedRow =
    options.filter === 'all' && options.query === '' && summary.archived.customerCount > 0;

  return (
    <Screen>
      <FlatList
        ref={listRef}
        data={visibleCustomers}
        keyExtractor={(customer) => customer.id}
        renderItem={({ item, index }) => (
          <CustomerListItem
            index={index}
            rowCount={visibleCustomers.length}
            customer={item}
            today={today}
            isPendingSync={unsyncedIds.has(item.id)}
            hasNamesake={namesakeIds?.has(item.id) ?? false}
            phoneQuery={phoneQuery}
            matchLabel={describeMatch(item)}
          />
        )}
        getItemLayout={(_, index) => ({
          index,
          length: rowHeight,
          offset: headerHeight.current + rowHeight * index,
        })}
        ListHeaderComponent={
          <View
            onLayout={(event) => (headerHeight.current = event.nativeEvent.layout.height)}
            onFocus={() => setIsSearchFocused(true)}
            onBlur={() => setIsSearchFocused(false)}
          >
            <LedgerHeader summary={summary} options={options} onChangeOptions={updateOptions} />
            {searchesRecords && visibleCustomers.length > 0 && (
              <View style={styles.sectionHeader}>
                <SectionHeader title={t('search.customers')} />
              </View>
            )}
          </View>
        }
        ListEmptyComponent={<LedgerPlaceholder options={options} onChangeOptions={updateOptions} />}
        ListFooterComponent={
          <>
            {hasArchivedRow && (
              <ArchivedRow
                subtotal={summary.archived}
                onPress={() => updateOptions({ filter: 'archived' })}
              />
            )}
            {showAllMatches && (
              <Button
                variant="plain"
                size="small"
                label={t('common:showMore')}
                onPress={showAllMatches}
              />
            )}
            {searchesRecords && (
              <RecordResults query={query} hasCustomerMatches={visibleCustomers.length > 0} />
            )}
          </>
        }
        refreshControl={refreshControl}
        initialNumToRender={options.query === '' ? initialRowCount : undefined}
        // A keystroke renders every mounted row. A drag blurs the search and restores the window.
        windowSize={isSearchFocused ? 1 : 3}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginTop: -spacing.sm },
});
