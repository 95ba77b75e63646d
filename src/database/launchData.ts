import type { Alert } from '../domain/alerts/alert';
import type { RateSnapshot } from '../domain/rates/rateSnapshot';
import type { SqlConnection } from '../services/database/Database';
import { type AlertRow, deserializeAlert } from './alertRepository';
import type { DocumentRow } from './documentRepository';
import { deserializeSnapshot, type RateRow, REFRESH_TIME_KEY } from './rateRepository';

/** The stored data that the stores start from. */
export interface LaunchData {
  getDocument<Value>(key: string): Value | undefined;
  snapshot: RateSnapshot | null;
  /** In entry order, including those whose deletion is pending. */
  alerts: Alert[];
}

/** Uses plain SQL, because evaluating Kysely's 200 modules would delay the first frame. */
export async function loadLaunchData(connection: SqlConnection): Promise<LaunchData> {
  const [documentRows, rateRows, alertRows] = await Promise.all([
    connection.runStatement<DocumentRow>('SELECT * FROM documents', []),
    connection.runStatement<RateRow>('SELECT * FROM rates', []),
    connection.runStatement<AlertRow>('SELECT * FROM alerts ORDER BY entryOrder', []),
  ]);

  function getDocument<Value>(key: string): Value | undefined {
    const documentRow = documentRows.find((row) => row.key === key);
    return documentRow && JSON.parse(documentRow.json);
  }

  const refreshTime = getDocument<string>(REFRESH_TIME_KEY);
  return {
    getDocument,
    snapshot: refreshTime ? deserializeSnapshot(rateRows, new Date(refreshTime)) : null,
    alerts: alertRows.map((row) => deserializeAlert(row)),
  };
}
