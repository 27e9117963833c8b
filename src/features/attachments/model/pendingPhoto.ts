import { z } from 'zod';

import type { LocalFile } from '@/shared/services';

export const photoRecordSchema = z.object({
  /** The id of the write that attaches the photo, and of its file. */
  clientId: z.string(),
  /** For a cheque, the cheque's id. */
  entryId: z.string(),
  customerId: z.string(),
  replacedMediaKey: z.string().optional(),
  /** The picker's file in the system's cache. It is set until the app's own copy is complete. */
  sourceFile: z.object({ uri: z.string(), mimeType: z.string() }).optional(),
});

export type PhotoRecord = z.infer<typeof photoRecordSchema>;

/** An `interrupted` upload is retried automatically. A `refused` one waits for the user. */
type UploadState =
  | { status: 'queued' }
  | { status: 'uploading'; progress: number }
  | { status: 'interrupted' | 'refused'; error: Error };

/** A photo that is on this device and not yet attached on the server. */
export interface PendingPhoto extends PhotoRecord {
  file: LocalFile;
  /** Held in memory only, so every photo is queued again after a restart. */
  upload: UploadState;
}

export function countPendingPhotos(photos: readonly PendingPhoto[]) {
  const countStatus = (status: UploadState['status']) =>
    photos.filter(({ upload }) => upload.status === status).length;
  return {
    totalCount: photos.length,
    waitingCount: photos.length - countStatus('refused'),
    interruptedCount: countStatus('interrupted'),
    refusedCount: countStatus('refused'),
  };
}
