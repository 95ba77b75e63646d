import type { SqlConnection } from '../services/database/Database';
import { rollBackTransaction } from './rollBackTransaction';

/**
 * Applies the pending `migrations`, each in its own transaction. `PRAGMA user_version` holds the
 * number applied. A failure leaves the stored data as it was.
 */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await connection.runStatement<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(
      `database is from a later release: storedVersion=${storedVersion}, latestVersion=${migrations.length}`,
    );
  }

  for (let version = storedVersion + 1; version <= migrations.length; version += 1) {
    await connection.runScript('BEGIN');
    try {
      await connection.runScript(`${migrations[version - 1]} PRAGMA user_version = ${version}`);
      await connection.runScript('COMMIT');
    } catch (error) {
      await rollBackTransaction(connection);
      throw error;
    }
  }
}
