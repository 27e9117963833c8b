import { attachCheques, type EntryWithCheque } from '@/features/entries';
import { getBalanceChange } from '@/shared/lib/entryCategories';
import { sumAmounts, type MinorUnits } from '@/shared/lib/money';
import { useLedgerQuery, type Entry, type LedgerReader } from '@/shared/outbox';

export interface EntryDetail {
  entry: EntryWithCheque;
  /** What `entry` replaced, newest first. */
  earlierVersions: EntryWithCheque[];
  /** Null for an undone entry, and until the whole history is on the phone. */
  balanceAfter: MinorUnits | null;
}

async function findLatestVersion(ledger: LedgerReader, entryId: string): Promise<Entry | null> {
  const [replacement] = await ledger.selectEntries('WHERE correctsEntryId = ?', entryId);
  return replacement ? findLatestVersion(ledger, replacement.id) : ledger.findEntry(entryId);
}

async function readBalanceAfter(ledger: LedgerReader, entry: Entry): Promise<MinorUnits | null> {
  const customer = ledger.getCustomer(entry.customerId);
  if (!customer || !ledger.isHistoryComplete || entry.undoneAt !== null) return null;

  const laterTotals = await ledger.selectRows<Pick<Entry, 'type' | 'amount'>>(
    `SELECT type, sum(amount) AS amount FROM entries
     WHERE customerId = ? AND (occurredOn, sequence) > (?, ?) AND undoneAt IS NULL GROUP BY type`,
    customer.id,
    entry.occurredOn,
    entry.sequence,
  );
  return customer.balance - sumAmounts(laterTotals.map(getBalanceChange));
}

async function readEntryDetail(ledger: LedgerReader, entryId: string): Promise<EntryDetail | null> {
  const versions: Entry[] = [];
  let version = await findLatestVersion(ledger, entryId);
  while (version) {
    versions.push(version);
    version = version.correctsEntryId ? await ledger.findEntry(version.correctsEntryId) : null;
  }
  const [entry, ...earlierVersions] = await attachCheques(ledger, versions);
  return entry
    ? { entry, earlierVersions, balanceAfter: await readBalanceAfter(ledger, entry) }
    : null;
}

/** For an entry that was corrected, reads its replacement. */
export function useEntryDetail(entryId: string) {
  return useLedgerQuery(['entryDetail', entryId], (ledger) => readEntryDetail(ledger, entryId));
}
