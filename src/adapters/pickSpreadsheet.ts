import { getDocumentAsync } from 'expo-document-picker';

import type { LocalFile } from '@/shared/services';

const MIME_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'application/vnd.oasis.opendocument.spreadsheet',
  'text/html',
  'text/tab-separated-values',
  'text/csv',
  // Android's file providers give a CSV file any of these.
  'text/comma-separated-values',
  'application/csv',
  'text/plain',
];

export async function pickSpreadsheet(): Promise<LocalFile | null> {
  const { assets } = await getDocumentAsync({ type: MIME_TYPES });
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, mimeType: asset.mimeType ?? 'application/octet-stream' } : null;
}
