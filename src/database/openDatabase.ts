import { Kysely } from 'kysely';
import type { Database } from '../services/database/Database';
import { createSqliteDialect } from './createSqliteDialect';
import { type LaunchData, loadLaunchData } from './launchData';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import type { AppDatabase } from './schema';

export interface OpenedDatabase {
  launchData: LaunchData;
  /** Returns the query builder, creating it on first use. */
  getDatabase(): AppDatabase;
}

/** Opens and migrates the database. On failure it rejects; the file is never recreated. */
export async function openDatabase(service: Database): Promise<OpenedDatabase> {
  const connection = await service.openConnection();
  await connection.runScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  await migrateDatabase(connection, MIGRATIONS);

  let database: AppDatabase | undefined;
  return {
    launchData: await loadLaunchData(connection),
    getDatabase: () => (database ??= new Kysely({ dialect: createSqliteDialect(connection) })),
  };
}
