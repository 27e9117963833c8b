import type { SqlValue } from '@/shared/services';

import type { Cheque, Customer, Entry } from '../model/rows';

/**
 * The replica with the pending writes applied, at one instant. SQL reads the views `entries` and
 * `cheques`. Do not join them: SQLite would first copy a whole view.
 */
export interface LedgerReader {
  /** While this is false, entries and settled cheques can be missing or outdated. */
  isHistoryComplete: boolean;
  /** For a merged duplicate, returns the customer that was kept. */
  getCustomer(id: string): Customer | undefined;
  findEntry(id: string): Promise<Entry | null>;
  findCheque(id: string): Promise<Cheque | null>;
  /** `clauses` follow `SELECT * FROM entries`. */
  selectEntries(clauses: string, ...parameters: SqlValue[]): Promise<Entry[]>;
  selectCheques(clauses: string, ...parameters: SqlValue[]): Promise<Cheque[]>;
  /** Runs a whole `SELECT`. Booleans are 0 or 1. */
  selectRows<Row>(sql: string, ...parameters: SqlValue[]): Promise<Row[]>;
}

/** What a write is projected onto. A row that is put shadows the replica's row of that id. */
export interface WorkingLedger extends LedgerReader {
  /** The author of the writes. */
  memberId: string;
  listCustomers(): Customer[];
  countPendingEntries(): number;
  putCustomer(customer: Customer): void;
  putCheque(cheque: Cheque): void;
  putEntry(entry: Entry): void;
  /** Gives the entries of the customer `sourceId` to `targetId`, without reading them into memory. */
  moveEntries(sourceId: string, targetId: string): Promise<void>;
}
