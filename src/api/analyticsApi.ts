import type { ApiClient, ApiSchemas } from './apiClient';

export type AnalyticsEvent = ApiSchemas['AnalyticsEventCreate'];

export const MAX_EVENTS_PER_REQUEST = 100;

export async function postEvents(api: ApiClient, events: AnalyticsEvent[]): Promise<void> {
  const body: ApiSchemas['AnalyticsBatch'] = {
    consent: 'granted',
    events: events.map(({ name, occurredAt }) => ({ name, occurredAt })),
  };
  await api.post('/analytics/events', body);
}
