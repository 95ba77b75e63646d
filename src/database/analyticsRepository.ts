import type { Generated } from 'kysely';
import type { AnalyticsEvent } from '../api/analyticsApi';
import type { AppDatabase } from './schema';

export interface AnalyticsTables {
  analyticsEvents: AnalyticsEvent & { id: Generated<number> };
}

export async function enqueueEvent(database: AppDatabase, event: AnalyticsEvent): Promise<void> {
  await database.insertInto('analyticsEvents').values(event).execute();
}

export function loadQueuedEvents(
  database: AppDatabase,
  limit: number,
): Promise<(AnalyticsEvent & { id: number })[]> {
  return database.selectFrom('analyticsEvents').selectAll().orderBy('id').limit(limit).execute();
}

export async function deleteEvents(database: AppDatabase, ids: number[]): Promise<void> {
  await database.deleteFrom('analyticsEvents').where('id', 'in', ids).execute();
}

export async function deleteAllEvents(database: AppDatabase): Promise<void> {
  await database.deleteFrom('analyticsEvents').execute();
}
