import type { Download, DownloadPage, LedgerChanges, Snapshot } from '../model';
import { isPendingCheque } from '../model/rows';

function listNewDownloads(base: Snapshot | null, changes: LedgerChanges): Download[] {
  const range = { since: base?.revision ?? 0, until: changes.revision };
  if (changes.entries !== null || range.since === range.until) return [];
  // A delta has the cheques of every status. The full ledger has only the pending ones.
  const tables = base ? (['entries'] as const) : (['cheques', 'entries'] as const);
  return tables.map((table) => ({ table, ...range, cursor: null, rowCount: 0, progress: 0 }));
}

/**
 * Applies `changes` to `base`, which is null for the full ledger.
 *
 * A row that changes during a download leaves the range of its pages, and comes with a delta.
 */
export function mergeChanges(base: Snapshot | null, changes: LedgerChanges): Snapshot {
  const customers = new Map(base?.customers);
  for (const customer of changes.customers) customers.set(customer.id, customer);

  const pendingCheques = new Map(base?.pendingCheques);
  for (const cheque of changes.cheques) {
    if (isPendingCheque(cheque)) pendingCheques.set(cheque.id, cheque);
    else pendingCheques.delete(cheque.id);
  }

  const memberNamesById = new Map(base?.memberNamesById);
  for (const { id, displayName } of changes.members) memberNamesById.set(id, displayName);

  return {
    revision: changes.revision,
    checkpoint: changes.checkpoint,
    downloads: [...(base?.downloads ?? []), ...listNewDownloads(base, changes)],
    lostEntryCount: base ? base.lostEntryCount : null,
    memberNamesById: base && changes.members.length === 0 ? base.memberNamesById : memberNamesById,
    customers,
    pendingCheques,
  };
}

/** Moves the snapshot's first download past `page`. */
export function advanceDownload(snapshot: Snapshot, page: DownloadPage): Snapshot {
  const [download, ...laterDownloads] = snapshot.downloads;
  if (!download || page.nextCursor === null) return { ...snapshot, downloads: laterDownloads };

  const { table, since, until } = download;
  const rows = page[table] ?? [];
  const progress = (until - (rows.at(-1)?.revision ?? until)) / (until - since);
  const rowCount = download.rowCount + rows.length;
  const advanced = { ...download, cursor: page.nextCursor, rowCount, progress };
  return { ...snapshot, downloads: [advanced, ...laterDownloads] };
}
