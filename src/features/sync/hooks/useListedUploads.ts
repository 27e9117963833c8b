import { useRefusedWrites } from '@/shared/outbox';
import { isAttachment, useUploads, type Upload } from '@/shared/uploads';

/** Like `useUploads`, without the photos of refused entries, which count with their entries. */
export function useListedUploads<Selection>(select: (uploads: Upload[]) => Selection): Selection {
  const refusedIds = new Set(useRefusedWrites().map((write) => write.clientId));
  const isListed = (upload: Upload) =>
    !isAttachment(upload) || !refusedIds.has(upload.content.entryId);
  return useUploads((uploads) => select(uploads.filter(isListed)));
}
