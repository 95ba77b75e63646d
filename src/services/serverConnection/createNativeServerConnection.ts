import type { ServerConnection } from './ServerConnection';

export function createNativeServerConnection(serverUrl: string | undefined): ServerConnection {
  if (!serverUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
  const baseUrl = serverUrl.replace(/\/+$/, '');
  return {
    baseUrl,
    openWebSocket: (path) => new WebSocket(baseUrl.replace(/^http/, 'ws') + path),
  };
}
