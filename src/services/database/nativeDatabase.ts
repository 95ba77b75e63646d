import { openDatabaseAsync } from 'expo-sqlite';
import type { Database } from './Database';

export const nativeDatabase: Database = {
  async openConnection() {
    const database = await openDatabaseAsync('kurso.db');
    return {
      runStatement: (sql, parameters) => database.getAllAsync(sql, parameters),
      runScript: (sql) => database.execAsync(sql),
    };
  },
};
