import { randomUUID } from 'node:crypto';
import { serializeAlert } from '../src/database/alertRepository';
import { createAlert } from '../src/domain/alerts/localChanges';
import { Decimal } from '../src/domain/money/decimal';

const PAIR = { base: 'USD', quote: 'MXN' };

export function createOnceRule(targetRate = '17.5', fields = {}) {
  return {
    ...PAIR,
    type: 'once',
    targetRate: new Decimal(targetRate),
    direction: 'above',
    ...fields,
  };
}

export function createPercentRule(thresholdPct = '5', fields = {}) {
  return { ...PAIR, type: 'percent', thresholdPct: new Decimal(thresholdPct), ...fields };
}

export function createDailyRule(timeOfDay = '09:00', fields = {}) {
  return { ...PAIR, type: 'daily', timeOfDay, ...fields };
}

/** Returns an active alert that the server has not received yet. */
export function createPendingAlert(fields = {}) {
  const alert = createAlert(randomUUID(), createOnceRule());
  return { ...alert, state: 'active', pendingChange: 'save', ...fields };
}

/** Returns the SQL that stores `alerts` on the device. */
export function createAlertSql(alerts) {
  return alerts
    .map(serializeAlert)
    .map((row) => {
      const values = Object.values(row).map((value) => (value === null ? 'NULL' : `'${value}'`));
      return `INSERT INTO alerts (${Object.keys(row)}) VALUES (${values});`;
    })
    .join('');
}
