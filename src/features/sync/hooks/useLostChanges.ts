import {
  describeLostEntry,
  listLostEntries,
  useLedger,
  useLedgerQuery,
  useLostEntryCount,
} from '@/shared/outbox';

import type { ListedChange } from '../model/listedChange';

/** Returns the entries and undos that a restore has removed from the server, oldest first. */
export function useLostChanges() {
  const count = useLostEntryCount();
  const { memberNamesById } = useLedger();
  const query = useLedgerQuery(['lostEntries', count], async (ledger) =>
    count > 0 ? listLostEntries(ledger) : [],
  );
  const changes = (query.data ?? []).map((entry): ListedChange => ({
    ...describeLostEntry(entry, memberNamesById.get(entry.memberId)),
    id: entry.id,
    customerName: entry.customerName,
    createdAt: entry.recordedAt,
  }));
  return { changes, query };
}
