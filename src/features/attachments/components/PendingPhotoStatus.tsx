import { useTranslation } from 'react-i18next';

import { UploadStatus } from '@/features/media';
import { hasErrorCode, useErrorMessage, type Schemas } from '@/shared/api';
import { useIsOnline } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useWriteGuard } from '@/shared/session';
import { Banner, Button } from '@/shared/ui';

import { RemovePhotoButton } from './RemovePhotoButton';
import { WaitingNote } from './WaitingNote';
import { usePendingPhotoActions } from '../api/pendingPhotoQueries';
import { useUnsentIds } from '../hooks/useUnsentIds';
import type { PendingPhoto } from '../model/pendingPhoto';

interface PendingPhotoStatusProps {
  photo: PendingPhoto;
  /** The record's current photo, where the user can see it beside this one. */
  attachment?: Schemas['AttachmentRead'] | null;
}

/** What a pending photo waits for, its progress or its failure. Place it in a Card. */
export function PendingPhotoStatus({ photo, attachment }: PendingPhotoStatusProps) {
  const { clientId, upload } = photo;
  const { t } = useTranslation(['attachments', 'common']);
  const { dialogs, toast } = useServices();
  const { updatePhoto, removePhoto } = usePendingPhotoActions();
  const guardWrite = useWriteGuard();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const isRecordUnsent = useUnsentIds().has(photo.entryId);
  const error = 'error' in upload ? upload.error : null;

  function queuePhoto(replacedMediaKey: string | undefined) {
    guardWrite(() => updatePhoto(clientId, { replacedMediaKey, upload: { status: 'queued' } }));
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
    await removePhoto(clientId).catch((cause) => toast.show({ message: getErrorMessage(cause) }));
  }

  if (upload.status === 'queued' && (!isOnline || isRecordUnsent)) {
    return (
      <>
        <WaitingNote message={t(isOnline ? 'waitingForRecord' : 'waitingForConnection')} />
        <RemovePhotoButton onPress={confirmRemoval} />
      </>
    );
  }

  if (hasErrorCode(error, 'photo_conflict')) {
    return (
      <>
        <Banner tone="warning" message={getErrorMessage(error)} />
        {attachment?.canReplace && (
          <Button
            label={t('useInstead')}
            size="small"
            onPress={() => queuePhoto(attachment.mediaKey)}
          />
        )}
        <RemovePhotoButton onPress={confirmRemoval} />
      </>
    );
  }

  return (
    <UploadStatus
      progress={upload.status === 'uploading' ? upload.progress : 0}
      error={error}
      onRetry={() => queuePhoto(photo.replacedMediaKey)}
      onRemove={confirmRemoval}
    />
  );
}
