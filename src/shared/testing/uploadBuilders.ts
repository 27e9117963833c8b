import { randomUUID } from 'node:crypto';

import type { AttachmentContent, UploadContent } from '@/shared/uploads';

const KEY_PREFIX = 'ledger/user-1/business-1/member-1/';

function buildStoredValue(path: string, data: unknown): Record<string, string> {
  return { [KEY_PREFIX + path]: JSON.stringify({ version: 1, data }) };
}

export function buildAttachment(write: {
  clientId: string;
  customerId: string;
}): AttachmentContent {
  const file = { uri: 'file:///cache/first.jpg', mimeType: 'image/jpeg' };
  return { kind: 'attachment', file, entryId: write.clientId, customerId: write.customerId };
}

/** Returns `storedValues` that hold a queued upload. */
export function buildStoredUpload(content: UploadContent): Record<string, string> {
  const clientId = randomUUID();
  const record = { clientId, createdAtMs: 0, content, isFileCopied: content.kind !== 'text' };
  return buildStoredValue(`uploads/${clientId}`, record);
}

/** Returns `storedValues` that hold the edits at `path`, such as `cardEdits/<draft id>`. */
export function buildStoredEdits(path: string, edits: unknown): Record<string, string> {
  return buildStoredValue(`edits/${path}`, edits);
}
