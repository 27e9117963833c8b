import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDraftErrorMessage, type Draft } from '@/features/drafts';
import { QueryErrorBanner } from '@/shared/lists';
import { EmptyState, SkeletonRows } from '@/shared/ui';

import { ProgressStatus } from './ProgressStatus';

interface ReviewPlaceholderProps {
  draft: Draft | undefined;
  error: Error | null;
  isImporting: boolean;
  onRetry: () => void;
  onDiscard: () => void;
}

/** Every state of the review in which it has no lines to edit. */
export function ReviewPlaceholder({
  draft,
  error,
  isImporting,
  onRetry,
  onDiscard,
}: ReviewPlaceholderProps) {
  const { t } = useTranslation(['imports', 'common']);
  const navigation = useNavigation();
  const getDraftErrorMessage = useDraftErrorMessage();

  if (isImporting) return <ProgressStatus message={t('status.importing')} />;
  if (draft && draft.status !== 'pending') {
    return (
      <EmptyState
        icon={draft.status === 'approved' ? 'checkmark-done' : 'trash-outline'}
        title={t(`status.${draft.status}.title`)}
        message={t(`status.${draft.status}.message`)}
        action={{ label: t('common:done'), onPress: navigation.goBack }}
      />
    );
  }
  if (draft?.errorCode) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={t('status.failed')}
        message={getDraftErrorMessage(draft)}
        action={{ label: t('status.startOver'), onPress: onDiscard }}
      />
    );
  }
  if (draft?.documentType === 'cheque') {
    return (
      <EmptyState
        icon="card-outline"
        tone="cheque"
        title={t('status.cheque.title')}
        message={t('status.cheque.message')}
        action={{
          label: t('status.cheque.open'),
          onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Assistant' })),
        }}
      />
    );
  }
  if (error) {
    return (
      <QueryErrorBanner error={error} offlineMessage={t('status.offline')} onRetry={onRetry} />
    );
  }
  return draft?.isProcessing ? <ProgressStatus message={t('status.reading')} /> : <SkeletonRows />;
}
