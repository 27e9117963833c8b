import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { createMutex, ignoreError } from '@/shared/async';
import type { Database } from '@/shared/services';

const FILE_NAME = 'replica.db';

// A commit that a power cut loses is downloaded again, so none has to wait for the disk.
// The cache of 16 MB holds the index pages that a page of history changes.
const CONNECTION_SCRIPT = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;
  PRAGMA cache_size = -16000;
  PRAGMA temp_store = MEMORY;`;

/** `pageSize` is in bytes, and applies to a new file. */
export function createDatabase(pageSize = 4096): Database {
  // Concurrent statements on one connection can crash expo-sqlite's native code.
  const runExclusive = createMutex();
  let connection: SQLiteDatabase | undefined;
  let isConfigured = false;

  function runOnConnection<Result>(task: (opened: SQLiteDatabase) => Promise<Result>) {
    return runExclusive(async () => {
      connection ??= await openDatabaseAsync(FILE_NAME);
      if (!isConfigured)
        await connection.execAsync(`PRAGMA page_size = ${pageSize}; ${CONNECTION_SCRIPT}`);
      isConfigured = true;
      return task(connection);
    });
  }

  // The file opens while the session is restored. After a failure, the next statement opens it.
  runOnConnection(async () => undefined).catch(ignoreError);

  return {
    execute: (script) => runOnConnection((opened) => opened.execAsync(script)),
    query: (sql, parameters) => runOnConnection((opened) => opened.getAllAsync(sql, parameters)),
    // A corrupt file cannot be configured, and must still be deleted.
    erase: () =>
      runExclusive(async () => {
        const opened = connection ?? (await openDatabaseAsync(FILE_NAME));
        connection = undefined;
        isConfigured = false;
        await opened.closeAsync();
        await deleteDatabaseAsync(FILE_NAME);
      }),
  };
}
