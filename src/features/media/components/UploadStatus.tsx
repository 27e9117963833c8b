import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/shared/api';
import { useIsOnline } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useWriteGuard } from '@/shared/session';
import { Banner, Button, ButtonRow, ProgressBar, Text } from '@/shared/ui';
import {
  getUploadError,
  isQuotaError,
  isRetryableError,
  MissingFileError,
  useUploadQueue,
  type Upload,
} from '@/shared/uploads';

import { WaitingNote } from './WaitingNote';

interface UploadStatusProps extends PropsWithChildren {
  upload: Upload;
  /** What the upload waits for, other than a connection. */
  waitingMessage?: string;
}

/**
 * What an upload waits for, its progress or its failure. Place it in a Card. `children` are further
 * actions on a failure.
 */
export function UploadStatus({ upload, waitingMessage, children }: UploadStatusProps) {
  const { delivery } = upload;
  const { t } = useTranslation(['media', 'common']);
  const { dialogs, toast } = useServices();
  const queue = useUploadQueue();
  const guardWrite = useWriteGuard();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const error = getUploadError(upload);

  function getWaitingReason(): string | undefined {
    if (error && isQuotaError(error)) return t('waitingForQuota');
    return isOnline ? waitingMessage : t('waitingForConnection');
  }

  async function confirmRemoval() {
    const isConfirmed = await dialogs.confirm({
      title: t('removal.title'),
      message: t('removal.message'),
      confirmLabel: t('common:remove'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await queue.remove(upload).catch((cause) => toast.show({ message: getErrorMessage(cause) }));
  }

  const removeButton = (
    <Button
      label={t('common:remove')}
      variant="tinted"
      tone="neutral"
      size="small"
      onPress={confirmRemoval}
    />
  );

  const waitingReason = getWaitingReason();
  if (waitingReason && delivery.status !== 'refused' && delivery.status !== 'sending') {
    return (
      <>
        <WaitingNote message={waitingReason} />
        {removeButton}
      </>
    );
  }

  if (!error) {
    const progress = delivery.status === 'sending' ? delivery.progress : 0;
    return (
      <>
        <ProgressBar progress={progress} accessibilityLabel={t('sending')} />
        <Text variant="secondary" color="textSecondary">
          {t('sending')}
        </Text>
      </>
    );
  }

  return (
    <>
      <Banner
        tone={delivery.status === 'refused' ? 'error' : 'warning'}
        title={t('notSent')}
        message={error instanceof MissingFileError ? t('fileMissing') : getErrorMessage(error)}
      />
      {children}
      <ButtonRow>
        {removeButton}
        {isRetryableError(error) && (
          <Button
            label={t('common:retry')}
            icon="refresh"
            size="small"
            onPress={() => guardWrite(() => queue.retry(upload))}
          />
        )}
      </ButtonRow>
    </>
  );
}
