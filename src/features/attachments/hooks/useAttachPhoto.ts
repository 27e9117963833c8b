import { useTranslation } from 'react-i18next';

import { ignoreError } from '@/shared/async';
import { useServices, type LocalFile } from '@/shared/services';

import { usePendingPhotoActions } from '../api/pendingPhotoQueries';
import type { PhotoRecord } from '../model/pendingPhoto';

/**
 * Returns a function that queues a photo for upload. Call it once the record is in the outbox.
 * It returns at once and reports its own failure, so it cannot delay or fail the record's save.
 */
export function useAttachPhoto(): (record: PhotoRecord, photo: LocalFile) => void {
  const { t } = useTranslation(['attachments', 'common']);
  const { dialogs } = useServices();
  const { addPhoto, removePhoto } = usePendingPhotoActions();

  return (record, photo) => {
    addPhoto(record, photo).catch(async () => {
      await removePhoto(record.clientId).catch(ignoreError);
      await dialogs.alert({
        title: t('notStored.title'),
        message: t('notStored.message'),
        confirmLabel: t('common:ok'),
      });
    });
  };
}
