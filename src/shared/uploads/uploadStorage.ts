// An upload's record is stored under its member's key prefix, like the outbox. It therefore
// survives the end of a session, and is erased with the membership or the account.
import { z } from 'zod';

import { ApiError } from '@/shared/api';
import { ignoreError } from '@/shared/async';
import type { UploadFiles } from '@/shared/services';
import type { RecordStorage } from '@/shared/storage';

import {
  attachmentContentSchema,
  draftContentSchema,
  hasFile,
  type FileContent,
  type Upload,
} from './model';

export const UPLOADS_SEGMENT = 'uploads/';

/** iOS shows an image only if its file has an extension. The server reads only the content. */
const EXTENSIONS = { attachment: 'jpg', image: 'jpg', voice: 'm4a', spreadsheet: 'bin' };

const uploadRecordSchema = z.object({
  clientId: z.string(),
  createdAtMs: z.number(),
  content: z.union([draftContentSchema, attachmentContentSchema]),
  isFileCopied: z.boolean(),
  refusal: z.object({ status: z.number(), code: z.string() }).optional(),
});
const UPLOAD_FORMAT = { version: 1, schema: uploadRecordSchema };

export type UploadRecord = z.infer<typeof uploadRecordSchema>;

export interface UploadStorageDependencies {
  storage: RecordStorage;
  uploadFiles: UploadFiles;
}

export interface UploadStorage {
  load(): Promise<Upload[]>;
  save(upload: Upload): Promise<void>;
  /** Resolves to the URI of the copy. */
  copyFile(upload: Upload<FileContent>): Promise<string>;
  remove(upload: Upload): Promise<void>;
}

function getFileName(clientId: string, { kind }: FileContent): string {
  return `${clientId}.${EXTENSIONS[kind]}`;
}

function buildRecord({ clientId, createdAtMs, content, copyUri, delivery }: Upload): UploadRecord {
  const record = { clientId, createdAtMs, content, isFileCopied: copyUri !== undefined };
  if (delivery.status !== 'refused' || !(delivery.error instanceof ApiError)) return record;
  return { ...record, refusal: { status: delivery.error.status, code: delivery.error.code } };
}

/** Returns a member's records, oldest first. An unreadable one is left untouched. */
export async function readUploadRecords(
  storage: RecordStorage,
  keyPrefix: string,
): Promise<UploadRecord[]> {
  const keys = await storage.listKeys(keyPrefix + UPLOADS_SEGMENT);
  return (await storage.read(UPLOAD_FORMAT, keys))
    .filter((record) => record !== undefined)
    .sort((first, second) => first.createdAtMs - second.createdAtMs);
}

export function createUploadStorage(
  { storage, uploadFiles }: UploadStorageDependencies,
  keyPrefix: string,
): UploadStorage {
  const getKey = ({ clientId }: Upload) => keyPrefix + UPLOADS_SEGMENT + clientId;

  async function parseRecord({ isFileCopied, refusal, ...fields }: UploadRecord): Promise<Upload> {
    const upload: Upload = {
      ...fields,
      delivery: refusal
        ? { status: 'refused', error: new ApiError(refusal.status, refusal.code) }
        : { status: 'queued' },
    };
    if (!hasFile(upload)) return upload;
    if (!isFileCopied) return { ...upload, delivery: { status: 'storing' } };
    const copyUri = await uploadFiles.getUri(getFileName(upload.clientId, upload.content));
    return { ...upload, copyUri };
  }

  return {
    load: async () => Promise.all((await readUploadRecords(storage, keyPrefix)).map(parseRecord)),
    save: (upload) => storage.write(UPLOAD_FORMAT, [[getKey(upload), buildRecord(upload)]]),
    async copyFile({ clientId, content }) {
      const name = getFileName(clientId, content);
      await uploadFiles.saveFile(name, content.file.uri);
      return uploadFiles.getUri(name);
    },
    async remove(upload) {
      await storage.remove([getKey(upload)]);
      if (!hasFile(upload)) return;
      await uploadFiles.deleteFile(getFileName(upload.clientId, upload.content)).catch(ignoreError);
    },
  };
}

/** Deletes the files that have no record. Call it with no member signed in, so that none is new. */
export async function deleteOrphanedFiles({
  storage,
  uploadFiles,
}: UploadStorageDependencies): Promise<void> {
  const names = await uploadFiles.listNames();
  const clientIds = new Set((await storage.listKeys('')).map((key) => key.split('/').at(-1)));
  const orphanedNames = names.filter((name) => !clientIds.has(name.split('.')[0]));
  await Promise.all(orphanedNames.map((name) => uploadFiles.deleteFile(name)));
}
