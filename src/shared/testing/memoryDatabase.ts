import { createRequire } from 'node:module';
import type { Database as Connection, InitSqlJsStatic } from 'sql.js';

import type { Database } from '@/shared/services';

const initSqlJs: InitSqlJsStatic = createRequire(__filename)('sql.js');
let createConnection: (content?: Uint8Array) => Connection;

/** Compiles SQLite's WebAssembly. After that, a database waits only for microtasks. */
export async function loadSqlite(): Promise<void> {
  const sqlite = await initSqlJs();
  createConnection = (content) => new sqlite.Database(content);
}

export interface MemoryDatabase extends Database {
  /** Ends the connection as a killed process would, and lets `editFile` change the file's bytes. */
  reopen(editFile?: (content: Uint8Array) => void): void;
}

function tryOrIgnore(action: () => unknown): void {
  try {
    action();
  } catch {}
}

/** Real SQLite, with its file in memory. */
export function createMemoryDatabase(): MemoryDatabase {
  let connection: Connection | undefined;
  let content: Uint8Array = new Uint8Array();
  const getConnection = () => (connection ??= createConnection());

  return {
    execute: async (script) => void getConnection().exec(script),
    async query<Row>(...[sql, parameters]: Parameters<Database['query']>) {
      const statement = getConnection().prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push({ ...statement.getAsObject() } as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    async erase() {
      connection?.close();
      connection = undefined;
    },
    reopen(editFile) {
      // The first fails outside a transaction. The second fails if the header is already corrupt.
      tryOrIgnore(() => getConnection().exec('ROLLBACK'));
      tryOrIgnore(() => (content = getConnection().export()));
      editFile?.(content);
      getConnection().close();
      connection = createConnection(content);
    },
  };
}
