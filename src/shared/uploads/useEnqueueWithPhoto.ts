import { ignoreError } from '@/shared/async';
import { useEnqueue, type Write } from '@/shared/outbox';
import type { LocalFile } from '@/shared/services';

import { filterAttachments } from './model';
import { useUploadQueue } from './uploadHooks';

/** A write whose `clientId` becomes the id of an entry or a cheque. */
type RecordCreation = Write & { customerId: string };

/**
 * Returns a function that queues `writes`, and makes `photo` the one unsent photo of the first of
 * them. The photo is reserved first, so a crash cannot leave the write without it. The copy of its
 * file is not awaited, and only a failure of `writes` rejects.
 */
export function useEnqueueWithPhoto() {
  const queue = useUploadQueue();
  const enqueue = useEnqueue();

  return async (writes: RecordCreation[], photo: LocalFile | undefined): Promise<void> => {
    const [first] = writes;
    if (!first) return;
    const { clientId: entryId, customerId } = first;
    const storedPhotos = filterAttachments(queue.state.getState().uploads, entryId);
    const keptPhoto =
      photo &&
      storedPhotos.find(({ content, copyUri }) => [content.file.uri, copyUri].includes(photo.uri));
    const newPhoto =
      photo && !keptPhoto
        ? await queue.reserve({ kind: 'attachment', file: photo, entryId, customerId })
        : undefined;

    try {
      await enqueue(...writes);
    } catch (error) {
      if (newPhoto) await queue.remove(newPhoto).catch(ignoreError);
      throw error;
    }

    queue.remove(...storedPhotos.filter((stored) => stored !== keptPhoto)).catch(ignoreError);
    if (keptPhoto && keptPhoto.content.customerId !== customerId) {
      queue.retry({ ...keptPhoto, content: { ...keptPhoto.content, customerId } });
    }
    if (newPhoto) void queue.commit(newPhoto);
  };
}
