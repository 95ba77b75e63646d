export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and resolves to its rows, if it returns any. */
  runStatement<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  /** Runs several statements without parameters. */
  runScript(sql: string): Promise<void>;
}

export interface Database {
  /** Opens the app's SQLite file, creating it only if it does not exist. */
  openConnection(): Promise<SqlConnection>;
}
