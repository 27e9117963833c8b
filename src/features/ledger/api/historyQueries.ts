import {
  attachCheques,
  buildSearchCondition,
  getEffectiveChange,
  IS_LISTED,
  NEWEST_FIRST,
  type EntryWithCheque,
  type SqlCondition,
} from '@/features/entries';
import type { MinorUnits } from '@/shared/lib/money';
import {
  useLedgerPages,
  usePrefetchLedgerPages,
  type Entry,
  type LedgerReader,
} from '@/shared/outbox';
import { useBusiness } from '@/shared/session';

export interface HistoryEntry extends EntryWithCheque {
  /** Null in a search, and until the whole history is on the phone. */
  balanceAfter: MinorUnits | null;
}

/** The last entry of a page, and the balance before it. */
type HistoryCursor = Pick<Entry, 'occurredOn' | 'sequence'> & { balance: MinorUnits };

interface HistoryRequest {
  customerId: string;
  search: SqlCondition | null;
  cursor: HistoryCursor | null;
}

const PAGE_SIZE = 25;

/** Running balances count backwards from the customer's, so a page never reads older entries. */
export async function readHistoryPage(
  ledger: LedgerReader,
  { customerId, search, cursor }: HistoryRequest,
) {
  const customer = ledger.getCustomer(customerId);
  if (!customer) return { items: [], nextCursor: null };

  let position = cursor ?? { occurredOn: '9999-12-31', sequence: 0, balance: customer.balance };
  const entries = await ledger.selectEntries(
    `WHERE customerId = ? AND (occurredOn, sequence) < (?, ?) AND ${search?.sql ?? 'true'}
     AND ${IS_LISTED} ${NEWEST_FIRST} LIMIT ${PAGE_SIZE}`,
    customer.id,
    position.occurredOn,
    position.sequence,
    ...(search?.parameters ?? []),
  );

  const hasBalances = ledger.isHistoryComplete && !search;
  const items: HistoryEntry[] = [];
  for (const entry of await attachCheques(ledger, entries)) {
    const { occurredOn, sequence } = entry;
    items.push({ ...entry, balanceAfter: hasBalances ? position.balance : null });
    position = { occurredOn, sequence, balance: position.balance - getEffectiveChange(entry) };
  }
  return { items, nextCursor: items.length === PAGE_SIZE ? position : null };
}

function getHistoryKey(customerId: string, search: SqlCondition | null) {
  return ['history', customerId, search];
}

/** Reads a customer's history, newest first. With a `query`, only the entries that match it. */
export function useHistory(customerId: string, query: string) {
  const { currency } = useBusiness();
  const search = query === '' ? null : buildSearchCondition(query, currency);

  return useLedgerPages<HistoryEntry, HistoryCursor>(
    getHistoryKey(customerId, search),
    (ledger, cursor) => readHistoryPage(ledger, { customerId, search, cursor }),
    { keepsPreviousData: search !== null },
  );
}

export function usePrefetchHistory(): (customerId: string) => Promise<void> {
  const prefetchPages = usePrefetchLedgerPages();

  return (customerId) =>
    prefetchPages<HistoryEntry, HistoryCursor>(getHistoryKey(customerId, null), (ledger, cursor) =>
      readHistoryPage(ledger, { customerId, search: null, cursor }),
    );
}
