import type { AxiosAdapter } from 'axios';

export interface ServerConnection {
  /** The address of Kurso's server, without a trailing slash. */
  baseUrl: string;
  /** Replaces the HTTP transport of axios. */
  adapter?: AxiosAdapter;
  openWebSocket(path: string): WebSocket;
}
