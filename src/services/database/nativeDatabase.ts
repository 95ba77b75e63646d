import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Database } from './Database';

// Launch runs again after Retry, and when Android recreates the activity. On Android, two opened
// objects share one native handle, and garbage collection of the first closes it for both.
let openedDatabase: SQLiteDatabase | undefined;

export const nativeDatabase: Database = {
  async openConnection() {
    const database = (openedDatabase ??= await openDatabaseAsync('kurso.db'));
    return {
      runStatement: (sql, parameters) => database.getAllAsync(sql, parameters),
      runScript: (sql) => database.execAsync(sql),
    };
  },
};
