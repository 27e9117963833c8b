import { useTranslation } from 'react-i18next';

import {
  SubmissionCard,
  useDraftSubmissions,
  usePendingDrafts,
  useSettledEditsCleanup,
  type Submission,
} from '@/features/drafts';
import { useRefreshControl } from '@/shared/lists';
import type { StackScreenProps } from '@/shared/navigation';
import { useIsOnline } from '@/shared/outbox';
import { Banner, ScreenHeader, ScrollScreen } from '@/shared/ui';
import { useUploadQueue } from '@/shared/uploads';

import { NotebookCard } from '../components/start/NotebookCard';
import { PendingImports } from '../components/start/PendingImports';
import { RecentImports } from '../components/start/RecentImports';
import { SpreadsheetCard } from '../components/start/SpreadsheetCard';
import { REVIEW_EDITS_STORE } from '../model/reviewEdits';

/** The assistant leaves the type of its photos to the server. */
function isImportFile({ content }: Submission): boolean {
  return content.kind !== 'text' && content.documentType !== undefined;
}

export function ImportScreen({ navigation }: StackScreenProps<'Import'>) {
  const { t } = useTranslation('imports');
  const isOnline = useIsOnline();
  const { drafts, query } = usePendingDrafts();
  const refreshControl = useRefreshControl(query.refetch);
  const { add: submitFile } = useUploadQueue();
  const submission = useDraftSubmissions((sentSubmission, { items: [draft] }) => {
    if (draft && isImportFile(sentSubmission) && navigation.isFocused()) {
      navigation.navigate('ImportReview', { draftId: draft.id });
    }
  }).find(isImportFile);
  useSettledEditsCleanup(REVIEW_EDITS_STORE.name);

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('start.title')} onBack={navigation.goBack} />}
      refreshControl={refreshControl}
      footer={submission && <SubmissionCard submission={submission} />}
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
      <RecentImports />
    </ScrollScreen>
  );
}
