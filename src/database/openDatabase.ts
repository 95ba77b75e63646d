import { Kysely } from 'kysely';
import type { Database } from '../services/database/Database';
import { createSqliteDialect } from './createSqliteDialect';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import type { AppDatabase } from './schema';

/** Opens and migrates the database. On failure it rejects; the file is never recreated. */
export async function openDatabase(service: Database): Promise<AppDatabase> {
  const connection = await service.openConnection();
  await connection.runScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  await migrateDatabase(connection, MIGRATIONS);
  return new Kysely({ dialect: createSqliteDialect(connection) });
}
