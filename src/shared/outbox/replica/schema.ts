import { normalizeSearchText } from '@/shared/lib/search';

import {
  CHEQUE_FIELDS,
  CUSTOMER_FIELDS,
  ENTRY_FIELDS,
  getChequeNumberKey,
  getChequeSearchKey,
  type Cheque,
  type Entry,
  type FieldType,
} from '../model/rows';

/**
 * `synced_<name>` has the server's rows, and the temporary `pending_<name>` those of the outbox.
 * The view `<name>` shows a pending row in place of the synced one with its id.
 */
export interface Table<Row> {
  name: string;
  fields: Record<string, FieldType>;
  /** Columns that only queries use, with the function that fills each. */
  searchColumns: Record<string, (row: Row) => string>;
  /** The columns of each index, with its condition if it is partial. */
  indexes: string[];
}

export const ENTRIES: Table<Entry> = {
  name: 'entries',
  fields: ENTRY_FIELDS,
  searchColumns: { noteKey: ({ note }) => note && normalizeSearchText(note) },
  indexes: [
    '(customerId, occurredOn, sequence)',
    '(occurredOn, sequence)',
    '(recordedAt)',
    '(undoRecordedAt) WHERE undoRecordedAt IS NOT NULL',
    '(chequeId) WHERE chequeId IS NOT NULL',
    '(correctsEntryId) WHERE correctsEntryId IS NOT NULL',
  ],
};

export const CHEQUES: Table<Cheque> = {
  name: 'cheques',
  fields: CHEQUE_FIELDS,
  searchColumns: {
    numberKey: ({ number }) => getChequeNumberKey(number),
    searchKey: getChequeSearchKey,
  },
  indexes: [
    '(status, settledOn, id)',
    '(numberKey)',
    '(customerId, status)',
    '(replacesChequeId) WHERE replacesChequeId IS NOT NULL',
    '(correctsChequeId) WHERE correctsChequeId IS NOT NULL',
  ],
};

const COLUMN_TYPES: Record<FieldType, string> = {
  text: 'TEXT',
  json: 'TEXT',
  integer: 'INTEGER',
  money: 'INTEGER',
  boolean: 'INTEGER',
};

function defineColumns<Row>({ fields, searchColumns }: Table<Row>): string {
  return [
    ...Object.entries(fields).map(([name, type]) => `${name} ${COLUMN_TYPES[type]}`),
    ...Object.keys(searchColumns).map((name) => `${name} TEXT`),
    'PRIMARY KEY (id)',
  ].join(', ');
}

function defineTable<Row>(table: Table<Row>, schemaName: 'main' | 'temp', name: string): string {
  const indexes = table.indexes.map(
    (columns, index) =>
      `CREATE INDEX IF NOT EXISTS ${schemaName}.${name}_${index} ON ${name} ${columns};`,
  );
  const columns = defineColumns(table);
  return [`CREATE TABLE IF NOT EXISTS ${schemaName}.${name} (${columns});`, ...indexes].join('\n');
}

function defineView<Row>(table: Table<Row>): string {
  const { name } = table;
  return `
    ${defineTable(table, 'temp', `pending_${name}`)}
    CREATE TEMP VIEW IF NOT EXISTS ${name} AS
      SELECT * FROM synced_${name} WHERE id NOT IN (SELECT id FROM pending_${name})
      UNION ALL SELECT * FROM pending_${name};`;
}

/** Customers are only ever read all at once, for which one JSON text per row is the fastest. */
export const STORED_SCHEMA = `
  CREATE TABLE synced_customers (id TEXT PRIMARY KEY, json TEXT);
  ${defineTable(CHEQUES, 'main', 'synced_cheques')}
  ${defineTable(ENTRIES, 'main', 'synced_entries')}`;

export const TEMPORARY_SCHEMA = defineView(CHEQUES) + defineView(ENTRIES);

/** Changes with any field or index. A replica with another signature is downloaded again. */
export const SCHEMA_SIGNATURE = STORED_SCHEMA + Object.keys(CUSTOMER_FIELDS).join();

export function listColumns<Row>({ fields, searchColumns }: Table<Row>): string[] {
  return Object.keys({ ...fields, ...searchColumns });
}

/** Returns a `SELECT` of the rows that `encodeRows` puts in its one parameter. */
export function selectEncodedRows<Row>(table: Table<Row>): string {
  const values = listColumns(table).map((name, index) => `value ->> ${index} AS ${name}`);
  return `SELECT ${values.join(', ')} FROM json_each(?)`;
}

export function encodeRows<Row>(table: Table<Row>, rows: readonly Row[]): string {
  const names = Object.keys(table.fields) as (keyof Row)[];
  const keyGetters = Object.values(table.searchColumns);
  return JSON.stringify(
    rows.map((row) => [
      ...names.map((name) => row[name]),
      ...keyGetters.map((getKey) => getKey(row)),
    ]),
  );
}

/** Converts SQLite's values in place. */
export function decodeRow<Row>({ fields }: Table<Row>, row: Record<string, unknown>): Row {
  for (const name in fields) {
    if (fields[name] === 'boolean') row[name] = row[name] === 1;
    else if (fields[name] === 'json') row[name] = JSON.parse(String(row[name]));
  }
  return row as Row;
}
