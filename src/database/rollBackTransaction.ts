import type { SqlConnection } from '../services/database/Database';

/**
 * SQLite may roll back by itself, as on a full disk. A bare ROLLBACK would then fail and replace
 * the original error, so the savepoint opens a transaction if none is left.
 */
export function rollBackTransaction(connection: SqlConnection): Promise<void> {
  return connection.runScript('SAVEPOINT before_rollback; ROLLBACK');
}
