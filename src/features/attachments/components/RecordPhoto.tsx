import { useTranslation } from 'react-i18next';

import { PhotoFailureBanner, PhotoPreview } from '@/features/media';
import { useServices } from '@/shared/services';
import { useWriteGuard } from '@/shared/session';
import { radii, sizes } from '@/shared/theme';
import { Card, Skeleton } from '@/shared/ui';

import { AttachmentCard } from './AttachmentCard';
import { AttachPhotoCard } from './AttachPhotoCard';
import { PendingPhotoStatus } from './PendingPhotoStatus';
import { PhotoMenu } from './PhotoMenu';
import { useAttachment } from '../api/attachmentQueries';
import { usePendingPhotos } from '../api/pendingPhotoQueries';
import { useAttachPhoto } from '../hooks/useAttachPhoto';
import { usePhotoMenu } from '../hooks/usePhotoMenu';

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
  const { createId } = useServices();
  const guardWrite = useWriteGuard();
  const attachPhoto = useAttachPhoto();
  const { data: attachment, isLoading, isLoadingError } = useAttachment(entryId);
  const pendingPhotos = usePendingPhotos().filter((photo) => photo.entryId === entryId);
  const menu = usePhotoMenu((photo) =>
    attachPhoto(
      { clientId: createId(), entryId, customerId, replacedMediaKey: attachment?.mediaKey },
      photo,
    ),
  );
  const canAttach = !isUndone && pendingPhotos.length === 0;
  const openMenu = () => guardWrite(menu.openMenu);

  if (isLoading && canAttach) return <Skeleton height={sizes.row} radius={radii.card} />;

  return (
    <>
      {pendingPhotos.map((photo) => (
        <Card key={photo.clientId}>
          <PhotoPreview uri={photo.file.uri} />
          <PendingPhotoStatus photo={photo} attachment={attachment} />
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
