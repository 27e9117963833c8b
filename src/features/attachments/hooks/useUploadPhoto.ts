import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/shared/api';
import { isRefusal, useSyncNow } from '@/shared/outbox';
import { useServices } from '@/shared/services';

import { useSendPhoto } from '../api/attachmentQueries';
import { usePendingPhotoActions } from '../api/pendingPhotoQueries';
import type { PendingPhoto } from '../model/pendingPhoto';

/** Returns a function that makes one attempt and records its outcome. It never rejects. */
export function useUploadPhoto(): (photo: PendingPhoto) => Promise<void> {
  const { t } = useTranslation('attachments');
  const { toast } = useServices();
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const sendPhoto = useSendPhoto();
  const { updatePhoto, removePhoto } = usePendingPhotoActions();

  function recordFailure({ clientId }: PendingPhoto, error: Error) {
    const isRefused = error instanceof ApiError && isRefusal(error);
    updatePhoto(clientId, { upload: { status: isRefused ? 'refused' : 'interrupted', error } });
    if (!isRefused) return;
    toast.show({
      message: t('refused.message'),
      action: { label: t('refused.action'), onPress: () => navigation.navigate('Sync') },
    });
  }

  return async (photo) => {
    let isSettled = false;
    // A native progress event can arrive after the result, and must not overwrite a failure.
    function setProgress(progress: number) {
      if (!isSettled) updatePhoto(photo.clientId, { upload: { status: 'uploading', progress } });
    }

    setProgress(0);
    await sendPhoto(photo, setProgress)
      .then(() => removePhoto(photo.clientId))
      .catch((error) => recordFailure(photo, error));
    isSettled = true;
    // This pulls the new activity row, or finds that the device is offline.
    void syncNow();
  };
}
