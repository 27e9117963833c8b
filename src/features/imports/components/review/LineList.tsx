import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { Draft } from '@/features/drafts';
import { useServices } from '@/shared/services';
import { spacing } from '@/shared/theme';
import { EmptyState, ScreenFooter, useListContentStyle } from '@/shared/ui';

import { LineListHeader } from './LineListHeader';
import { LineRow } from './LineRow';
import { PagePhoto } from './PagePhoto';
import type { LineFilter } from '../../hooks/useLineFilter';
import {
  addLine,
  editLine,
  setAllChecked,
  type LineEdits,
  type ReviewEdits,
} from '../../model/reviewEdits';
import type { ReviewLine } from '../../model/reviewLine';

interface LineListProps {
  draft: Draft;
  lines: ReviewLine[];
  filter: LineFilter;
  setEdits: Dispatch<SetStateAction<ReviewEdits>>;
  footer: ReactNode;
}

/** The virtualised lines, between the pinned photo and the pinned `footer`. */
export function LineList({ draft, lines, filter, setEdits, footer }: LineListProps) {
  const { t } = useTranslation(['imports', 'ui']);
  const { createId } = useServices();
  const contentStyle = useListContentStyle();
  const listRef = useRef<FlatList<ReviewLine>>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [expandedLineId, setExpandedLineId] = useState<string | null>(null);
  const [selectedLineId, setSelectedLineId] = useState(
    () => (lines.find((line) => line.reviewReason) ?? draft.lines[0])?.id,
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter.kind]);

  const changeLine = useCallback(
    (lineId: string, changes: LineEdits) => {
      setSelectedLineId(lineId);
      setEdits((edits) => editLine(edits, lineId, changes));
    },
    [setEdits],
  );
  const toggleDetails = useCallback((lineId: string) => {
    setSelectedLineId(lineId);
    setExpandedLineId((currentId) => (currentId === lineId ? null : lineId));
  }, []);
  const renderScrollView = useCallback(
    (props: ScrollViewProps) => (
      <KeyboardAwareScrollView {...props} bottomOffset={footerHeight + spacing.lg} />
    ),
    [footerHeight],
  );

  function addEmptyLine() {
    const lineId = createId();
    filter.showAllLines();
    setEdits((edits) => addLine(edits, lineId));
    toggleDetails(lineId);
  }

  return (
    <>
      {draft.media?.kind === 'image' && (
        <PagePhoto media={draft.media} lines={draft.lines} selectedLineId={selectedLineId} />
      )}
      <FlatList
        ref={listRef}
        data={filter.visibleLines}
        renderScrollComponent={renderScrollView}
        windowSize={5}
        // On Android, clipping takes the focus from an input near the edge.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <LineListHeader
            draft={draft}
            lines={lines}
            filter={filter}
            onAddLine={addEmptyLine}
            onCheckAll={(isChecked) => setEdits((edits) => setAllChecked(edits, isChecked))}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('ui:noResults', { query: filter.query })}
            action={{ label: t('review.showAll'), onPress: filter.showAllLines }}
          />
        }
        renderItem={({ item: line, index }) => (
          <LineRow
            line={line}
            index={index}
            rowCount={filter.visibleLines.length}
            isMarked={line.id === selectedLineId && line.source.box !== null}
            isExpanded={line.id === expandedLineId}
            isRefused={filter.kind === 'refused'}
            onChange={changeLine}
            onSelect={setSelectedLineId}
            onToggleDetails={toggleDetails}
          />
        )}
      />
      <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
        {footer}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
