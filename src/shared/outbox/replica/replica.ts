import { ignoreError } from '@/shared/async';
import type { Database } from '@/shared/services';
import { StorageError } from '@/shared/storage';

import { COPY_ENTRIES_SCRIPT, DELETE_RECOVERED_SCRIPT } from './lostEntries';
import {
  CHEQUES,
  decodeRow,
  encodeRows,
  ENTRIES,
  listColumns,
  SCHEMA_SIGNATURE,
  selectEncodedRows,
  STORED_SCHEMA,
  TEMPORARY_SCHEMA,
  type Table,
} from './schema';
import type { Cheque, Customer, Entry, Snapshot } from '../model';

/** SQLite's messages for `SQLITE_CORRUPT` and `SQLITE_NOTADB`. */
const CORRUPTION_MESSAGE = /disk image is malformed|malformed database schema|not a database/;

const STATE_SCHEMA =
  'CREATE TABLE IF NOT EXISTS sync_state (identity TEXT PRIMARY KEY, json TEXT);';

const CHEQUE_PROPERTIES = Object.keys(CHEQUES.fields).map((name) => `'${name}', ${name}`);

// A launch waits for these rows, and two JSON texts leave SQLite faster than thousands of values.
const SNAPSHOT_ROWS_SQL = `SELECT
  (SELECT group_concat(json) FROM synced_customers) AS customers,
  (SELECT json_group_array(json_object(${CHEQUE_PROPERTIES.join()})) FROM synced_cheques
   WHERE status = 'pending' AND NOT isCancelled) AS cheques`;

export class CorruptReplicaError extends StorageError {
  override name = 'CorruptReplicaError';
}

interface RowBatch {
  /** Whether the earlier rows are deleted first. */
  replacesAll?: boolean;
  cheques?: readonly Cheque[];
  entries?: readonly Entry[];
}

interface StoredBatch extends RowBatch {
  customers?: readonly Customer[];
  clearsLostEntries?: boolean;
}

/** The server's rows in SQLite. Calls must not overlap, and reject with `StorageError`. */
export interface Replica extends Pick<Database, 'query' | 'erase'> {
  /** Prepares the database. Resolves to null, and empties it, unless it holds this member's rows. */
  open(): Promise<Snapshot | null>;
  /** Stores `rows` and the state of `snapshot` in one transaction, and resolves to the latter. */
  save(snapshot: Snapshot, rows: StoredBatch): Promise<Snapshot>;
  stagePendingRows(rows: RowBatch): Promise<void>;
  /** Stages each entry of the customer `sourceId` as an entry of `targetId`. */
  stageMovedEntries(sourceId: string, targetId: string): Promise<void>;
}

function throwStorageError(cause: unknown): never {
  if (CORRUPTION_MESSAGE.test(String(cause))) {
    throw new CorruptReplicaError('The database file is corrupt', { cause });
  }
  throw new StorageError(`SQLite rejected a statement: ${String(cause)}`, { cause });
}

