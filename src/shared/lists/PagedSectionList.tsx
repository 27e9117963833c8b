import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import {
  ActivityIndicator,
  SectionList,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { spacing, useTheme } from '@/shared/theme';
import { CardRow, SectionHeader, SkeletonRows, useListContentStyle } from '@/shared/ui';

import { countVisibleCells } from './countVisibleCells';
import { groupIntoSections } from './groupIntoSections';
import { QueryErrorBanner } from './QueryErrorBanner';
import { useRefreshControl } from './useRefreshControl';

/** In points: the system's bars and a screen's header. */
const MIN_RESERVED_HEIGHT = 120;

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
  /** In points, the least that `header` and the screen's bars take. The first frame fills the rest. */
  reservedHeight?: number;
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
  reservedHeight = MIN_RESERVED_HEIGHT,
}: PagedSectionListProps<Item>) {
  const { colors } = useTheme();
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(query.refetch);
  // Read while rendering, because a query reports changes only of the fields that were read.
  const { isRefetching } = query;
  const sections = groupIntoSections(items, getGroup);
  const visibleCellCount = countVisibleCells(
    sections,
    useWindowDimensions().height - reservedHeight,
  );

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
      sections={sections}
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
      initialNumToRender={Math.max(visibleCellCount, 1)}
      windowSize={5}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  loading: { marginTop: spacing.md },
});
