import Sqlite from 'better-sqlite3';
import type { Database, SqlConnection, SqlValue } from '../../src/services/database/Database';

/** Real SQLite for tests and benchmarks. `sqlite` is the underlying synchronous handle. */
export function createNodeDatabase(path = ':memory:'): Database & { sqlite: Sqlite.Database } {
  const sqlite = new Sqlite(path);
  const connection: SqlConnection = {
    async runStatement<Row>(sql: string, parameters: SqlValue[]) {
      const statement = sqlite.prepare<[SqlValue[]], Row>(sql);
      if (statement.reader) return statement.all(parameters);
      statement.run(parameters);
      return [];
    },
    async runScript(sql) {
      sqlite.exec(sql);
    },
  };
  return { sqlite, openConnection: async () => connection };
}
