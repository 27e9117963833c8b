import { memo, useState } from 'react';

import type { Draft } from '@/features/drafts';
import { Banner, Card } from '@/shared/ui';

import { DraftSource } from './DraftSource';
import { FailedContent } from './FailedContent';
import { LinesContent } from './LinesContent';
import { ProcessingContent } from './ProcessingContent';
import { TransactionContent } from './TransactionContent';
import { useCardActions } from '../../hooks/useCardActions';

// Memoised, since the screen renders on each keystroke in the composer.
export const DraftCard = memo(function DraftCard({ draft }: { draft: Draft }) {
  const actions = useCardActions(draft);
  const [isEnteredManually, setIsEnteredManually] = useState(false);

  function renderContent() {
    if (draft.isProcessing) return <ProcessingContent draft={draft} actions={actions} />;
    if (draft.lineCount > 0) return <LinesContent draft={draft} actions={actions} />;
    if (draft.errorCode === null || isEnteredManually) {
      return <TransactionContent draft={draft} actions={actions} />;
    }
    return (
      <FailedContent
        draft={draft}
        actions={actions}
        onEnterManually={
          draft.rawKind === 'spreadsheet' ? undefined : () => setIsEnteredManually(true)
        }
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
