import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { FlatList, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import {
  SubmissionCard,
  useDraftSubmissions,
  usePendingDrafts,
  useSettledEditsCleanup,
  type Draft,
} from '@/features/drafts';
import { ConnectionError } from '@/shared/api';
import { useRefreshControl } from '@/shared/lists';
import { useSyncNow } from '@/shared/outbox';
import { spacing } from '@/shared/theme';
import { ErrorBanner, Screen, useListContentStyle } from '@/shared/ui';
import { useUploadQueue, type DraftContent } from '@/shared/uploads';

import { AnswerCard, type AnsweredMessage } from '../components/AnswerCard';
import { AssistantHeader } from '../components/AssistantHeader';
import { CardSkeleton } from '../components/card/CardSkeleton';
import { DraftCard } from '../components/card/DraftCard';
import { Composer } from '../components/composer/Composer';
import { Examples } from '../components/Examples';
import { useComposerText } from '../hooks/useComposerText';
import { CARD_EDITS_STORE } from '../model/cardEdits';

/** Keeps a card's focused field, and the buttons below it, clear of the composer. */
const FOCUSED_FIELD_OFFSET = 160;

function renderScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} bottomOffset={FOCUSED_FIELD_OFFSET} />;
}

export function AssistantScreen() {
  const { drafts, query } = usePendingDrafts();
  const [text, setText] = useComposerText();
  const [answeredMessage, setAnsweredMessage] = useState<AnsweredMessage | null>(null);
  const submissions = useDraftSubmissions(({ content }, { balanceAnswers: answers }) => {
    const isQuestion = content.kind === 'text' && answers.length > 0;
    setAnsweredMessage(isQuestion ? { text: content.text, answers } : null);
  });
  const uploadQueue = useUploadQueue();
  const refreshControl = useRefreshControl(query.refetch);
  const listContentStyle = useListContentStyle();
  const listRef = useRef<FlatList<Draft>>(null);
  useSettledEditsCleanup(CARD_EDITS_STORE.name);

  // Cards also arrive from WhatsApp. A sync fetches the list again only if something has changed.
  const syncNow = useSyncNow();
  useFocusEffect(useCallback(() => void syncNow(), [syncNow]));

  function sendContent(content: DraftContent) {
    void uploadQueue.add(content);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const header = (
    <View style={styles.header}>
      <AssistantHeader />
      {/* The composer explains a missing connection. */}
      {query.error && !(query.error instanceof ConnectionError) && (
        <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />
      )}
      {submissions.map((submission) => (
        <SubmissionCard key={submission.clientId} submission={submission} />
      ))}
      {answeredMessage && (
        <AnswerCard {...answeredMessage} onClose={() => setAnsweredMessage(null)} />
      )}
    </View>
  );
  const isLoading = query.isPending || query.isFetchingNextPage;

  return (
    <Screen>
      <FlatList
        ref={listRef}
        data={drafts}
        renderItem={({ item }) => <DraftCard draft={item} />}
        renderScrollComponent={renderScrollView}
        ListHeaderComponent={header}
        ListEmptyComponent={
          isLoading || submissions.length > 0 || answeredMessage ? null : (
            <Examples onSelect={setText} />
          )
        }
        ListFooterComponent={isLoading ? <CardSkeleton /> : null}
        initialNumToRender={4}
        onEndReached={loadNextPage}
        refreshControl={refreshControl}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[listContentStyle, styles.content]}
      />
      <Composer text={text} onChangeText={setText} onSend={sendContent} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  content: { gap: spacing.sm, paddingBottom: spacing.lg },
});
