import { ignoreError } from '@/shared/async';
import { useEnqueue, type WriteOfKind } from '@/shared/outbox';
import { useServices, type LocalFile } from '@/shared/services';

import { useAttachPhoto } from './useAttachPhoto';
import { usePendingPhotoActions } from '../api/pendingPhotoQueries';

type RecordCreation = WriteOfKind<'createEntry' | 'createCheque'>;

/**
 * Returns a function that queues `writes`, and `photo` for the first of them. The photo is reserved
 * first, so a crash cannot leave the write without it. The copy of its file is not awaited, and
 * only a failure of `writes` rejects.
 */
export function useEnqueueWithPhoto() {
  const { createId } = useServices();
  const { reservePhoto, removePhoto } = usePendingPhotoActions();
  const enqueue = useEnqueue();
  const attachPhoto = useAttachPhoto();

  return async (writes: RecordCreation[], photo: LocalFile | undefined): Promise<void> => {
    const [first] = writes;
    if (!photo || !first) return enqueue(...writes);

    const record = { clientId: createId(), entryId: first.clientId, customerId: first.customerId };
    await reservePhoto(record, photo).catch(ignoreError);
    try {
      await enqueue(...writes);
    } catch (error) {
      await removePhoto(record.clientId).catch(ignoreError);
      throw error;
    }
    attachPhoto(record, photo);
  };
}
