import type { Routes } from './Route';

export function createPushGatewayRoutes(): Routes {
  return {};
}
