import type { AppDatabase } from './schema';

/** A small JSON value that is always read and written whole, such as the settings. */
export interface DocumentRow {
  key: string;
  json: string;
}

export interface DocumentTables {
  documents: DocumentRow;
}

export async function loadDocument<Value>(
  database: AppDatabase,
  key: string,
): Promise<Value | undefined> {
  const row = await database
    .selectFrom('documents')
    .select('json')
    .where('key', '=', key)
    .executeTakeFirst();
  return row && JSON.parse(row.json);
}

export async function saveDocument(
  database: AppDatabase,
  key: string,
  value: unknown,
): Promise<void> {
  await database
    .replaceInto('documents')
    .values({ key, json: JSON.stringify(value) })
    .execute();
}
