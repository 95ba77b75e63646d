export interface RouteRequest {
  query: URLSearchParams;
  /** The parsed JSON body, if there is one. */
  body: unknown;
}

export interface RouteReply {
  status?: number;
  headers?: Record<string, string>;
  body?: unknown;
}

/** Handlers by method and path, such as `GET /feed/latest`. */
export type Routes = Record<string, (request: RouteRequest) => RouteReply | Promise<RouteReply>>;
