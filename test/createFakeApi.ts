import { AxiosError, AxiosHeaders } from 'axios';
import { createRatesReply } from './factories';

/** A WebSocket that stays silent until a test calls its `onopen`, `onmessage` or `onclose`. */
function createFakeWebSocket(path) {
  return { path, send: jest.fn(), close: jest.fn() };
}

/**
 * An in-process `ServerConnection`. `routes` maps `'GET /rates'` or `'PATCH /alerts/:id'` to a
 * handler that takes `{ params, body, id }` and returns `{ status, headers, body }`.
 */
export function createFakeApi({ clock, networkMonitor }) {
  const requests = [];
  const webSockets = [];
  const routes = {
    'GET /rates': () => ({ body: createRatesReply({ publishedAt: clock.getCurrentTime() }) }),
    'GET /assets': () => ({ body: [] }),
    'GET /history': () => ({ body: [] }),
    'GET /alerts': () => ({ body: [] }),
    'POST /analytics/events': () => ({ status: 204 }),
    'PUT /installation': () => ({ status: 204 }),
    'DELETE /installation': () => ({ status: 204 }),
    'POST /entitlement/verify': ({ body }) => {
      const { productId, expiresAt, isFamilyShared } = JSON.parse(
        body.receipt.replace('fake:', ''),
      );
      const verifiedAt = clock.getCurrentTime().toISOString();
      const premium = expiresAt > verifiedAt;
      const decision = premium
        ? { status: 'active', plan: productId.split('.')[1] }
        : { status: 'expired', plan: 'none' };
      return { body: { ...decision, premium, productId, expiresAt, isFamilyShared, verifiedAt } };
    },
  };

  async function adapter(config) {
    const [id] = /[\da-f-]{36}$/.exec(config.url) ?? [];
    const route = `${config.method.toUpperCase()} ${config.url.replace(id, ':id')}`;
    const request = {
      route,
      id,
      params: config.params,
      headers: config.headers,
      body: config.data && JSON.parse(config.data),
    };
    requests.push(request);
    if (!(await networkMonitor.isOnline()))
      throw new AxiosError('device is offline', AxiosError.ERR_NETWORK, config);

    const { status = 200, headers, body } = (await routes[route]?.(request)) ?? { status: 404 };
    const response = { status, headers: new AxiosHeaders(headers), data: body, config };
    if (status >= 400) throw new AxiosError(`status ${status}`, undefined, config, null, response);
    return response;
  }

  return {
    baseUrl: 'http://kurso.test',
    adapter,
    openWebSocket(path) {
      webSockets.push(createFakeWebSocket(path));
      return webSockets.at(-1);
    },
    routes,
    webSockets,
    getRequests: (route) => requests.filter((request) => request.route === route),
  };
}