function indexById<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** `ownerKey` names the member. One file serves every member, since signing out erases it. */
export function createReplica(database: Database, ownerKey: string): Replica {
  const identity = ownerKey + SCHEMA_SIGNATURE;
  const execute = (script: string) => database.execute(script).catch(throwStorageError);
  const erase = () => database.erase().catch(throwStorageError);
  const query: Database['query'] = <Row>(...args: Parameters<Database['query']>) =>
    database.query<Row>(...args).catch(throwStorageError);
  let hasPendingTables = false;

  async function readSnapshot(): Promise<Snapshot | null> {
    const [state] = await query<{ json: string }>(
      'SELECT json FROM sync_state WHERE identity = ?',
      [identity],
    );
    if (!state) return null;
    const [rows] = await query<{ customers: string | null; cheques: string }>(
      SNAPSHOT_ROWS_SQL,
      [],
    );
    const cheques: Record<string, unknown>[] = JSON.parse(rows?.cheques ?? '[]');
    const { memberNames, ...syncState } = JSON.parse(state.json);
    return {
      lostEntryCount: 0,
      ...syncState,
      memberNamesById: new Map(memberNames),
      customers: indexById(JSON.parse(`[${rows?.customers ?? ''}]`)),
      pendingCheques: indexById(cheques.map((row) => decodeRow(CHEQUES, row))),
    };
  }

  /** A page that was fetched before a delta can be stored after it, so the higher revision wins. */
  async function saveRows<Row>(table: Table<Row>, rows: readonly Row[] = []): Promise<void> {
    if (rows.length === 0) return;
    await query(
      `REPLACE INTO synced_${table.name} SELECT * FROM (${selectEncodedRows(table)}) AS received
       WHERE NOT EXISTS (
         SELECT 1 FROM synced_${table.name} WHERE id = received.id AND revision > received.revision
       )`,
      [encodeRows(table, rows)],
    );
  }

  async function saveCustomers(customers: readonly Customer[] = []): Promise<void> {
    if (customers.length === 0) return;
    await query(
      `INSERT INTO synced_customers SELECT value ->> 'id', value FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET json = excluded.json`,
      [JSON.stringify(customers)],
    );
  }

  async function saveSyncState(snapshot: Snapshot): Promise<void> {
    const { customers, pendingCheques, memberNamesById, ...syncState } = snapshot;
    const json = JSON.stringify({ ...syncState, memberNames: [...memberNamesById] });
    await query('REPLACE INTO sync_state VALUES (?, ?)', [identity, json]);
  }

  async function updateLostEntries(snapshot: Snapshot): Promise<Snapshot> {
    if (snapshot.lostEntryCount === 0 || snapshot.downloads.length > 0) return snapshot;
    await execute(DELETE_RECOVERED_SCRIPT);
    const [row] = await query<{ count: number }>('SELECT count(*) AS count FROM lost_entries', []);
    return { ...snapshot, lostEntryCount: row?.count ?? 0 };
  }

  async function stageRows<Row>(table: Table<Row>, rows: readonly Row[] = []): Promise<void> {
    if (rows.length === 0) return;
    const sql = `REPLACE INTO pending_${table.name} ${selectEncodedRows(table)}`;
    await query(sql, [encodeRows(table, rows)]);
  }

  return {
    query,
    erase,

    async open() {
      const snapshot = await execute(STATE_SCHEMA)
        .then(readSnapshot)
        .catch((error: unknown) => {
          if (error instanceof CorruptReplicaError || error instanceof SyntaxError) return null;
          throw error;
        });
      if (!snapshot) {
        await erase();
        await execute(STATE_SCHEMA + STORED_SCHEMA);
      }
      hasPendingTables = false;
      return snapshot;
    },

    async save(snapshot, { replacesAll, clearsLostEntries, customers, cheques, entries }) {
      try {
        await execute('BEGIN');
        if (clearsLostEntries) await execute('DELETE FROM lost_entries');
        if (replacesAll) {
          await execute(COPY_ENTRIES_SCRIPT);
          await execute(
            'DELETE FROM synced_customers; DELETE FROM synced_cheques; DELETE FROM synced_entries',
          );
        }
        await saveCustomers(customers);
        await saveRows(CHEQUES, cheques);
        await saveRows(ENTRIES, entries);
        const storedSnapshot = await updateLostEntries(snapshot);
        await saveSyncState(storedSnapshot);
        await execute('COMMIT');
        return storedSnapshot;
      } catch (error) {
        // After some errors, such as a full disk, SQLite has rolled back by itself.
        await execute('ROLLBACK').catch(ignoreError);
        throw error;
      }
    },

    async stagePendingRows({ replacesAll, cheques, entries }) {
      // They are created here, because the first screen needs only the snapshot.
      if (!hasPendingTables) await execute(TEMPORARY_SCHEMA);
      hasPendingTables = true;
      if (replacesAll) await execute('DELETE FROM pending_cheques; DELETE FROM pending_entries');
      await stageRows(CHEQUES, cheques);
      await stageRows(ENTRIES, entries);
    },

    async stageMovedEntries(sourceId, targetId) {
      const values = listColumns(ENTRIES).map((name) => (name === 'customerId' ? '?' : name));
      await query(
        `REPLACE INTO pending_entries SELECT ${values.join(', ')} FROM entries WHERE customerId = ?`,
        [targetId, sourceId],
      );
    },
  };
}
