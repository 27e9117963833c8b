import { hasErrorCode, unwrapResponse, type ApiClient, type Schemas } from '@/shared/api';
import type { Ledger } from '@/shared/outbox';
import type { MediaFiles, UploadFiles } from '@/shared/services';

import {
  getUploadFile,
  MissingFileError,
  type AttachmentContent,
  type DraftContent,
  type FileContent,
  type SubmissionResult,
  type Upload,
} from './model';

export const TRANSFER_TIMEOUT_MS = 120_000;
/** The server purges a file that nothing refers to after a day. */
const MEDIA_KEY_LIFETIME_MS = 3_600_000;

type ProgressListener = (progress: number) => void;

/** Makes one attempt, which is safe to repeat. Only a submission has a result. */
type SendUpload = (
  upload: Upload,
  onProgress: ProgressListener,
) => Promise<SubmissionResult | null>;

export interface UploadSenderDependencies {
  mediaFiles: MediaFiles;
  uploadFiles: UploadFiles;
  now: () => Date;
}

export function createUploadSender(
  { mediaFiles, uploadFiles, now }: UploadSenderDependencies,
  api: ApiClient,
  ledger: Ledger,
): SendUpload {
  /** By `clientId`. A retry that finds its file here does not transfer it again. */
  const transfers = new Map<string, { mediaKey: string; expiresAtMs: number }>();

  async function transferFile(
    upload: Upload<FileContent>,
    onProgress: ProgressListener,
  ): Promise<string> {
    const transfer = transfers.get(upload.clientId);
    if (transfer && transfer.expiresAtMs > now().getTime()) return transfer.mediaKey;

    const file = getUploadFile(upload);
    if (!(await uploadFiles.hasFile(file.uri))) {
      throw new MissingFileError(`The file of clientId=${upload.clientId} does not exist`);
    }
    const client = api.withTimeout(TRANSFER_TIMEOUT_MS, (request, { signal }) =>
      mediaFiles.uploadFile(request, file, { signal, onProgress }),
    );
    const { mediaKey } = await unwrapResponse(client.POST('/media', { body: { file: file.uri } }));
    const expiresAtMs = now().getTime() + MEDIA_KEY_LIFETIME_MS;
    transfers.set(upload.clientId, { mediaKey, expiresAtMs });
    return mediaKey;
  }

  async function attachPhoto(
    upload: Upload<AttachmentContent>,
    onProgress: ProgressListener,
  ): Promise<void> {
    const { entryId, replacedMediaKey } = upload.content;
    const mediaKey = await transferFile(upload, onProgress);
    await unwrapResponse(
      api.POST('/entries/{id}/photo', {
        params: { path: { id: entryId } },
        body: { clientId: upload.clientId, mediaKey, replacedMediaKey },
      }),
    );
  }

  async function prepareDraftBody(
    upload: Upload<DraftContent>,
    onProgress: ProgressListener,
  ): Promise<Schemas['DraftCreate']> {
    const { clientId, content } = upload;
    // The server reads "yesterday" from this time, however long the upload has waited.
    const recordedAt = new Date(upload.createdAtMs).toISOString();
    if (content.kind === 'text') return { clientId, recordedAt, text: content.text };
    const mediaKey = await transferFile({ ...upload, content }, onProgress);
    return { clientId, recordedAt, mediaKey, documentType: content.documentType };
  }

  async function createDrafts(
    upload: Upload<DraftContent>,
    onProgress: ProgressListener,
  ): Promise<SubmissionResult> {
    // The server can match only the customers that it has, so queued writes go first.
    const [body] = await Promise.all([prepareDraftBody(upload, onProgress), ledger.syncNow()]);
    return unwrapResponse(api.POST('/drafts', { body }));
  }

  return async ({ content, ...upload }, onProgress) => {
    try {
      if (content.kind !== 'attachment') {
        return await createDrafts({ ...upload, content }, onProgress);
      }
      await attachPhoto({ ...upload, content }, onProgress);
    } catch (error) {
      // A restore can have discarded the transferred file.
      if (hasErrorCode(error, 'not_found')) transfers.delete(upload.clientId);
      // An earlier attempt, with another media key, was applied and its response was lost.
      if (!hasErrorCode(error, 'client_id_reused')) throw error;
    }
    return null;
  };
}
