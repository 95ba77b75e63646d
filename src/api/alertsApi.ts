import { z } from 'zod';
import type { Alert, ServerAlert } from '../domain/alerts/alert';
import {
  ALERT_TYPES,
  deserializeRule,
  DIRECTIONS,
  serializeRule,
} from '../domain/alerts/alertRule';
import { Decimal } from '../domain/money/decimal';
import type { ApiClient, ApiSchemas } from './apiClient';

const decimalSchema = z.string().regex(/^\d+(\.\d+)?$/);

const replySchema: z.ZodType<ApiSchemas['AlertResponse']> = z.object({
  id: z.string(),
  serverId: z.string(),
  base: z.string(),
  quote: z.string(),
  type: z.enum(ALERT_TYPES),
  targetRate: decimalSchema.nullable(),
  direction: z.enum(DIRECTIONS).nullable(),
  thresholdPct: decimalSchema.nullable(),
  timeOfDay: z.iso.time({ precision: -1 }).nullable(),
  refRate: decimalSchema,
  state: z.enum(['active', 'paused', 'fired']),
  lastFiredAt: z.iso.datetime({ offset: true }).nullable(),
  isTargetPassed: z.boolean(),
  isLocked: z.boolean(),
});

/** Throws if `data` is not an `AlertResponse`. */
export function parseServerAlert(data: unknown): ServerAlert {
  const reply = replySchema.parse(data);
  return {
    id: reply.id,
    serverId: reply.serverId,
    rule: deserializeRule(reply),
    state: reply.state,
    refRate: new Decimal(reply.refRate),
    lastFiredAt: reply.lastFiredAt === null ? null : new Date(reply.lastFiredAt),
    isTargetPassed: reply.isTargetPassed,
    isLocked: reply.isLocked,
  };
}

export async function fetchAlerts(api: ApiClient): Promise<ServerAlert[]> {
  const { data } = await api.get('/alerts');
  return z.array(z.unknown()).parse(data).map(parseServerAlert);
}

/** Creates `alert` on the server, or updates it if it has a `serverId`. */
export async function uploadAlert(api: ApiClient, alert: Alert): Promise<ServerAlert> {
  const { id, serverId } = alert;
  const state = alert.state === 'active' ? 'active' : 'paused';
  const fields = { ...serializeRule(alert.rule), state } satisfies ApiSchemas['AlertUpdate'];
  const { data } = serverId
    ? await api.patch(`/alerts/${serverId}`, fields)
    : await api.post('/alerts', { ...fields, id } satisfies ApiSchemas['AlertCreate']);
  return parseServerAlert(data);
}

export async function pauseServerAlert(api: ApiClient, serverId: string): Promise<void> {
  await api.patch(`/alerts/${serverId}`, { state: 'paused' } satisfies ApiSchemas['AlertUpdate']);
}

/** Succeeds if the server has no alert with `id`. */
export async function deleteServerAlert(api: ApiClient, id: string): Promise<void> {
  await api.delete(`/alerts/${id}`);
}
