import type { Unsubscribe } from '../services/Unsubscribe';
import type { ServerConnection } from '../services/serverConnection/ServerConnection';
import type { ApiSchemas } from './apiClient';
import { parseServerEvent, type ServerEvent } from './serverEvent';

const INITIAL_RECONNECT_DELAY_MS = 2_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/** The jitter spreads out the reconnections that follow a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (delayMs * (1 + Math.random())) / 2;
}

/** Connects to `WS /events`, and reconnects with backoff until the result is called. */
export function openEventStream(
  connection: ServerConnection,
  installId: string,
  onEvent: (event: ServerEvent) => void,
): Unsubscribe {
  const authentication: ApiSchemas['AuthenticateMessage'] = { type: 'authenticate', installId };
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket(): void {
    socket = connection.openWebSocket('/events');
    socket.onopen = () => socket.send(JSON.stringify(authentication));
    socket.onmessage = ({ data }) => {
      const event = parseServerEvent(data);
      if (event?.type === 'ready') failureCount = 0;
      if (event) onEvent(event);
    };
    socket.onclose = () => {
      reconnectTimer = setTimeout(openSocket, getReconnectDelayMs(failureCount));
      failureCount += 1;
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
