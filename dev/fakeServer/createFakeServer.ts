import { createServer, type IncomingMessage, type Server } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import type { RouteReply, Routes } from './Route';
import { createFeedRoutes } from './feedRoutes';
import { createPushGatewayRoutes } from './pushGatewayRoutes';
import { simulateFault, STAND_IN_ROUTES, type StandInMode } from './standInRoutes';

const STAND_IN_PATH_PATTERN = /^\/stand-in\/(\w+)(\/.*)$/;
const COMMON_HEADERS = {
  'Content-Type': 'application/json',
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Headers': '*',
  'Access-Control-Expose-Headers': '*',
};

/** Serves the rate feeds, the push gateway and the stand-in API. */
export function createFakeServer(): Server {
  const serviceRoutes = { ...createFeedRoutes(), ...createPushGatewayRoutes() };

  async function handleRequest(request: IncomingMessage): Promise<RouteReply> {
    if (request.method === 'OPTIONS') return { status: 204 };
    const url = new URL(request.url ?? '/', 'http://localhost');

    async function runRoute(routes: Routes, path: string): Promise<RouteReply> {
      const body = JSON.parse((await readText(request)) || 'null');
      return (
        routes[`${request.method} ${path}`]?.({ query: url.searchParams, body }) ?? { status: 404 }
      );
    }

    const [, mode, apiPath] = STAND_IN_PATH_PATTERN.exec(url.pathname) ?? [];
    if (apiPath === undefined) return runRoute(serviceRoutes, url.pathname);
    return (await simulateFault(mode as StandInMode)) ?? runRoute(STAND_IN_ROUTES, apiPath);
  }

  return createServer(async (request, response) => {
    const reply = await handleRequest(request).catch((error: Error): RouteReply => ({
      status: 500,
      body: { message: error.message },
    }));
    response.writeHead(reply.status ?? 200, { ...COMMON_HEADERS, ...reply.headers });
    response.end(JSON.stringify(reply.body));
  });
}
