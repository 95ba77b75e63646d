import {
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import type { SqlConnection, SqlValue } from '../services/database/Database';
import { rollBackTransaction } from './rollBackTransaction';

/** Kysely grants its single connection to one query or transaction at a time. */
export function createSqliteDialect(connection: SqlConnection): Dialect {
  const kyselyConnection: DatabaseConnection = {
    executeQuery: async ({ sql, parameters }) => ({
      rows: await connection.runStatement(sql, parameters as SqlValue[]),
    }),
    streamQuery() {
      throw new Error('SqlConnection does not support streaming');
    },
  };

  return {
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createDriver: () => ({
      init: async () => {},
      acquireConnection: async () => kyselyConnection,
      beginTransaction: () => connection.runScript('BEGIN'),
      commitTransaction: () => connection.runScript('COMMIT'),
      rollbackTransaction: () => rollBackTransaction(connection),
      releaseConnection: async () => {},
      destroy: async () => {},
    }),
  };
}
