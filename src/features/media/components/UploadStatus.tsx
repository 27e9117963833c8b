import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/shared/api';
import { Banner, Button, ButtonRow, ProgressBar, Text } from '@/shared/ui';

import { isContentRefusal } from '../api/mediaQueries';

interface UploadStatusProps {
  /** From 0 to 1. */
  progress: number;
  error: Error | null;
  onRetry: () => void;
  onRemove: () => void;
}

/** The progress of an upload or, after a failure, its cause with Retry. Place it in a Card. */
export function UploadStatus({ progress, error, onRetry, onRemove }: UploadStatusProps) {
  const { t } = useTranslation(['media', 'common']);
  const getErrorMessage = useErrorMessage();

  if (!error) {
    return (
      <>
        <ProgressBar progress={progress} accessibilityLabel={t('sending')} />
        <Text variant="secondary" color="textSecondary">
          {t('sending')}
        </Text>
      </>
    );
  }

  const canRetry = !isContentRefusal(error);
  return (
    <>
      <Banner tone="error" title={t('notSent')} message={getErrorMessage(error)} />
      <ButtonRow>
        <Button
          label={t('common:remove')}
          variant="tinted"
          tone="neutral"
          size="small"
          onPress={onRemove}
        />
        {canRetry && (
          <Button label={t('common:retry')} icon="refresh" size="small" onPress={onRetry} />
        )}
      </ButtonRow>
    </>
  );
}
