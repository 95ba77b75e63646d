import type { Generated } from 'kysely';
import type { Alert } from '../domain/alerts/alert';
import { deserializeRule, type SerializedRule, serializeRule } from '../domain/alerts/alertRule';
import { Decimal } from '../domain/money/decimal';
import type { AppDatabase } from './schema';

export interface AlertRow
  extends SerializedRule, Omit<Alert, 'rule' | 'refRate' | 'lastFiredAt' | 'isTargetPassed'> {
  refRate: string | null;
  lastFiredAt: string | null;
  isTargetPassed: 0 | 1;
}

export interface AlertTables {
  alerts: AlertRow & { entryOrder: Generated<number> };
}

export function serializeAlert({ rule, ...alert }: Alert): AlertRow {
  return {
    ...alert,
    ...serializeRule(rule),
    refRate: alert.refRate?.toFixed() ?? null,
    lastFiredAt: alert.lastFiredAt?.toISOString() ?? null,
    isTargetPassed: alert.isTargetPassed ? 1 : 0,
  };
}

export function deserializeAlert(row: AlertRow): Alert {
  return {
    id: row.id,
    serverId: row.serverId,
    rule: deserializeRule(row),
    state: row.state,
    pauseReason: row.pauseReason,
    refRate: row.refRate === null ? null : new Decimal(row.refRate),
    lastFiredAt: row.lastFiredAt === null ? null : new Date(row.lastFiredAt),
    isTargetPassed: row.isTargetPassed === 1,
    pendingChange: row.pendingChange,
    syncError: row.syncError,
  };
}

function isSameRow(row: AlertRow, storedRow: AlertRow | undefined): boolean {
  const columns = Object.keys(row) as (keyof AlertRow)[];
  return columns.every((column) => row[column] === storedRow?.[column]);
}

/** Writes how `alerts` differs from `storedAlerts` atomically. Resolves to false if it does not. */
export async function saveAlertChanges(
  database: AppDatabase,
  storedAlerts: Alert[],
  alerts: Alert[],
): Promise<boolean> {
  const storedRowsById = new Map(storedAlerts.map((alert) => [alert.id, serializeAlert(alert)]));
  const remainingIds = new Set(alerts.map(({ id }) => id));
  const removedIds = [...storedRowsById.keys()].filter((id) => !remainingIds.has(id));
  const changedRows = alerts
    .map(serializeAlert)
    .filter((row) => !isSameRow(row, storedRowsById.get(row.id)));
  if (removedIds.length === 0 && changedRows.length === 0) return false;

  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('alerts').where('id', 'in', removedIds).execute();
    for (const row of changedRows) {
      await transaction
        .insertInto('alerts')
        .values(row)
        .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
        .execute();
    }
  });
  return true;
}
