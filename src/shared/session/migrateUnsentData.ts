// Version 0.1.0 stored uploads in three formats, and kept edits and most uploads under `cache/`,
// which the end of a session erases.
import { z } from 'zod';

import type { RecordStorage } from '@/shared/storage';
import {
  attachmentContentSchema,
  draftContentSchema,
  localFileSchema,
  UPLOADS_SEGMENT,
  type UploadRecord,
} from '@/shared/uploads';

import { EDITS_SEGMENT } from './unsentData';

/** Its groups are the member's key prefix, the kind of record and the record's id. */
const LEGACY_KEY_PATTERN =
  /^(ledger(?:\/[^/]+){3}\/)(?:cache\/)?(photos|importFiles|assistant|cardEdits|importEdits)\/(.+)$/;

/** The old records and the new ones all have version 1. */
const RAW_FORMAT = { version: 1, schema: z.unknown() };

const photoSchema = attachmentContentSchema
  .omit({ kind: true, file: true })
  .extend({ clientId: z.string(), sourceFile: localFileSchema.optional() });
const submissionSchema = z.object({ clientId: z.string(), content: draftContentSchema });
const composerSchema = z.object({ text: z.string(), submissions: z.array(submissionSchema) });
const editsSchema = z.record(z.string(), z.unknown());

/** `path` is relative to the member's key prefix. */
type NewRecord = [path: string, data: unknown];

function buildUpload(record: UploadRecord): NewRecord {
  return [UPLOADS_SEGMENT + record.clientId, record];
}

/** The old records have no time, so `index` stands in for it and keeps their order. */
function convertSubmission(submission: z.infer<typeof submissionSchema>, index = 0): NewRecord {
  return buildUpload({ ...submission, createdAtMs: index, isFileCopied: false });
}

/** A photo has `sourceFile` only until its copy is complete. */
function convertPhoto({ clientId, sourceFile, ...target }: z.infer<typeof photoSchema>): NewRecord {
  const file = sourceFile ?? { uri: '', mimeType: 'image/jpeg' };
  const content = { kind: 'attachment', file, ...target } as const;
  return buildUpload({ clientId, createdAtMs: 0, content, isFileCopied: !sourceFile });
}

function convertComposer({ text, submissions }: z.infer<typeof composerSchema>): NewRecord[] {
  const uploads = [...submissions].reverse().map(convertSubmission);
  return text ? [...uploads, [`${EDITS_SEGMENT}composer/text`, text]] : uploads;
}

/** Returns undefined for a record that is corrupt or has another version. */
function convertRecord(kind: string, id: string, data: unknown): NewRecord[] | undefined {
  try {
    if (kind === 'photos') return [convertPhoto(photoSchema.parse(data))];
    if (kind === 'importFiles') return [convertSubmission(submissionSchema.parse(data))];
    if (kind === 'assistant') return convertComposer(composerSchema.parse(data));
    return [[`${EDITS_SEGMENT}${kind}/${id}`, editsSchema.parse(data)]];
  } catch {
    return undefined;
  }
}

/** Converts the records of every member. Each is removed after its replacements are written. */
export async function migrateUnsentData(storage: RecordStorage): Promise<void> {
  for (const key of await storage.listKeys('')) {
    const [, keyPrefix, kind, id] = LEGACY_KEY_PATTERN.exec(key) ?? [];
    if (!keyPrefix || !kind || !id) continue;
    const [data] = await storage.read(RAW_FORMAT, [key]);
    const records = convertRecord(kind, id, data);
    if (!records) continue;
    await storage.write(
      RAW_FORMAT,
      records.map(([path, record]) => [keyPrefix + path, record]),
    );
    await storage.remove([key]);
  }
}
