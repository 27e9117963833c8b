import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useIsOnline } from '@/shared/outbox';

import { usePendingPhotoActions, usePendingPhotos } from '../api/pendingPhotoQueries';
import { useUnsentIds } from '../hooks/useUnsentIds';
import { useUploadPhoto } from '../hooks/useUploadPhoto';

const RETRY_INTERVAL_MS = 60_000;

/** Uploads the pending photos one at a time, each once its record is on the server. Mount it once. */
export function PhotoUploader(): null {
  const isOnline = useIsOnline();
  const unsentIds = useUnsentIds();
  const photos = usePendingPhotos();
  const { updatePhoto } = usePendingPhotoActions();
  const { mutate: startUpload, isPending: isUploading } = useMutation({
    mutationFn: useUploadPhoto(),
  });
  const nextPhoto = photos.find(
    ({ entryId, upload }) => upload.status === 'queued' && !unsentIds.has(entryId),
  );

  useEffect(() => {
    if (isOnline && !isUploading && nextPhoto) startUpload(nextPhoto);
  }, [isOnline, isUploading, nextPhoto, startUpload]);

  const requeueInterruptedPhotos = useEffectEvent(() => {
    for (const { clientId, upload } of photos) {
      if (upload.status === 'interrupted') updatePhoto(clientId, { upload: { status: 'queued' } });
    }
  });

  useEffect(() => {
    if (!isOnline) return;
    requeueInterruptedPhotos();
    const interval = setInterval(() => requeueInterruptedPhotos(), RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isOnline]);

  return null;
}
