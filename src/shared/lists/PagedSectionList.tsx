import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, SectionList, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/shared/theme';
import { CardRow, SectionHeader, SkeletonRows, useListContentStyle } from '@/shared/ui';

import { groupIntoSections } from './groupIntoSections';
import { QueryErrorBanner } from './QueryErrorBanner';
import { useRefreshControl } from './useRefreshControl';

interface PagedSectionListProps<Item> {
  query: UseInfiniteQueryResult;
  /** The loaded rows, together with any that exist only on this device. */
  items: readonly Item[];
  getGroup: (item: Item) => string;
  formatGroupTitle: (group: string) => string;
  renderRow: (item: Item) => ReactNode;
  header: ReactNode;
  emptyState: ReactElement | null;
  offlineMessage?: string;
  /** How many rows fill the screen below `header`. */
  initialRowCount?: number;
}

/** A paged list in titled cards, with its loading, empty, offline and error states. */
export function PagedSectionList<Item extends { id: string }>({
  query,
  items,
  getGroup,
  formatGroupTitle,
  renderRow,
  header,
  emptyState,
  offlineMessage,
  initialRowCount = 9,
}: PagedSectionListProps<Item>) {
  const { colors } = useTheme();
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(query.refetch);
  // Read while rendering, because a query reports changes only of the fields that were read.
  const { isRefetching } = query;
  const initialSectionCount = groupIntoSections(items.slice(0, initialRowCount), getGroup).length;

  async function handleEndReached() {
    if (!query.hasNextPage || query.isFetchingNextPage || query.isFetchNextPageError) return;
    // Fetching the next page would cancel a running refetch, and leave the loaded rows outdated.
    if (isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  function renderError(onRetry: () => void) {
    return (
      query.error && (
        <QueryErrorBanner error={query.error} offlineMessage={offlineMessage} onRetry={onRetry} />
      )
    );
  }

  function renderPlaceholder() {
    if (query.isLoading) {
      return (
        <View style={styles.loading}>
          <SkeletonRows />
        </View>
      );
    }
    return query.isError ? null : emptyState;
  }

  return (
    <SectionList
      sections={groupIntoSections(items, getGroup)}
      keyExtractor={(item) => item.id}
      renderSectionHeader={({ section }) => (
        <SectionHeader title={formatGroupTitle(section.group)} />
      )}
      renderItem={({ item, index, section }) => (
        <CardRow index={index} rowCount={section.data.length} dividerInset="icon">
          {renderRow(item)}
        </CardRow>
      )}
      ListHeaderComponent={
        <View>
          {header}
          {!query.isFetchNextPageError && renderError(query.refetch)}
        </View>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        <View>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-hidden color={colors.brand} style={styles.loading} />
          )}
          {query.isFetchNextPageError && renderError(query.fetchNextPage)}
        </View>
      }
      onEndReached={handleEndReached}
      refreshControl={refreshControl}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Each section's header and footer count as items.
      initialNumToRender={initialRowCount + 2 * initialSectionCount}
      windowSize={5}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  loading: { marginTop: spacing.md },
});
