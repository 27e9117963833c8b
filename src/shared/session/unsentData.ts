import { readUnsentWrites, type OutboxWrite } from '@/shared/outbox';
import type { RecordStorage } from '@/shared/storage';
import { readUploadRecords, type UploadContent } from '@/shared/uploads';

export const EDITS_SEGMENT = 'edits/';

/** What a member has entered on this device and the server does not have. */
export interface UnsentData {
  unsentWrites: OutboxWrite[];
  unsentUploads: UploadContent[];
  /** The edited cards and imports, and the composer's text. */
  editCount: number;
}

export async function countEdits(storage: RecordStorage, keyPrefix: string): Promise<number> {
  return (await storage.listKeys(keyPrefix + EDITS_SEGMENT)).length;
}

export async function readUnsentData(
  storage: RecordStorage,
  keyPrefix: string,
): Promise<UnsentData> {
  return {
    unsentWrites: await readUnsentWrites(storage, keyPrefix),
    unsentUploads: (await readUploadRecords(storage, keyPrefix)).map(({ content }) => content),
    editCount: await countEdits(storage, keyPrefix),
  };
}
