import { memo } from 'react';

import { useStoredEdits, type Draft } from '@/features/drafts';
import { Banner, Card } from '@/shared/ui';

import { CardSkeleton } from './CardSkeleton';
import { DraftSource } from './DraftSource';
import { FailedContent } from './FailedContent';
import { LinesContent } from './LinesContent';
import { ProcessingContent } from './ProcessingContent';
import { TransactionContent } from './TransactionContent';
import { useCardActions } from '../../hooks/useCardActions';
import { CARD_EDITS_STORE } from '../../model/cardEdits';

// Memoised, since the screen renders on each keystroke in the composer.
export const DraftCard = memo(function DraftCard({ draft }: { draft: Draft }) {
  // After a storage error, the edits are still on screen and can be approved.
  const { edits, setEdits, eraseEdits, isRestored } = useStoredEdits(CARD_EDITS_STORE, draft.id);
  const actions = useCardActions(draft, { hasEdits: edits !== null, onSettled: eraseEdits });
  if (!isRestored) return <CardSkeleton />;

  function renderContent() {
    if (draft.isProcessing) return <ProcessingContent draft={draft} actions={actions} />;
    if (draft.lineCount > 0 || draft.needsMapping)
      return <LinesContent draft={draft} actions={actions} />;
    if (draft.errorCode === null || edits !== null) {
      return (
        <TransactionContent draft={draft} actions={actions} edits={edits ?? {}} onEdit={setEdits} />
      );
    }
    return (
      <FailedContent
        draft={draft}
        actions={actions}
        onEnterManually={draft.rawKind === 'spreadsheet' ? undefined : () => setEdits({})}
      />
    );
  }

  return (
    <Card testID="draft-card">
      <DraftSource draft={draft} />
      {renderContent()}
      {actions.errorMessage ? <Banner tone="error" message={actions.errorMessage} /> : null}
    </Card>
  );
});
