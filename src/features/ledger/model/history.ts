import { applyWriteToEntry, buildEntries, parseEntry, type Entry } from '@/features/entries';
import type { Schemas } from '@/shared/api';
import { compareStrings } from '@/shared/lib/compareStrings';
import { getBalanceChange } from '@/shared/lib/entryCategories';
import { parseApiAmount, sumAmounts, type MinorUnits } from '@/shared/lib/money';
import type { OutboxWrite } from '@/shared/outbox/model';
import type { Member } from '@/shared/session';

export interface HistoryEntry extends Entry {
  authorName: string;
  undoneByName: string | null;
  /** `null` when the entries before this one are not on the device. */
  balanceAfter: MinorUnits | null;
  isPendingSync: boolean;
}

interface HistorySources {
  /** The loaded pages, newest first. */
  rows: readonly Schemas['HistoryItem'][];
  /** Whether `rows` reach back to the customer's first entry. */
  isComplete: boolean;
  /** The customer's writes that `rows` may lack, oldest first. */
  localWrites: readonly OutboxWrite[];
  /** The author of `localWrites`. */
  member: Member;
}

export function parseHistoryEntry(row: Schemas['EntryDetail']): HistoryEntry {
  const { authorName, undoneByName } = row;
  return {
    ...parseEntry(row, row.cheque),
    authorName,
    undoneByName,
    balanceAfter: null,
    isPendingSync: false,
  };
}

function buildLocalEntries(write: OutboxWrite, member: Member): HistoryEntry[] {
  return buildEntries(write, member.id).map((entry) => ({
    ...entry,
    authorName: member.displayName,
    undoneByName: null,
    balanceAfter: null,
    isPendingSync: write.status === 'queued',
  }));
}

export function applyLocalWrites(
  entry: HistoryEntry,
  writes: readonly OutboxWrite[],
  member: Member,
): HistoryEntry {
  let result = entry;
  for (const write of writes) {
    const updated = applyWriteToEntry(result, write);
    if (updated !== result) {
      const undoneByName = updated.undoneAt && (result.undoneByName ?? member.displayName);
      result = { ...result, ...updated, undoneByName, isPendingSync: write.status === 'queued' };
    }
  }
  return result;
}

function getEffectiveChange(entry: Entry): MinorUnits {
  return entry.undoneAt === null ? getBalanceChange(entry) : 0;
}

/** Returns the server's balance before the oldest loaded row. */
function getOpeningBalance(oldestRow: Schemas['HistoryItem'] | undefined): MinorUnits {
  return oldestRow
    ? parseApiAmount(oldestRow.balanceAfter) - getEffectiveChange(parseHistoryEntry(oldestRow))
    : 0;
}

/**
 * Counts from the oldest loaded row and not from the customer's balance, which may include entries
 * that a cached page lacks.
 */
function addRunningBalances(
  entries: HistoryEntry[],
  { rows, isComplete }: HistorySources,
): HistoryEntry[] {
  const oldestRow = rows.at(-1);
  let balance = getOpeningBalance(oldestRow) + sumAmounts(entries.map(getEffectiveChange));

  return entries.map((entry) => {
    const isKnown =
      isComplete || (oldestRow !== undefined && entry.occurredOn >= oldestRow.occurredOn);
    const balanceAfter = isKnown ? balance : null;
    balance -= getEffectiveChange(entry);
    return { ...entry, balanceAfter };
  });
}

/** Returns a customer's history as it will be once the local writes are synced, newest first. */
export function buildHistory(sources: HistorySources): HistoryEntry[] {
  const { rows, localWrites, member } = sources;
  const loadedIds = new Set(rows.map((row) => row.id));
  const localEntries = localWrites
    .filter((write) => !loadedIds.has(write.clientId))
    .reverse()
    .flatMap((write) => buildLocalEntries(write, member));

  // The sort is stable, so the entries of one day stay in reverse write order.
  const entries = [...localEntries, ...rows.map(parseHistoryEntry)]
    .map((entry) => applyLocalWrites(entry, localWrites, member))
    .sort((first, second) => compareStrings(second.occurredOn, first.occurredOn));

  // An undo carries no date, so it is unknown which balances one of an unloaded entry changes.
  const undoesUnloadedEntry = localWrites.some(
    (write) => write.kind === 'undoEntry' && !entries.some((entry) => entry.id === write.entry.id),
  );
  return undoesUnloadedEntry ? entries : addRunningBalances(entries, sources);
}
