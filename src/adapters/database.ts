import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { createMutex, ignoreError } from '@/shared/async';
import type { Database } from '@/shared/services';

const FILE_NAME = 'replica.db';

/** `pageSize` is in bytes, and applies to a new file. */
export function createDatabase(pageSize?: number): Database {
  // Concurrent statements on one connection can crash expo-sqlite's native code.
  const runExclusive = createMutex();
  let connection: SQLiteDatabase | undefined;

  function runOnConnection<Result>(task: (opened: SQLiteDatabase) => Promise<Result>) {
    return runExclusive(async () => {
      if (!connection) {
        connection = await openDatabaseAsync(FILE_NAME);
        if (pageSize) await connection.execAsync(`PRAGMA page_size = ${pageSize}`);
      }
      return task(connection);
    });
  }

  // The file opens while the session is restored. After a failure, the next statement opens it.
  runOnConnection(async () => undefined).catch(ignoreError);

  return {
    execute: (script) => runOnConnection((opened) => opened.execAsync(script)),
    query: (sql, parameters) => runOnConnection((opened) => opened.getAllAsync(sql, parameters)),
    erase: () =>
      runOnConnection(async (opened) => {
        connection = undefined;
        await opened.closeAsync();
        await deleteDatabaseAsync(FILE_NAME);
      }),
  };
}
