import type { SqlValue } from '@/shared/services';

import type { LedgerReader, WorkingLedger } from './types';
import type { Cheque, Customer, Entry, OutboxWrite, Snapshot } from '../model';
import { getDefinition } from '../model/writes';
import type { Replica } from '../replica/replica';
import { CHEQUES, decodeRow, ENTRIES, type Table } from '../replica/schema';

/** The rows that a sequence of writes creates or changes in one snapshot. */
export interface Projection {
  snapshot: Snapshot;
  /** In the order in which they were applied. */
  writes: OutboxWrite[];
  changedCustomers: ReadonlyMap<string, Customer>;
  changedCheques: ReadonlyMap<string, Cheque>;
  changedIdsByClientId: ReadonlyMap<string, string[]>;
  reader: LedgerReader;
  applyWrite(write: OutboxWrite): Promise<void>;
}

/** Replaces any earlier projection onto `replica`, whose reader must not be used again. */
export function createProjection(
  replica: Replica,
  snapshot: Snapshot,
  memberId: string,
): Projection {
  const writes: OutboxWrite[] = [];
  const changedCustomers = new Map<string, Customer>();
  const changedCheques = new Map<string, Cheque>();
  const changedIdsByClientId = new Map<string, string[]>();
  let changedIds: string[] = [];
  let pendingEntryCount = 0;
  /** Rows reach SQLite just before the next query, so that saving an entry runs no statement. */
  let unstagedRows = { replacesAll: true, cheques: [] as Cheque[], entries: [] as Entry[] };

  async function stageRows(): Promise<void> {
    await replica.stagePendingRows(unstagedRows);
    unstagedRows = { replacesAll: false, cheques: [], entries: [] };
  }

  async function selectRows<Row>(sql: string, ...parameters: SqlValue[]): Promise<Row[]> {
    await stageRows();
    return replica.query<Row>(sql, parameters);
  }

  function createSelector<Row>(table: Table<Row>) {
    return async (clauses: string, ...parameters: SqlValue[]): Promise<Row[]> => {
      const sql = `SELECT ${Object.keys(table.fields).join(', ')} FROM ${table.name} ${clauses}`;
      const rows = await selectRows<Record<string, unknown>>(sql, ...parameters);
      return rows.map((row) => decodeRow(table, row));
    };
  }

  function getCustomer(id: string): Customer | undefined {
    const customer = changedCustomers.get(id) ?? snapshot.customers.get(id);
    return customer?.mergedIntoId ? getCustomer(customer.mergedIntoId) : customer;
  }

  const ledger: WorkingLedger = {
    memberId,
    isHistoryComplete: snapshot.downloads.length === 0,
    getCustomer,
    listCustomers: () => [...new Map([...snapshot.customers, ...changedCustomers]).values()],
    countPendingEntries: () => pendingEntryCount,
    selectRows,
    selectEntries: createSelector(ENTRIES),
    selectCheques: createSelector(CHEQUES),
    findEntry: async (id) => (await ledger.selectEntries('WHERE id = ?', id))[0] ?? null,
    findCheque: async (id) => (await ledger.selectCheques('WHERE id = ?', id))[0] ?? null,
    putCustomer(customer) {
      changedIds.push(customer.id);
      changedCustomers.set(customer.id, customer);
    },
    putCheque(cheque) {
      changedIds.push(cheque.id);
      changedCheques.set(cheque.id, cheque);
      unstagedRows.cheques.push(cheque);
    },
    putEntry(entry) {
      changedIds.push(entry.id);
      pendingEntryCount += 1;
      unstagedRows.entries.push(entry);
    },
    async moveEntries(sourceId, targetId) {
      await stageRows();
      await replica.stageMovedEntries(sourceId, targetId);
    },
  };

  return {
    snapshot,
    writes,
    changedCustomers,
    changedCheques,
    changedIdsByClientId,
    reader: ledger,
    async applyWrite(write) {
      changedIds = [];
      await getDefinition(write).project(write, ledger);
      changedIdsByClientId.set(write.clientId, changedIds);
      writes.push(write);
    },
  };
}
