import { useTranslation } from 'react-i18next';

import { AttachPhotoCard, PhotoFailureBanner, PhotoMenu, usePhotoMenu } from '@/features/media';
import { useWriteGuard } from '@/shared/session';
import { radii, sizes } from '@/shared/theme';
import { Card, Skeleton } from '@/shared/ui';
import { usePendingPhotos, useUploadQueue } from '@/shared/uploads';

import { AttachmentCard } from './AttachmentCard';
import { PendingPhoto } from './PendingPhoto';
import { useAttachment } from '../api/attachmentQueries';

interface RecordPhotoProps {
  /** For a cheque, the cheque's id. */
  entryId: string;
  customerId: string;
  /** An undone record keeps its photo, and is not offered a new one. */
  isUndone: boolean;
}

/** The photo on the detail of an entry or a cheque. */
export function RecordPhoto({ entryId, customerId, isUndone }: RecordPhotoProps) {
  const { t } = useTranslation('attachments');
  const guardWrite = useWriteGuard();
  const queue = useUploadQueue();
  const { data: attachment, isLoading, isLoadingError } = useAttachment(entryId);
  const pendingPhotos = usePendingPhotos(entryId);
  const replacedMediaKey = attachment?.mediaKey;
  const menu = usePhotoMenu(
    (file) => void queue.add({ kind: 'attachment', file, entryId, customerId, replacedMediaKey }),
  );
  const canAttach = !isUndone && pendingPhotos.length === 0;
  const openMenu = () => guardWrite(menu.openMenu);

  if (isLoading && canAttach) return <Skeleton height={sizes.row} radius={radii.card} />;

  return (
    <>
      {pendingPhotos.map((photo) => (
        <Card key={photo.clientId}>
          <PendingPhoto photo={photo} attachment={attachment} />
        </Card>
      ))}
      {attachment && (
        <AttachmentCard
          attachment={attachment}
          onReplace={canAttach && attachment.canReplace ? openMenu : undefined}
        />
      )}
      {!attachment && canAttach && (
        <AttachPhotoCard
          description={isLoadingError ? t('notChecked') : undefined}
          onPress={openMenu}
        />
      )}
      <PhotoFailureBanner picker={menu.picker} />
      <PhotoMenu menu={menu} hasPhoto={Boolean(attachment)} />
    </>
  );
}
