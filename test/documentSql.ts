/** Returns the SQL that stores each entry of `valueByKey` in the `documents` table. */
export function createDocumentSql(valueByKey) {
  return Object.entries(valueByKey)
    .map(([key, value]) => {
      const json = JSON.stringify(value).replaceAll("'", "''");
      return `REPLACE INTO documents VALUES ('${key}', '${json}');`;
    })
    .join('');
}
