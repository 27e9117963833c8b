import { ConnectionError, unwrapResponse, type ApiClient } from '@/shared/api';

import type { LedgerState } from '../ledgerStore';
import {
  parseCheque,
  parseCustomer,
  parseEntry,
  type Download,
  type DownloadPage,
  type LedgerChanges,
} from '../model';
import { isAcknowledged, isUnpulledAt } from '../model/writes';

/** Long enough for a whole ledger, or a page of history, on a slow connection. */
const TIMEOUT_MS = 60_000;
const MAX_WRITE_ID_COUNT = 50;

/** Keeps `priorWriteId` beside the newest ids, since a restored server may have all of those. */
function selectWriteIds(clientIds: string[], priorWriteId: string | undefined): string[] {
  const newestIds = clientIds.slice(1 - MAX_WRITE_ID_COUNT);
  return clientIds.filter((id) => id === priorWriteId || newestIds.includes(id));
}

/**
 * Fetches the rows that changed after `snapshot`, or the full ledger without it. The server reports
 * a restore if it does not know the checkpoint, or a write that it acknowledged after that.
 * `priorWriteId` is the last write that was acknowledged before the ledger was opened.
 */
export async function fetchChanges(
  api: ApiClient,
  { snapshot, outbox }: LedgerState,
  priorWriteId: string | undefined,
): Promise<LedgerChanges> {
  const checkpoint = snapshot?.checkpoint ?? undefined;
  const since = checkpoint ? snapshot?.revision : undefined;
  const unpulledIds = outbox
    .filter((write) => isAcknowledged(write) && isUnpulledAt(write, since ?? 0))
    .map((write) => write.clientId);
  const query = { since, checkpoint, writeIds: selectWriteIds(unpulledIds, priorWriteId) };
  const body = await unwrapResponse(
    api.withTimeout(TIMEOUT_MS).GET('/ledger', { params: { query } }),
  );
  if (!Number.isInteger(body?.revision)) {
    throw new ConnectionError('The response to GET /ledger had no revision');
  }
  return {
    revision: body.revision,
    checkpoint: body.checkpoint,
    isFull: since === undefined || body.isRestored,
    isRestored: body.isRestored,
    customers: body.customers.map(parseCustomer),
    cheques: body.cheques.map(parseCheque),
    entries: body.entries && body.entries.map(parseEntry),
    members: body.members,
  };
}

function checkPage<Page extends { items: unknown[] }>(page: Page): Page {
  if (!Array.isArray(page?.items)) throw new ConnectionError('The response was not a page');
  return page;
}

export async function fetchPage(api: ApiClient, download: Download): Promise<DownloadPage> {
  const { since, until, cursor } = download;
  const client = api.withTimeout(TIMEOUT_MS);
  const params = { query: { since, until, cursor } };
  if (download.table === 'cheques') {
    const page = checkPage(await unwrapResponse(client.GET('/cheques', { params })));
    return { cheques: page.items.map(parseCheque), nextCursor: page.nextCursor };
  }
  const page = checkPage(await unwrapResponse(client.GET('/entries', { params })));
  return { entries: page.items.map(parseEntry), nextCursor: page.nextCursor };
}
