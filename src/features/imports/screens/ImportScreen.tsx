import { useTranslation } from 'react-i18next';

import { SubmissionCard, usePendingDrafts, useSettledEditsCleanup } from '@/features/drafts';
import { useRefreshControl } from '@/shared/lists';
import type { StackScreenProps } from '@/shared/navigation';
import { useIsOnline } from '@/shared/outbox';
import { Banner, ScreenHeader, ScrollScreen } from '@/shared/ui';

import { NotebookCard } from '../components/start/NotebookCard';
import { PendingImports } from '../components/start/PendingImports';
import { SpreadsheetCard } from '../components/start/SpreadsheetCard';
import { useUnsentFiles } from '../hooks/useUnsentFiles';
import { REVIEW_EDITS_CACHE } from '../model/reviewEdits';

export function ImportScreen({ navigation }: StackScreenProps<'Import'>) {
  const { t } = useTranslation('imports');
  const isOnline = useIsOnline();
  const { drafts, query } = usePendingDrafts();
  const refreshControl = useRefreshControl(query.refetch);
  const { submissions, submitFile, retrySubmission, removeSubmission } = useUnsentFiles(
    ([draft]) => {
      if (draft && navigation.isFocused()) {
        navigation.navigate('ImportReview', { draftId: draft.id });
      }
    },
  );
  const [submission] = submissions;
  useSettledEditsCleanup(REVIEW_EDITS_CACHE.name);

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('start.title')} onBack={navigation.goBack} />}
      refreshControl={refreshControl}
      footer={
        submission && (
          <SubmissionCard
            submission={submission}
            onRetry={retrySubmission}
            onRemove={removeSubmission}
          />
        )
      }
    >
      {!isOnline && (
        <Banner tone="info" icon="cloud-offline-outline" message={t('start.offline')} />
      )}
      <NotebookCard
        onPhoto={(file) => submitFile({ kind: 'image', file, documentType: 'notebook' })}
      />
      <SpreadsheetCard
        onFile={(file) => submitFile({ kind: 'spreadsheet', file, documentType: 'spreadsheet' })}
      />
      <PendingImports drafts={drafts} />
    </ScrollScreen>
  );
}
