import { useTranslation } from 'react-i18next';

import { PhotoPreview, UploadStatus } from '@/features/media';
import { hasErrorCode, type Schemas } from '@/shared/api';
import { useWriteGuard } from '@/shared/session';
import { Button } from '@/shared/ui';
import {
  getUploadError,
  getUploadFile,
  useUploadQueue,
  type AttachmentContent,
  type Upload,
} from '@/shared/uploads';

import { useIsUnsent } from '../hooks/useIsUnsent';

interface PendingPhotoProps {
  photo: Upload<AttachmentContent>;
  /** The record's current photo, where the user can see it beside this one. */
  attachment?: Schemas['AttachmentRead'] | null;
}

/** An unsent photo and its status. Place it in a Card. */
export function PendingPhoto({ photo, attachment }: PendingPhotoProps) {
  const { t } = useTranslation('attachments');
  const queue = useUploadQueue();
  const guardWrite = useWriteGuard();
  const isUnsent = useIsUnsent(photo.content.entryId);
  const hasConflict = hasErrorCode(getUploadError(photo), 'photo_conflict');

  function replacePhoto(replacedMediaKey: string) {
    guardWrite(() => queue.retry({ ...photo, content: { ...photo.content, replacedMediaKey } }));
  }

  return (
    <>
      <PhotoPreview uri={getUploadFile(photo).uri} />
      <UploadStatus upload={photo} waitingMessage={isUnsent ? t('waitingForRecord') : undefined}>
        {hasConflict && attachment?.canReplace && (
          <Button
            label={t('useInstead')}
            size="small"
            onPress={() => replacePhoto(attachment.mediaKey)}
          />
        )}
      </UploadStatus>
    </>
  );
}
