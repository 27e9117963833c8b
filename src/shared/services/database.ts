export type SqlValue = string | number | null;

/** One SQLite file on one connection, which the first call opens. Calls must not overlap. */
export interface Database {
  /** Runs any number of statements, without parameters. */
  execute(script: string): Promise<void>;
  /** Runs one statement, and resolves to its rows. */
  query<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  /** Closes the connection and deletes the file. */
  erase(): Promise<void>;
}
