import type { Page } from '@playwright/test';
import initSqlJs from 'sql.js';

import { fetchLedger, unwrapResponse, type Account } from './api';

type Row = Record<string, unknown>;
type Tables = Record<'customers' | 'cheques' | 'entries', Row[]>;

const SQLITE_HEADER = 'SQLite format 3';
const AMOUNT_FIELDS = ['amount', 'balance', 'limitAmount'];

/** Runs in the page, and returns the largest file of expo-sqlite as a data URL. */
async function readDatabaseFile(): Promise<string> {
  const directory = await (
    await navigator.storage.getDirectory()
  ).getDirectoryHandle('expo-sqlite');
  let largestFile = new Blob();
  for await (const handle of directory.values()) {
    const file = await (handle as FileSystemFileHandle).getFile();
    if (file.size > largestFile.size) largestFile = file;
  }
  const reader = new FileReader();
  reader.readAsDataURL(largestFile);
  await new Promise((resolve) => (reader.onload = resolve));
  return String(reader.result);
}

/** Closes the app, which holds the file open, and reads the rows that it has stored. */
async function readReplica(page: Page): Promise<Tables> {
  await page.goto('/metadata.json');
  const file = Buffer.from((await page.evaluate(readDatabaseFile)).split(',')[1]!, 'base64');
  const database = new (await initSqlJs()).Database(file.subarray(file.indexOf(SQLITE_HEADER)));

  function selectRows(table: string): Row[] {
    const [{ columns = [], values = [] } = {}] = database.exec(`SELECT * FROM synced_${table}`);
    return values.map((row) =>
      Object.fromEntries(columns.map((name, index) => [name, row[index]])),
    );
  }
  return {
    customers: selectRows('customers').map(({ json }) => JSON.parse(String(json))),
    cheques: selectRows('cheques'),
    entries: selectRows('entries'),
  };
}

async function fetchAllRows({ api }: Account, path: '/cheques' | '/entries'): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor: string | null = null;
  do {
    const params = { query: { since: 0, cursor } };
    const page: { items: Row[]; nextCursor: string | null } = await unwrapResponse(
      api.GET(path, { params }),
    );
    rows.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}

function convertToStoredValue(name: string, value: unknown): unknown {
  if (typeof value === 'boolean') return Number(value);
  if (Array.isArray(value)) return JSON.stringify(value);
  const isAmount = AMOUNT_FIELDS.includes(name) && typeof value === 'string';
  return isAmount ? Number(value.replace('.', '')) : value;
}

function compareRows(table: string, storedRows: Row[], serverRows: Row[]): string[] {
  if (storedRows.length !== serverRows.length) {
    return [`${table}: stored=${storedRows.length} server=${serverRows.length}`];
  }
  const serverRowsById = new Map(serverRows.map((row) => [row.id, row]));
  return storedRows.flatMap((row) =>
    Object.keys(row).flatMap((name) => {
      // The phone derives these for its searches.
      if (name.endsWith('Key')) return [];
      const stored = convertToStoredValue(name, row[name]);
      const expected = convertToStoredValue(name, serverRowsById.get(row.id)?.[name]);
      return stored === expected ? [] : `${table}.${name} of ${row.id}: ${stored} != ${expected}`;
    }),
  );
}

/** Closes the app, and compares every field that it has stored with the server's. */
export async function listReplicaDifferences(page: Page, account: Account): Promise<string[]> {
  const { customers, cheques, entries } = await readReplica(page);
  return [
    ...compareRows('customers', customers, (await fetchLedger(account)).customers),
    ...compareRows('cheques', cheques, await fetchAllRows(account, '/cheques')),
    ...compareRows('entries', entries, await fetchAllRows(account, '/entries')),
  ];
}
