import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraft, useStoredEdits } from '@/features/drafts';
import { useErrorMessage } from '@/shared/api';
import type { StackScreenProps } from '@/shared/navigation';
import { useLedger } from '@/shared/outbox';
import { useToday } from '@/shared/session';
import {
  Banner,
  IconButton,
  Screen,
  ScreenHeader,
  ScrollScreen,
  useAndroidBack,
} from '@/shared/ui';

import { ColumnCheck } from '../components/columns/ColumnCheck';
import { LineList } from '../components/review/LineList';
import { ReviewPlaceholder } from '../components/review/ReviewPlaceholder';
import { ReviewSummary } from '../components/review/ReviewSummary';
import { useLineFilter } from '../hooks/useLineFilter';
import { useReviewDecision } from '../hooks/useReviewDecision';
import { useReviewLines } from '../hooks/useReviewLines';
import { isSheetDraft } from '../model/mapping';
import { REVIEW_EDITS_STORE } from '../model/reviewEdits';
import type { DraftLine } from '../model/reviewLine';

const NO_LINES: DraftLine[] = [];

export function ImportReviewScreen({ navigation, route }: StackScreenProps<'ImportReview'>) {
  const { draftId } = route.params;
  const { t } = useTranslation('imports');
  const today = useToday();
  const getErrorMessage = useErrorMessage();
  const { isLoaded: isLedgerLoaded } = useLedger();
  const { data: draft, error, refetch } = useDraft(draftId);
  const { edits, setEdits, eraseEdits, isRestored, storageError } = useStoredEdits(
    REVIEW_EDITS_STORE,
    draftId,
  );
  const [areColumnsOpen, setAreColumnsOpen] = useState(false);
  const lines = useReviewLines(draft?.lines ?? NO_LINES, edits);
  const filter = useLineFilter(lines);
  const { importLines, discardImport, dismissError, isImporting, errorMessage } = useReviewDecision(
    draftId,
    {
      onLinesRefused: filter.showRefusedLines,
      // The request may have succeeded, with only its response lost.
      onRequestFailed: refetch,
      onSettled: eraseEdits,
    },
  );

  const isPending = draft?.status === 'pending' && !isImporting;
  const occurredOn = edits.occurredOn ?? today;
  const sheetDraft = isPending && isSheetDraft(draft) ? draft : null;
  const isCheckingColumns = sheetDraft && (sheetDraft.needsMapping || areColumnsOpen);
  const reviewTitle = draft?.rawKind === 'image' ? 'review.pageTitle' : 'review.fileTitle';
  const closeColumns = () => setAreColumnsOpen(false);
  const canCloseColumns = areColumnsOpen && !draft?.needsMapping;
  useAndroidBack(canCloseColumns, closeColumns);
  const header = (
    <ScreenHeader
      title={draft && t(isCheckingColumns ? 'columns.title' : reviewTitle)}
      onBack={canCloseColumns ? closeColumns : navigation.goBack}
      actions={
        isPending && (
          <>
            {sheetDraft && !isCheckingColumns && (
              <IconButton
                icon="grid-outline"
                accessibilityLabel={t('columns.title')}
                onPress={() => setAreColumnsOpen(true)}
              />
            )}
            <IconButton
              icon="trash-outline"
              accessibilityLabel={t('discard.action')}
              onPress={() => discardImport(lines)}
            />
          </>
        )
      }
    />
  );

  const errorBanner = errorMessage && (
    <Banner tone="error" message={errorMessage} onDismiss={dismissError} />
  );

  if (isCheckingColumns && isRestored) {
    return (
      <ColumnCheck
        draft={sheetDraft}
        header={header}
        errorBanner={errorBanner}
        hasLineEdits={edits !== REVIEW_EDITS_STORE.initialEdits}
        onLinesReplaced={() => {
          setEdits(REVIEW_EDITS_STORE.initialEdits);
          filter.showAllLines();
        }}
        onDone={closeColumns}
      />
    );
  }
  if (!isPending || draft.lineCount === 0 || !isRestored || !isLedgerLoaded) {
    return (
      <ScrollScreen header={header} footer={errorBanner}>
        <ReviewPlaceholder
          draft={draft}
          error={error}
          isImporting={isImporting}
          onRetry={refetch}
          onDiscard={() => discardImport(lines)}
        />
      </ScrollScreen>
    );
  }

  return (
    <Screen>
      {header}
      <LineList
        draft={draft}
        lines={lines}
        filter={filter}
        setEdits={setEdits}
        footer={
          <>
            {storageError && <Banner tone="warning" message={getErrorMessage(storageError)} />}
            {errorBanner}
            <ReviewSummary
              lines={lines}
              occurredOn={occurredOn}
              onDateChange={(date) => setEdits((current) => ({ ...current, occurredOn: date }))}
              onImport={() => importLines(lines, occurredOn)}
            />
          </>
        }
      />
    </Screen>
  );
}
