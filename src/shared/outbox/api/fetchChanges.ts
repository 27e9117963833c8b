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
/** The API's limit for one request, which keeps its URL short. */
const MAX_WRITE_ID_COUNT = 50;

async function fetchLedger(
  api: ApiClient,
  base: Pick<LedgerChanges, 'revision' | 'checkpoint'> | null,
  writeIds: string[],
): Promise<LedgerChanges> {
  const query = { since: base?.revision, checkpoint: base?.checkpoint, writeIds };
  const body = await unwrapResponse(
    api.withTimeout(TIMEOUT_MS).GET('/ledger', { params: { query } }),
  );
  if (!Number.isInteger(body?.revision)) {
    throw new ConnectionError('The response to GET /ledger had no revision');
  }
  return {
    revision: body.revision,
    checkpoint: body.checkpoint,
    isFull: !base || body.isRestored,
    isRestored: body.isRestored,
    customers: body.customers.map(parseCustomer),
    cheques: body.cheques.map(parseCheque),
    entries: body.entries && body.entries.map(parseEntry),
    members: body.members,
  };
}

/**
 * Fetches the rows that changed after `snapshot`, or the full ledger without its checkpoint. The
 * server reports a restore if it lacks the checkpoint, or a write that it acknowledged after that.
 */
export async function fetchChanges(
  api: ApiClient,
  { snapshot, outbox }: LedgerState,
): Promise<LedgerChanges> {
  const base = snapshot?.checkpoint ? snapshot : null;
  const uncheckedIds = outbox
    .filter((write) => isAcknowledged(write) && isUnpulledAt(write, base?.revision ?? 0))
    .map((write) => write.clientId);
  const takeWriteIds = () => uncheckedIds.splice(0, MAX_WRITE_ID_COUNT);

  const changes = await fetchLedger(api, base, takeWriteIds());
  while (uncheckedIds.length > 0 && !changes.isRestored) {
    const laterChanges = await fetchLedger(api, changes, takeWriteIds());
    if (laterChanges.isRestored) return laterChanges;
  }
  return changes;
}

function checkPage<Page extends { items: unknown[] }>(page: Page): Page {
  if (!Array.isArray(page?.items)) throw new ConnectionError('The response was not a page');
  return page;
}

/** Rejects with `checkpoint_mismatch` unless `checkpoint` is the server's current one. */
export async function fetchPage(
  api: ApiClient,
  download: Download,
  checkpoint: string,
): Promise<DownloadPage> {
  const { since, until, cursor } = download;
  const client = api.withTimeout(TIMEOUT_MS);
  const params = { query: { since, until, cursor, checkpoint } };
  if (download.table === 'cheques') {
    const page = checkPage(await unwrapResponse(client.GET('/cheques', { params })));
    return { cheques: page.items.map(parseCheque), nextCursor: page.nextCursor };
  }
  const page = checkPage(await unwrapResponse(client.GET('/entries', { params })));
  return { entries: page.items.map(parseEntry), nextCursor: page.nextCursor };
}
