import { z } from 'zod';

import { ApiError, hasErrorCode, type Schemas } from '@/shared/api';
import type { LocalFile } from '@/shared/services';

export const localFileSchema = z.object({ uri: z.string(), mimeType: z.string() });

export const draftContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: z.string() }),
  z.object({
    kind: z.enum(['voice', 'image', 'spreadsheet']),
    file: localFileSchema,
    documentType: z.enum(['notebook', 'cheque', 'spreadsheet']).optional(),
  }),
]);

export const attachmentContentSchema = z.object({
  kind: z.literal('attachment'),
  file: localFileSchema,
  /** For a cheque, the cheque's id. */
  entryId: z.string(),
  customerId: z.string(),
  replacedMediaKey: z.string().optional(),
});

/** A message or a file from which the server creates drafts. */
export type DraftContent = z.infer<typeof draftContentSchema>;
/** The photo of an entry or a cheque. */
export type AttachmentContent = z.infer<typeof attachmentContentSchema>;
export type UploadContent = DraftContent | AttachmentContent;
export type FileContent = Extract<UploadContent, { file: LocalFile }>;

/** The response of `POST /drafts`. */
export type SubmissionResult = Schemas['DraftList'];

/** An `interrupted` upload is retried automatically. A `refused` one waits for the user. */
export type Delivery =
  | { status: 'storing' | 'queued' }
  | { status: 'sending'; progress: number }
  | { status: 'interrupted'; error: Error; quotaRenewsAtMs?: number }
  | { status: 'refused'; error: Error };

export interface Upload<Content = UploadContent> {
  /** Every attempt carries it, so that the server applies the upload once. */
  clientId: string;
  createdAtMs: number;
  content: Content;
  /** The app's own copy of `content.file`, which is in a cache that the system may empty. */
  copyUri?: string;
  delivery: Delivery;
}

export class MissingFileError extends Error {
  override name = 'MissingFileError';
}

/** The same request would be refused again with each of these. */
const FINAL_CODES = [
  'not_found',
  'owner_required',
  'payload_too_large',
  'photo_conflict',
  'unsupported_media',
  'validation_failed',
];

export function isRetryableError(error: Error): boolean {
  if (error instanceof MissingFileError) return false;
  return !FINAL_CODES.some((code) => hasErrorCode(error, code));
}

/** Of the rate limits on an upload, only the business's daily quota states its length. */
export function isQuotaError(error: Error): error is ApiError & { retryAfterSeconds: number } {
  return error instanceof ApiError && error.retryAfterSeconds !== undefined;
}

export function isAttachment(upload: Upload): upload is Upload<AttachmentContent> {
  return upload.content.kind === 'attachment';
}

export function isSubmission(upload: Upload): upload is Upload<DraftContent> {
  return !isAttachment(upload);
}

export function hasFile(upload: Upload): upload is Upload<FileContent> {
  return upload.content.kind !== 'text';
}

export function getUploadFile({ content: { file }, copyUri }: Upload<FileContent>): LocalFile {
  return { ...file, uri: copyUri ?? file.uri };
}

export function getUploadError({ delivery }: Upload): Error | null {
  return 'error' in delivery ? delivery.error : null;
}

export function filterAttachments(
  uploads: readonly Upload[],
  entryId: string,
): Upload<AttachmentContent>[] {
  return uploads.filter(isAttachment).filter(({ content }) => content.entryId === entryId);
}
