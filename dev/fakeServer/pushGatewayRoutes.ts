import type { ApiSchemas } from '../../src/api/apiClient';
import type { AlertNotification } from '../../src/services/push/Push';
import type { Routes } from './Route';

interface GorushRequest {
  notifications: {
    tokens: string[];
    title: string;
    message: string;
    data: { body: ApiSchemas['PushData'] };
  }[];
}

/** Stands in for gorush. It queues each notification until the fake `Push` with its token polls. */
export function createPushGatewayRoutes(): Routes {
  const queuesByToken = new Map<string, AlertNotification[]>();

  return {
    'POST /api/push': ({ body }) => {
      let tokenCount = 0;
      for (const { tokens, title, message, data } of (body as GorushRequest).notifications) {
        const notification = { ...data.body, title, body: message };
        for (const token of tokens) {
          queuesByToken.set(token, [...(queuesByToken.get(token) ?? []), notification]);
        }
        tokenCount += tokens.length;
      }
      return { body: { success: 'ok', counts: tokenCount, logs: [] } };
    },

    'POST /push/dequeue': ({ query }) => {
      const token = query.get('token') ?? '';
      const notifications = queuesByToken.get(token) ?? [];
      queuesByToken.delete(token);
      return { body: notifications };
    },
  };
}
