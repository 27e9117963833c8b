import { useTranslation } from 'react-i18next';

import { useServices, type LocalFile } from '@/shared/services';

import { usePendingPhotoActions } from '../api/pendingPhotoQueries';
import type { PhotoTarget } from '../model/pendingPhoto';

/**
 * Returns a function that queues a photo for upload. Call it once the record is in the outbox.
 * It returns at once and reports its own failure, so it cannot delay or fail the record's save.
 */
export function useAttachPhoto(): (target: PhotoTarget, photo: LocalFile) => void {
  const { t } = useTranslation(['attachments', 'common']);
  const { dialogs } = useServices();
  const { addPhoto } = usePendingPhotoActions();

  return (target, photo) => {
    addPhoto(target, photo).catch(() =>
      dialogs.alert({
        title: t('notStored.title'),
        message: t('notStored.message'),
        confirmLabel: t('common:ok'),
      }),
    );
  };
}
