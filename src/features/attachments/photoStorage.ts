// A photo's record is stored under its member's key prefix, like the outbox. It therefore survives
// a sign-out, and is erased with the membership or the account.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { ignoreError } from '@/shared/async';
import type { LocalFile, PhotoFiles } from '@/shared/services';
import { createRecordStorage } from '@/shared/storage';

import { photoRecordSchema, type PendingPhoto, type PhotoRecord } from './model/pendingPhoto';

const PHOTO_FORMAT = { version: 1, schema: photoRecordSchema };
const KEY_SEGMENT = 'photos/';

const storage = createRecordStorage(AsyncStorage);

export function createPhotoStorage(photoFiles: PhotoFiles, memberKeyPrefix: string) {
  const prefix = memberKeyPrefix + KEY_SEGMENT;

  async function loadPhoto(record: PhotoRecord): Promise<PendingPhoto> {
    const file = record.sourceFile ?? (await photoFiles.getFile(record.clientId));
    return { ...record, file, upload: { status: 'queued' } };
  }

  function writeRecord(record: PhotoRecord): Promise<void> {
    return storage.write(PHOTO_FORMAT, [[prefix + record.clientId, record]]);
  }

  return {
    async listPhotos(): Promise<PendingPhoto[]> {
      const records = await storage.read(PHOTO_FORMAT, await storage.listKeys(prefix));
      return Promise.all(records.filter((record) => record !== undefined).map(loadPhoto));
    },
    /** If `savePhoto` does not complete, the next launch uploads the photo from `sourceFile`. */
    reservePhoto: (record: PhotoRecord, sourceFile: LocalFile) =>
      writeRecord({ ...record, sourceFile }),
    async savePhoto(record: PhotoRecord, file: LocalFile): Promise<PendingPhoto> {
      await photoFiles.saveFile(record.clientId, file);
      await writeRecord(record);
      return loadPhoto(record);
    },
    async deletePhoto(clientId: string): Promise<void> {
      await storage.remove([prefix + clientId]);
      await photoFiles.deleteFile(clientId).catch(ignoreError);
    },
  };
}

/** Deletes the files that have no record. Call it with no member signed in, so that none is new. */
export async function deleteOrphanedPhotos(photoFiles: PhotoFiles): Promise<void> {
  const fileIds = await photoFiles.listIds();
  const keys = await storage.listKeys('');
  const orphanedIds = fileIds.filter((id) => !keys.some((key) => key.endsWith(KEY_SEGMENT + id)));
  await Promise.all(orphanedIds.map((id) => photoFiles.deleteFile(id)));
}
